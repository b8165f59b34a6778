import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import files from '../adapters/files';

const mockBytesByUri = new Map();

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'cache' },
  Directory: jest.fn(() => ({
    exists: mockBytesByUri.size > 0,
    delete: () => mockBytesByUri.clear(),
  })),
  File: jest.fn((_, uri) => ({
    uri,
    create: jest.fn(),
    write: bytes => mockBytesByUri.set(uri, bytes),
  })),
}));

const csvFile = { name: 'candidates.csv', text: '\uFEFF山' };

test('the shared file is UTF-8 with its byte order mark', async () => {
  await files.shareCsv(csvFile);

  const [uri] = shareAsync.mock.lastCall;
  expect(Buffer.from(mockBytesByUri.get(uri)).toString('hex')).toBe(
    'efbbbfe5b1b1',
  );
});

test('the file outlives the share sheet only on Android', async () => {
  await files.shareCsv(csvFile);

  jest.advanceTimersByTime(0);

  expect(mockBytesByUri.has(csvFile.name)).toBe(Platform.OS === 'android');
});

test('the file is deleted even if sharing fails', async () => {
  shareAsync.mockRejectedValueOnce(new Error('No activity'));
  await expect(files.shareCsv(csvFile)).rejects.toThrow('No activity');

  jest.runAllTimers();

  expect(mockBytesByUri.size).toBe(0);
});
