import * as SecureStore from 'expo-secure-store';

const KEY = 'sessionToken';
const OPTIONS = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

export default {
  readToken: () => SecureStore.getItemAsync(KEY, OPTIONS),
  writeToken: token => SecureStore.setItemAsync(KEY, token, OPTIONS),
  deleteToken: () => SecureStore.deleteItemAsync(KEY, OPTIONS),
};
