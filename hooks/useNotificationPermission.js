import { useEffect, useState } from 'react';
import useAdapters from './useAdapters';
import useIsScreenActive from './useIsScreenActive';

/**
 * The phone's notification `permission`, which is null until known and is read
 * again on each return to the screen, such as from Settings.
 */
export default function useNotificationPermission() {
  const { notifications } = useAdapters();
  const isActive = useIsScreenActive();
  const [permission, setPermission] = useState(null);

  useEffect(() => {
    if (isActive) notifications.getPermission().then(setPermission);
  }, [notifications, isActive]);

  async function requestPermission() {
    await notifications.requestPermission();
    setPermission(await notifications.getPermission());
  }

  return { permission, requestPermission };
}
