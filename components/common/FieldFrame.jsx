import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import useAnnouncement from '../../hooks/useAnnouncement';
import AppText from './AppText';
import Badge from './Badge';
import Icon from './Icon';

export function getFieldBoxClassName({ hasError, isFocused }) {
  const idleBorder = isFocused ? 'border-primary' : 'border-outline';
  const border = hasError ? 'border-error' : idleBorder;
  // The padding makes up for the thicker border, so that the text stays put.
  const width =
    hasError || isFocused ? 'border-2 px-[13px]' : 'border px-[14px]';
  return `min-h-[52px] rounded-input bg-surface ${border} ${width}`;
}

/** The label above a form control, and the `error` or `hint` text below it. */
export default function FieldFrame({
  label,
  required,
  error,
  hint,
  className = '',
  children,
}) {
  const { t } = useTranslation();
  useAnnouncement(error);
  return (
    <View className={`gap-1.5 ${className}`}>
      <View className="min-h-6 flex-row flex-wrap content-center items-center gap-x-2">
        <AppText variant="secondary" color="textMuted">
          {label}
        </AppText>
        {required && <Badge label={t('common.required')} tone="accent" />}
      </View>
      {children}
      {Boolean(error) && (
        <View role="alert" className="flex-row gap-1">
          <Icon name="alert-circle" size={18} color="error" />
          <AppText variant="secondary" color="error" className="flex-1">
            {error}
          </AppText>
        </View>
      )}
      {!error && Boolean(hint) && (
        <AppText variant="secondary" color="textMuted">
          {hint}
        </AppText>
      )}
    </View>
  );
}
