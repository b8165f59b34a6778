import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import useAdapters from './useAdapters';
import useIsScreenActive from './useIsScreenActive';

/**
 * Requests the camera once per visit to the screen, and checks again on each
 * return to the app, such as from Settings. Android reports "Ask every time" as
 * denied, and neither system shows a dialog after a permanent denial.
 * @returns {'pending' | 'granted' | 'denied'}
 */
export default function useCameraPermission() {
  const { camera } = useAdapters();
  const isActive = useIsScreenActive();
  const [status, setStatus] = useState('pending');
  const isFocused = useIsFocused();
  // The dialog deactivates the app, so a request per activation would loop.
  const hasRequested = useRef(false);

  useEffect(() => {
    if (!isFocused) hasRequested.current = false;
  }, [isFocused]);

  useEffect(() => {
    async function checkPermission() {
      let permission = await camera.getPermission();
      if (!permission.granted && !hasRequested.current) {
        hasRequested.current = true;
        permission = await camera.requestPermission();
      }
      setStatus(permission.granted ? 'granted' : 'denied');
    }
    if (isActive) checkPermission();
  }, [camera, isActive]);

  return status;
}
