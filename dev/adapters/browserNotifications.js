import createCallRecorder from './createCallRecorder';

const PERMISSION_KEY = 'notificationPermission';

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

export default {
  getPermission,
  requestPermission,
  dismissAll: createCallRecorder('dismissAll'),
};
