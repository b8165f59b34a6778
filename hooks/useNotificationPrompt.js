import { useCallback } from 'react';
import { useDispatch } from 'react-redux';
import { promptForNotifications } from '../redux/notificationThunks';

/** Returns a function to call when a reason for notifications has just arisen. */
export default function useNotificationPrompt() {
  const dispatch = useDispatch();
  return useCallback(() => {
    dispatch(promptForNotifications());
  }, [dispatch]);
}
