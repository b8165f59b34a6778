import * as Notifications from 'expo-notifications';
import notifications from '../adapters/notifications';

jest.mock('expo-notifications', () => ({
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
}));

test.each([
  [true, 'undetermined'],
  [false, 'denied'],
])(
  'a denial with canAskAgain %s has the status %s',
  async (canAskAgain, status) => {
    Notifications.getPermissionsAsync.mockResolvedValue({
      status: 'denied',
      granted: false,
      canAskAgain,
    });

    expect(await notifications.getPermission()).toEqual({
      granted: false,
      status,
    });
  },
);

test('nothing is presented without the permission', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: false });

  await notifications.presentNotification({ title: 'New message' });

  expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
});

test('the tap that launched the app is delivered and then cleared', () => {
  const data = { threadId: 'thread-1' };
  Notifications.getLastNotificationResponse.mockReturnValue({
    notification: { request: { content: { data } } },
  });
  const listener = jest.fn();

  notifications.subscribeToTaps(listener);

  expect(listener).toHaveBeenCalledWith(data);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});
