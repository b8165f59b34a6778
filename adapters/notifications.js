import * as Notifications from 'expo-notifications';

export default {
  requestPermission: () => Notifications.requestPermissionsAsync(),
  dismissAll: () => Notifications.dismissAllNotificationsAsync(),
};
