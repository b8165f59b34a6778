import { View } from 'react-native';
import createFakeNotifications from './createFakeNotifications';

function FakeCameraView(props) {
  return <View testID="camera" {...props} />;
}

export default function createFakeAdapters({ token, cameraStatus }) {
  let storedToken = token;
  const getPermission = async () => ({
    status: cameraStatus,
    granted: cameraStatus === 'granted',
  });
  return {
    tokenStorage: {
      readToken: async () => storedToken,
      writeToken: async newToken => {
        storedToken = newToken;
      },
      deleteToken: async () => {
        storedToken = null;
      },
    },
    camera: {
      View: FakeCameraView,
      getPermission: jest.fn(getPermission),
      requestPermission: jest.fn(getPermission),
    },
    display: {
      raiseBrightness: jest.fn(),
      restoreBrightness: jest.fn(),
      preventSleep: jest.fn(),
      allowSleep: jest.fn(),
    },
    haptics: { playFeedback: jest.fn() },
    imagePicker: { pickImage: jest.fn(async () => null) },
    systemSettings: { openSettings: jest.fn() },
    files: { shareCsv: jest.fn(), deleteExports: jest.fn() },
    notifications: createFakeNotifications(),
  };
}
