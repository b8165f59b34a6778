import 'react-native-gesture-handler/jestSetup';
import { notifyManager } from '@tanstack/react-query';
import { act, configure } from '@testing-library/react-native';

configure({ asyncUtilTimeout: 10000 });
// Query results reach components from a timer, outside any test step.
notifyManager.setNotifyFunction(act);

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
