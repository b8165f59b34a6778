import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import useAnnouncement from '../../hooks/useAnnouncement';
import useIsOnline from '../../hooks/useIsOnline';
import AppText from './AppText';
import Icon from './Icon';

export default function OfflineBanner({ text }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const message = text ?? t('common.offlineBanner');
  useAnnouncement(!isOnline && isFocused && message);

  if (isOnline) return null;
  return (
    <View
      role="status"
      className="mb-2 flex-row items-center justify-center gap-2 bg-warningContainer px-4 py-2"
    >
      <Icon name="cloud-offline-outline" size={16} color="warning" />
      <AppText variant="secondaryStrong" color="warning" className="shrink">
        {message}
      </AppText>
    </View>
  );
}
