import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager } from '@tanstack/react-query';
import { act, render } from '@testing-library/react-native';
import axios from 'axios';
import App from '../../App';
import createRuntime from '../../runtime';
import { reportReachable } from '../../services/connectivity';
import { httpClient } from '../../services/httpClient';
import { queryClient } from '../../services/queryClient';
import createFakeAdapters from './createFakeAdapters';
import createFakeServer from './createFakeServer';
import { buildAccount, buildPoints } from './factories';
import { getLatestSocket } from './fakeSocket';

const API_URL = 'https://api.example.com';

const EMPTY_REPLIES = {
  'GET /health': { database: 'ok', redis: 'ok' },
  'GET /fairs': { fairs: [] },
  'GET /reservations': { reservations: [] },
  'GET /points': buildPoints(),
  'GET /bookmarks': { bookmarks: [] },
  'GET /interviews': { interviews: [] },
  'GET /threads': { threads: [], nextCursor: null },
  'GET /threads/unread': { messageCount: 0, threadCount: 0 },
  'GET /notices': { notices: [], nextCursor: null },
  'GET /booth-codes': { boothCodes: [], nextFair: null },
  'GET /candidates': { candidates: [], nextCursor: null },
};

afterEach(async () => {
  queryClient.clear();
  reportReachable();
  focusManager.setFocused(undefined);
  await AsyncStorage.clear();
});

async function storeSession({ id, role }) {
  const session = JSON.stringify({ userId: id, role });
  await AsyncStorage.mergeItem('persist:root', JSON.stringify({ session }));
}

/**
 * Launches the whole app in English, signed in as `account` unless it is null.
 * Calling it again in one test is a restart: storage is kept, memory is not.
 */
export default async function renderApp({
  account = buildAccount(),
  token = account && 'token',
  replies = {},
  cameraStatus = 'granted',
  adapters = createFakeAdapters({ token, cameraStatus }),
} = {}) {
  queryClient.clear();
  if (account) await storeSession(account);
  const server = createFakeServer({
    'GET /me': account,
    ...EMPTY_REPLIES,
    ...replies,
  });
  httpClient.defaults.adapter = server.handleRequest;
  axios.defaults.adapter = server.handleRequest;

  const runtime = createRuntime({ apiUrl: API_URL, adapters });
  render(<App runtime={runtime} />);
  await act(() => runtime.ready);
  return { server, adapters, store: runtime.store, socket: getLatestSocket() };
}
