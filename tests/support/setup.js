import 'react-native-gesture-handler/jestSetup';
import { configure } from '@testing-library/react-native';

// The clock is fake: it starts at NOW, and moves only inside `act`, as a test
// waits. No timer therefore renders between steps or outlives its test.
const NOW = new Date('2026-01-16T10:41:00+09:00');

jest.useFakeTimers({ now: NOW });
beforeEach(() => jest.setSystemTime(NOW));
afterEach(() => jest.clearAllTimers());
// On the fake clock. It covers the app's retry and throttle intervals.
configure({ asyncUtilTimeout: 5000 });

// A logged error, such as React's warning about `act`, fails its test.
const errorLog = jest.spyOn(console, 'error');
beforeEach(() => errorLog.mockClear());
afterEach(() => expect(errorLog).not.toHaveBeenCalled());

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock.tsx').default,
);
jest.mock('socket.io-client', () => require('./fakeSocket'));
jest.mock('expo-crypto', () => ({
  randomUUID: require('node:crypto').randomUUID,
}));
// Jest has no layout, so FlashList gets a phone-sized window of 100-point rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const createMeasurement = height => () => ({
    x: 0,
    y: 0,
    width: 390,
    height,
  });
  return {
    ...jest.requireActual(
      '@shopify/flash-list/dist/recyclerview/utils/measureLayout',
    ),
    measureParentSize: createMeasurement(844),
    measureFirstChildLayout: createMeasurement(844),
    measureItemLayout: createMeasurement(100),
  };
});
