import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppTextInput from './AppTextInput';
import Icon from './Icon';
import IconButton from './IconButton';

export default function SearchField({ value, onChangeText, placeholder }) {
  const { t } = useTranslation();
  return (
    <View className="mx-4 flex-row items-center gap-2 rounded-input bg-surface pl-3">
      <Icon name="search" color="textMuted" />
      <AppTextInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        enterKeyHint="search"
        className="min-h-touchTarget min-w-0 flex-1"
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          size={20}
          color="textMuted"
          label={t('common.clearSearch')}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}
