import { useEffect, useState } from 'react';
import useAdapters from './useAdapters';
import useIsScreenActive from './useIsScreenActive';

/**
 * Asks for the camera on first use, and checks again on each return to the
 * screen, such as from Settings.
 * @returns {'pending' | 'granted' | 'denied'}
 */
export default function useCameraPermission() {
  const { camera } = useAdapters();
  const isActive = useIsScreenActive();
  const [status, setStatus] = useState('pending');

  useEffect(() => {
    async function checkPermission() {
      let permission = await camera.getPermission();
      if (permission.status === 'undetermined') {
        permission = await camera.requestPermission();
      }
      setStatus(permission.granted ? 'granted' : 'denied');
    }
    if (isActive) checkPermission();
  }, [camera, isActive]);

  return status;
}
