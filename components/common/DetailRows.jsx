import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from './AppText';

const MAX_INLINE_LENGTH = 28;

/** `rows` are `{ label, value }`. A long value goes below its label, in full. */
export default function DetailRows({ rows, className = '' }) {
  const { t } = useTranslation();
  return (
    <View className={`gap-2 ${className}`}>
      {rows.map(({ label, value }) => {
        const isInline = !value || value.length <= MAX_INLINE_LENGTH;
        return (
          <View key={label} className={isInline ? 'flex-row gap-4' : 'gap-0.5'}>
            <AppText color="textMuted">{label}</AppText>
            <AppText
              variant={value && isInline ? 'bodyStrong' : 'body'}
              color={value ? 'primary' : 'textMuted'}
              className={isInline ? 'flex-1 text-right' : ''}
            >
              {value ?? t('common.notEntered')}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}
