import useAdapters from './useAdapters';

/** Returns a function to call when a reason for notifications has just arisen. */
export default function useNotificationPrompt() {
  const { notifications } = useAdapters();
  return notifications.requestPermission;
}
