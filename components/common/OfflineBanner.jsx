import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import useIsOnline from '../../hooks/useIsOnline';
import AppText from './AppText';
import Icon from './Icon';

export default function OfflineBanner({ text }) {
  const { t } = useTranslation();
  if (useIsOnline()) return null;
  return (
    <View
      role="status"
      aria-live="polite"
      className="mb-2 flex-row items-center justify-center gap-2 bg-warningContainer px-4 py-2"
    >
      <Icon name="cloud-offline-outline" size={16} color="warning" />
      <AppText variant="secondaryStrong" color="warning" className="shrink">
        {text ?? t('common.offlineBanner')}
      </AppText>
    </View>
  );
}
