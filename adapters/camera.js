import { Camera, CameraView } from 'expo-camera';

export default {
  View: CameraView,
  getPermission: () => Camera.getCameraPermissionsAsync(),
  requestPermission: () => Camera.requestCameraPermissionsAsync(),
};
