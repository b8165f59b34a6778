import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from './AppText';

const MAX_INLINE_COLUMN_COUNT = 28;
const FULL_WIDTH_CHARACTER = /[\u3000-\uff60]/g;

function countColumns(text) {
  return text.length + (text.match(FULL_WIDTH_CHARACTER)?.length ?? 0);
}

/** `rows` are `{ label, value }`. A long value goes below its label, in full. */
export default function DetailRows({ rows, className = '' }) {
  const { t } = useTranslation();
  return (
    <View className={`gap-2 ${className}`}>
      {rows.map(({ label, value }) => {
        const isInline =
          !value || countColumns(value) <= MAX_INLINE_COLUMN_COUNT;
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
