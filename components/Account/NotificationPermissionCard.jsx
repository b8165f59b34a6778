import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import useAdapters from '../../hooks/useAdapters';
import useNotificationPermission from '../../hooks/useNotificationPermission';
import { AppButton, ListRow } from '../common';

/** Renders nothing while the phone allows notifications. */
export default function NotificationPermissionCard() {
  const { t } = useTranslation();
  const { systemSettings } = useAdapters();
  const { permission, requestPermission } = useNotificationPermission();

  if (!permission || permission.granted) return null;

  // iOS lists notifications in Settings only after the app has asked once.
  const action =
    permission.status === 'undetermined'
      ? { label: t('notificationSettings.allow'), onPress: requestPermission }
      : {
          label: t('camera.openSettings'),
          onPress: systemSettings.openSettings,
        };

  return (
    <View className="rounded-card bg-warningContainer px-4 pb-4">
      <ListRow
        icon="notifications-off"
        color="warning"
        title={t('notificationSettings.permissionTitle')}
        subtitle={t('notificationSettings.permissionBody')}
      />
      <AppButton {...action} />
    </View>
  );
}
