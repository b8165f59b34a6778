import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import axios from 'axios';
import { AppState } from 'react-native';

// "Online" means that the server answers, so a weak signal counts as none.
// TanStack's onlineManager holds the state for the whole app.

const PROBE_TIMEOUT_MS = 5000;
const PROBE_INTERVAL_MS = 3000;

let healthUrl;
let probeTimer;

export function reportReachable() {
  clearTimeout(probeTimer);
  onlineManager.setOnline(true);
}

function goOffline(probe) {
  onlineManager.setOnline(false);
  clearTimeout(probeTimer);
  probeTimer = setTimeout(probe, PROBE_INTERVAL_MS);
}

/** Checks the server now, and again at intervals until it answers. */
export async function probeServer() {
  try {
    const { data } = await axios.get(healthUrl, { timeout: PROBE_TIMEOUT_MS });
    // A Wi-Fi login page also answers 200.
    if (data.database) reportReachable();
    else goOffline(probeServer);
  } catch {
    goOffline(probeServer);
  }
}

export function reportUnreachable() {
  goOffline(probeServer);
}

export function startConnectivityMonitor(apiUrl) {
  healthUrl = `${apiUrl}/health`;
  // NetInfo's own probe, which defaults to a third-party host, stays off.
  NetInfo.configure({
    reachabilityUrl: healthUrl,
    reachabilityShouldRun: () => false,
  });
  onlineManager.setEventListener(() =>
    NetInfo.addEventListener(({ isConnected }) => {
      if (isConnected === false) reportUnreachable();
      else if (!onlineManager.isOnline()) probeServer();
    }),
  );
  focusManager.setEventListener(setFocused => {
    const subscription = AppState.addEventListener('change', state =>
      setFocused(state === 'active'),
    );
    return () => subscription.remove();
  });
}
