import Constants from 'expo-constants';

const DEV_API_PORT = 5050;

// A phone reaches the API on the computer that serves the bundle.
const host =
  globalThis.location?.hostname ?? Constants.expoConfig.hostUri.split(':')[0];

export default {
  apiUrl: process.env.EXPO_PUBLIC_API_URL ?? `http://${host}:${DEV_API_PORT}`,
  showsMenu: true,
  // End-to-end tests set this before the bundle loads.
  ...globalThis.meguriDevSettings,
};
