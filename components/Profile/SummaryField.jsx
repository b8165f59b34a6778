import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { profileLimits } from '../../utils/profileForm';
import { countCodePoints } from '../../utils/text';
import { AppText, TextField } from '../common';

// The maximum keeps the counter and the error above the keyboard.
const inputStyle = { minHeight: 128, maxHeight: 176 };

export default function SummaryField({ value, ...fieldProps }) {
  const { t } = useTranslation();
  const length = countCodePoints(value.trim());
  const { maxLength } = profileLimits.summary;

  return (
    <View>
      <TextField
        multiline
        style={inputStyle}
        value={value}
        placeholder={t('profile.summaryExample')}
        {...fieldProps}
      />
      <AppText
        variant="secondary"
        color={length > maxLength ? 'error' : 'textMuted'}
        className="pt-1.5 text-right"
      >
        {t('common.characterCount', { length, maxLength })}
      </AppText>
    </View>
  );
}
