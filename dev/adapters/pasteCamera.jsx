import { useCallback, useEffect, useRef } from 'react';
import { Platform } from 'react-native';
import camera from '../../adapters/camera';
import settings from '../settings';

const GRANTED = { status: 'granted', granted: true };

/** While `isSimulated`, scanners open with no camera and no permission. */
export const cameraOptions = {
  isSimulated: Platform.OS === 'web' && settings.showsMenu,
};

const openScanners = new Set();

/** Hands `data` to the open scanner, and returns whether there was one. */
export function pasteCode(data) {
  openScanners.forEach(report => report({ data }));
  return openScanners.size > 0;
}

function PasteCameraView({ onBarcodeScanned, ...cameraProps }) {
  // The browser's CameraView keeps calling the first handler that it was given.
  const latestHandler = useRef(onBarcodeScanned);
  const report = useCallback(result => latestHandler.current(result), []);

  useEffect(() => {
    latestHandler.current = onBarcodeScanned;
  });
  useEffect(() => {
    openScanners.add(report);
    return () => openScanners.delete(report);
  }, [report]);

  if (cameraOptions.isSimulated) return null;
  return <camera.View {...cameraProps} onBarcodeScanned={report} />;
}

export default {
  View: PasteCameraView,
  getPermission: async () =>
    cameraOptions.isSimulated ? GRANTED : camera.getPermission(),
  requestPermission: camera.requestPermission,
};
