import AsyncStorage from '@react-native-async-storage/async-storage';
import { cleanupAsync, configure } from '@testing-library/react-native';
import { rmSync } from 'node:fs';
import 'expo-router/testing-library';
import { WebSocket } from 'ws';
import { queryClient } from '@/state/queries';
import { device, resetDevice } from './device';
import { PhoneFormData, PhoneXMLHttpRequest } from './network';
import { lackingStyles, loadStyles } from './styles';

// Only the device is faked: by the libraries' own mocks here, and by ours in __mocks__.
jest.mock('react-native-worklets', () =>
  jest.requireActual('react-native-worklets/lib/module/mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-date-picker', () => 'DatePicker');
jest.mock('expo-file-system', () => jest.requireActual('./__mocks__/expo-file-system'));

Object.assign(globalThis, {
  XMLHttpRequest: PhoneXMLHttpRequest,
  FormData: PhoneFormData,
  WebSocket,
});

// A cold first render can outlast an idle connection, so test set-up keeps none open.
const nodeFetch = fetch;
globalThis.fetch = (url, init) =>
  nodeFetch(url, { ...init, headers: { ...init?.headers, connection: 'close' } });

configure({ asyncUtilTimeout: 30_000 });

beforeEach(async () => {
  // Replies from a real server arrive outside act(), as they do on a phone.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  resetDevice();
  loadStyles();
  await AsyncStorage.clear();
});

afterEach(async () => {
  await cleanupAsync();
  queryClient.clear();
  rmSync(device.disk, { recursive: true });
  expect(lackingStyles()).toEqual([]);
});
