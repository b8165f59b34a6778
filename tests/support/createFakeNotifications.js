/** `tapNotification(data)` before the app has subscribed is a cold start. */
export default function createFakeNotifications() {
  let permission = { status: 'undetermined', granted: false };
  let tapListener = null;
  let launchData = null;

  return {
    getPermission: jest.fn(async () => permission),
    requestPermission: jest.fn(async () => {
      permission = { status: 'granted', granted: true };
      return permission;
    }),
    getPushToken: jest.fn(async () => 'device-token'),
    configurePresentation: jest.fn(),
    presentNotification: jest.fn(),
    dismissNotification: jest.fn(),
    dismissAll: jest.fn(),
    subscribeToTaps(listener) {
      tapListener = listener;
      if (launchData) listener(launchData);
      launchData = null;
      return () => {
        tapListener = null;
      };
    },
    tapNotification(data) {
      if (tapListener) tapListener(data);
      else launchData = data;
    },
  };
}
