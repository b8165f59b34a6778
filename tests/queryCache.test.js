import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';
import { reportReachable } from '../services/connectivity';
import { configureHttpClient, httpClient } from '../services/httpClient';
import {
  clearQueryCache,
  queryClient,
  restoreQueryCache,
} from '../services/queryClient';

const MILLISECONDS_PER_YEAR = 365 * 24 * 60 * 60 * 1000;

async function storeQuery(queryKey, data, options) {
  const keyCount = (await AsyncStorage.getAllKeys()).length;
  queryClient.setQueryData(queryKey, data, options);
  await waitFor(async () =>
    expect(await AsyncStorage.getAllKeys()).toHaveLength(keyCount + 1),
  );
}

async function restartApp() {
  // Queries are stored from a timer.
  await jest.runOnlyPendingTimersAsync();
  queryClient.clear();
  await restoreQueryCache();
}

beforeEach(restoreQueryCache);
afterEach(clearQueryCache);

test('a query stored a year ago is restored', async () => {
  await storeQuery(['ticket'], 'token', {
    updatedAt: Date.now() - MILLISECONDS_PER_YEAR,
  });

  await restartApp();

  expect(queryClient.getQueryData(['ticket'])).toBe('token');
});

test('an unreadable entry does not lose the others', async () => {
  await storeQuery(['exhibits'], 'large');
  await storeQuery(['ticket'], 'token');
  AsyncStorage.getItem.mockRejectedValueOnce(new Error('Row too big'));

  await restartApp();

  expect(queryClient.getQueryData(['ticket'])).toBe('token');
});

test('a transient query is not stored', async () => {
  await queryClient.fetchQuery({
    queryKey: ['search'],
    queryFn: () => 'names',
    meta: { transient: true },
  });

  await restartApp();

  expect(queryClient.getQueryData(['search'])).toBeUndefined();
});

test('a Wi-Fi login page counts as no connection', async () => {
  configureHttpClient({ apiUrl: 'https://api.example.com' });
  const adapter = async () => ({ status: 200, data: '<html>', headers: {} });

  const error = await httpClient
    .get('/fairs', { adapter })
    .catch(cause => cause);
  const wasOnline = onlineManager.isOnline();
  reportReachable();

  expect([error.code, wasOnline]).toEqual(['unreachable', false]);
});
