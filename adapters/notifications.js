import * as Notifications from 'expo-notifications';

export default {
  getPermission: () => Notifications.getPermissionsAsync(),
  requestPermission: () => Notifications.requestPermissionsAsync(),
  dismissAll: () => Notifications.dismissAllNotificationsAsync(),
};
