import { View } from 'react-native';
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
  return (
    <Sheet title={title} onDismiss={onDismiss}>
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
