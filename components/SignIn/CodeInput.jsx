import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { extractCodeDigits, SIGN_IN_CODE_LENGTH } from '../../utils/signIn';
import { AppText, AppTextInput } from '../common';

const BOX_INDEXES = [...Array(SIGN_IN_CODE_LENGTH).keys()];
// iOS ignores touches on a view with no opacity, and Android can draw transparent
// text black, so both are needed.
const hiddenInputStyle = [
  StyleSheet.absoluteFill,
  { opacity: 0.02, color: 'transparent' },
];

/** Six boxes under one invisible input, which keeps paste and autofill working. */
export default function CodeInput({ value, onChangeText }) {
  const { t } = useTranslation();
  const digits = extractCodeDigits(value);

  return (
    <View>
      <View aria-hidden className="flex-row gap-2">
        {BOX_INDEXES.map(index => (
          <View
            key={index}
            className={`h-[60px] flex-1 items-center justify-center rounded-input bg-surface ${index === digits.length ? 'border-2 border-primary' : 'border border-outline'}`}
          >
            <AppText variant="tabTitle" maxFontSizeMultiplier={1.3}>
              {digits[index]}
            </AppText>
          </View>
        ))}
      </View>
      <AppTextInput
        autoFocus
        caretHidden
        aria-label={t('signIn.codeLabel')}
        inputMode="numeric"
        autoComplete="one-time-code"
        textContentType="oneTimeCode"
        value={value}
        onChangeText={onChangeText}
        style={hiddenInputStyle}
      />
    </View>
  );
}
