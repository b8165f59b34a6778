import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppButton from './AppButton';
import Icon from './Icon';
import ListRow from './ListRow';
import Sheet from './Sheet';

/** Picks one of `options`, each `{ value, label, description? }`. */
export default function OptionSheet({
  title,
  options,
  value,
  onChange,
  onDismiss,
}) {
  const { t } = useTranslation();
  // A long list leaves almost no backdrop to press.
  const cancelButton = onDismiss && (
    <AppButton variant="text" label={t('common.cancel')} onPress={onDismiss} />
  );

  return (
    <Sheet title={title} footer={cancelButton} onDismiss={onDismiss}>
      <View role="radiogroup" aria-label={title}>
        {options.map(option => {
          const isSelected = option.value === value;
          return (
            <ListRow
              key={option.value}
              role="radio"
              aria-checked={isSelected}
              title={option.label}
              subtitle={option.description}
              trailing={
                <Icon
                  name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
                  size={24}
                  color={isSelected ? 'primary' : 'outline'}
                />
              }
              onPress={() => {
                onChange(option.value);
                onDismiss?.();
              }}
            />
          );
        })}
      </View>
    </Sheet>
  );
}
