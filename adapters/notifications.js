import * as Notifications from 'expo-notifications';

const CHANNEL_ID = 'default';

// Android 13 reports `denied` before it has ever asked, so the status is derived.
function convertPermission({ granted, canAskAgain }) {
  if (granted) return { granted, status: 'granted' };
  return { granted, status: canAskAgain ? 'undetermined' : 'denied' };
}

/** `channelName` is what Android's settings call the app's notifications. */
async function configurePresentation(channelName) {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: channelName,
    importance: Notifications.AndroidImportance.HIGH,
  });
}

/** Replaces any notification with the same `identifier`. */
async function presentNotification({ identifier, title, body, data }) {
  const { granted } = await Notifications.getPermissionsAsync();
  if (!granted) return;
  await Notifications.scheduleNotificationAsync({
    identifier,
    content: { title, body, data, sound: true },
    trigger: { channelId: CHANNEL_ID },
  });
}

/**
 * Calls `listener` once with the `data` of each tapped notification, starting
 * with the one that launched the app. Returns a function that unsubscribes.
 */
function subscribeToTaps(listener) {
  function handleResponse(response) {
    Notifications.clearLastNotificationResponse();
    listener(response.notification.request.content.data);
  }
  const subscription =
    Notifications.addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  return () => subscription.remove();
}

export default {
  configurePresentation,
  presentNotification,
  subscribeToTaps,
  getPermission: async () =>
    convertPermission(await Notifications.getPermissionsAsync()),
  requestPermission: async () =>
    convertPermission(await Notifications.requestPermissionsAsync()),
  getPushToken: async () =>
    (await Notifications.getDevicePushTokenAsync()).data,
  dismissNotification: identifier =>
    Notifications.dismissNotificationAsync(identifier),
  dismissAll: () => Notifications.dismissAllNotificationsAsync(),
};
