import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { selectRole, sessionStarted } from '../redux/sessionSlice';
import { clearQueryCache, restartQueries } from '../services/queryClient';
import { useAccountQuery, useUpdateAccountMutation } from './account';
import useIsOnline from './useIsOnline';
import useSocketEvent from './useSocketEvent';

/** Keeps a signed-in app and the server in agreement, for every role. */
export default function useSessionSync() {
  const dispatch = useDispatch();
  const role = useSelector(selectRole);
  const isOnline = useIsOnline();
  const { language } = useTranslation().i18n;
  const { data: account } = useAccountQuery();
  const { mutate: updateAccount } = useUpdateAccountMutation();

  // Events are not replayed, so REST fills the gap after each connection.
  useSocketEvent('connect', () => restartQueries());

  // An organizer can change a user's role, which ends access to the cached data.
  useEffect(() => {
    if (account && role && account.role !== role) {
      clearQueryCache();
      dispatch(sessionStarted({ userId: account.id, role: account.role }));
    }
  }, [account, role, dispatch]);

  // The server writes mail and notices in this language.
  const storedLanguage = account?.language;
  useEffect(() => {
    if (isOnline && storedLanguage && storedLanguage !== language) {
      updateAccount({ language });
    }
  }, [isOnline, storedLanguage, language, updateAccount]);
}
