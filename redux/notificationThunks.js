import { registerPushToken } from '../services/notices';
import {
  notificationPermissionRequested,
  selectIsNotificationPermissionRequested,
} from './preferencesSlice';

export const registerDevice =
  () =>
  async (_dispatch, _getState, { notifications }) => {
    const { granted } = await notifications.getPermission();
    if (!granted) return;
    try {
      await registerPushToken(await notifications.getPushToken());
    } catch {
      // A build without Firebase has no token, and a failed request is repeated
      // when the app is next online. Notices arrive over the socket meanwhile.
    }
  };

/** Shows the system's permission dialog, at most once for a user. */
export const promptForNotifications =
  () =>
  async (dispatch, getState, { notifications }) => {
    if (selectIsNotificationPermissionRequested(getState())) return;
    dispatch(notificationPermissionRequested());
    const { status } = await notifications.getPermission();
    if (status !== 'undetermined') return;
    await notifications.requestPermission();
    await dispatch(registerDevice());
  };
