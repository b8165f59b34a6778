import Ionicons from '@expo/vector-icons/Ionicons';
import { loadAsync } from 'expo-font';
import { applyLanguage } from './locales';
import { selectLanguage } from './redux/preferencesSlice';
import { expireSession, restoreSession } from './redux/sessionThunks';
import createStore from './redux/store';
import { startConnectivityMonitor } from './services/connectivity';
import { configureHttpClient } from './services/httpClient';
import { restoreQueryCache } from './services/queryClient';
import { configureSocketClient } from './services/socketClient';

/**
 * Connects the store and the clients to an entry point's server and adapters.
 * `ready` resolves once stored state is loaded, and never awaits the network.
 */
export default function createRuntime({ apiUrl, adapters }) {
  if (!apiUrl) {
    throw new Error('EXPO_PUBLIC_API_URL must be set when the app is built.');
  }
  const { store, rehydration } = createStore(adapters);
  const onUnauthenticated = () => store.dispatch(expireSession());

  configureHttpClient({ apiUrl, onUnauthenticated });
  configureSocketClient({ apiUrl, onUnauthenticated });
  startConnectivityMonitor(apiUrl);

  async function loadStoredState() {
    await Promise.all([
      rehydration,
      restoreQueryCache(),
      loadAsync(Ionicons.font),
    ]);
    await applyLanguage(selectLanguage(store.getState()));
    await store.dispatch(restoreSession());
  }

  return { store, adapters, ready: loadStoredState() };
}
