import createCallRecorder from './createCallRecorder';

const PERMISSION_KEY = 'notificationPermission';
const TAP_EVENT = 'notificationtap';

const pushToken = `browser-${Date.now()}`;

const recordPermissionRequest = createCallRecorder(
  'requestNotificationPermission',
);

async function getPermission() {
  const status = localStorage.getItem(PERMISSION_KEY) ?? 'undetermined';
  return { status, granted: status === 'granted' };
}

/** Grants the permission, unless the storage already holds an answer. */
async function requestPermission() {
  await recordPermissionRequest();
  if (!localStorage.getItem(PERMISSION_KEY)) {
    localStorage.setItem(PERMISSION_KEY, 'granted');
  }
  return getPermission();
}

/**
 * A tap is a `notificationtap` event whose `detail` is the notification's data.
 * `globalThis.meguriLaunchNotification` holds the data of one that started the app.
 */
function subscribeToTaps(listener) {
  const handleTap = event => listener(event.detail);
  const launchData = globalThis.meguriLaunchNotification;
  delete globalThis.meguriLaunchNotification;
  if (launchData) listener(launchData);
  globalThis.addEventListener(TAP_EVENT, handleTap);
  return () => globalThis.removeEventListener(TAP_EVENT, handleTap);
}

export default {
  getPermission,
  requestPermission,
  subscribeToTaps,
  getPushToken: async () => pushToken,
  configurePresentation: createCallRecorder('configurePresentation'),
  presentNotification: createCallRecorder('presentNotification'),
  dismissNotification: createCallRecorder('dismissNotification'),
  dismissAll: createCallRecorder('dismissAll'),
};
