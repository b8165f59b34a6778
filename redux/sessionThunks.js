import { fetchAccount } from '../services/account';
import { setHttpToken } from '../services/httpClient';
import { clearQueryCache, queryClient } from '../services/queryClient';
import queryKeys from '../services/queryKeys';
import { setSocketToken } from '../services/socketClient';
import { userDataCleared } from './actions';
import {
  selectRole,
  selectUserId,
  sessionExpired,
  sessionStarted,
} from './sessionSlice';

/** The key of the mutations that end a session at the user's request. */
export const END_SESSION_KEY = ['endSession'];

function applyToken(token) {
  setHttpToken(token);
  setSocketToken(token);
}

async function discardCredentials({ tokenStorage, notifications }) {
  applyToken(null);
  await Promise.all([
    tokenStorage.deleteToken(),
    clearQueryCache(),
    notifications.dismissAll(),
  ]);
}

/** Removes everything of the user from the phone: sign-out and deletion. */
export const endSession = () => async (dispatch, _, adapters) => {
  dispatch(userDataCleared());
  await discardCredentials(adapters);
};

/** Like `endSession`, but keeps unsent messages for the same user's return. */
export const expireSession = () => async (dispatch, _, adapters) => {
  // The socket's refusal can arrive before, or instead of, the reply to a sign-out.
  const isEndRequested = queryClient
    .getMutationCache()
    .find({ mutationKey: END_SESSION_KEY });
  dispatch(isEndRequested ? userDataCleared() : sessionExpired());
  await discardCredentials(adapters);
};

export const startSession =
  ({ token, userId, role }) =>
  async (dispatch, getState, { tokenStorage }) => {
    if (selectUserId(getState()) !== userId) dispatch(userDataCleared());
    // A reply to the previous user can arrive after their cache was cleared.
    await clearQueryCache();
    await tokenStorage.writeToken(token);
    applyToken(token);
    // The account decides the first screen. If this fails, that screen retries.
    await queryClient.prefetchQuery({
      queryKey: queryKeys.account,
      queryFn: fetchAccount,
      networkMode: 'always',
      retry: false,
    });
    dispatch(sessionStarted({ userId, role }));
  };

export const restoreSession =
  () =>
  async (dispatch, getState, { tokenStorage }) => {
    const token = await tokenStorage.readToken();
    // The iOS keychain survives a reinstall, but the rest of the account does not.
    if (token && selectRole(getState())) applyToken(token);
    else await dispatch(expireSession());
  };
