import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import useIsOnline from '../../hooks/useIsOnline';
import AppButton from './AppButton';
import AppText from './AppText';

/** An AppButton that needs the server. It is disabled offline, with the reason. */
export default function WriteButton({
  disabledReason,
  dark,
  className = '',
  ...buttonProps
}) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const reason = isOnline ? disabledReason : t('common.offlineReason');

  return (
    <View className={`gap-1 ${className}`}>
      <AppButton disabled={Boolean(reason)} {...buttonProps} />
      {Boolean(reason) && (
        <AppText
          variant="secondary"
          color={dark ? 'textMutedInverse' : 'textMuted'}
          className="text-center"
        >
          {reason}
        </AppText>
      )}
    </View>
  );
}
