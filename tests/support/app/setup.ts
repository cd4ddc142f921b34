import 'react-native-gesture-handler/jestSetup';

import { timeoutManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';
import { once } from 'es-toolkit/function';

configure({ asyncUtilTimeout: 60_000 });

// React captures a stack trace for up to 10,000 elements a second, which is slow. With this clock
// stopped, it captures only the first 10,000.
performance.now = () => 0;

// Each export of React Native is a getter that calls require() on every use, which is slow in Jest.
const reactNative = jest.requireActual('react-native');
for (const [name, { get }] of Object.entries(Object.getOwnPropertyDescriptors(reactNative))) {
  if (get) Object.defineProperty(reactNative, name, { get: once(get) });
}

// A response that arrives after a test has ended starts a cache timer, which would keep Jest alive.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearTimeout,
  clearInterval,
});

// Responses from the real server update state between a test's steps, outside act().
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

afterEach(() => jest.restoreAllMocks());

jest.mock('react-native/Libraries/Modal/Modal', () => jest.requireActual('./mocks/Modal'));
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: () => true,
}));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest')
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default
);
jest.mock('expo-font', () => ({ useFonts: () => [true, null] }));

jest.mock('expo-crypto', () => {
  const { getRandomValues, hash, randomUUID } = jest.requireActual('node:crypto');
  return {
    getRandomValues,
    randomUUID,
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    CryptoEncoding: { BASE64: 'base64' },
    digestStringAsync: async (algorithm, text, options) => hash(algorithm, text, options?.encoding),
  };
});

jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 100 }),
}));
