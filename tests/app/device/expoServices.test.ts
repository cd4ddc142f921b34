import NetInfo from '@react-native-community/netinfo';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import * as SecureStore from 'expo-secure-store';
import { Alert, AppState, Platform } from 'react-native';

import { nativeDialogs } from '../../../src/services/device/dialogs';
import { expoImages } from '../../../src/services/device/images';
import { expoKeystore } from '../../../src/services/device/keystore';
import { createNetInfoNetwork } from '../../../src/services/device/network';
import { expoPickers } from '../../../src/services/device/pickers';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
  refresh: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-image-picker');
jest.mock('expo-secure-store', () => ({
  setItemAsync: jest.fn(),
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'thisDeviceOnly',
}));

test.each([
  [{ width: 4032, height: 3024 }, [[{ width: 2048 }]]],
  [{ width: 3024, height: 4032 }, [[{ height: 2048 }]]],
  [{ width: 2048, height: 100 }, []],
])('resizes a photo of %j with %j', async (size, expectedCalls) => {
  const image = {
    ...size,
    release: jest.fn(),
    saveAsync: async () => ({ uri: 'file:///converted' }),
  };
  const context = { resize: jest.fn(), release: jest.fn(), renderAsync: async () => image };
  ImageManipulator.manipulate.mockReturnValue(context);

  await expoImages.convertImage('content://photo', { format: 'jpeg', rotationDegrees: 0 });

  expect(context.resize.mock.calls).toEqual(expectedCalls);
});

test('keeps keystore entries on this device', async () => {
  await expoKeystore.setItem('key', 'value');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('key', 'value', {
    keychainAccessible: 'thisDeviceOnly',
  });
});

test('probes reachability against the API', () => {
  createNetInfoNetwork('http://localhost:4000');

  expect(NetInfo.configure).toHaveBeenCalledWith(
    expect.objectContaining({ reachabilityUrl: 'http://localhost:4000/health' })
  );
});

test.each([
  [{ isConnected: true, isInternetReachable: null }, true],
  [{ isConnected: true, isInternetReachable: false }, false],
  [{ isConnected: false, isInternetReachable: null }, false],
])('maps the network state %j to isOnline %s', (state, expectedIsOnline) => {
  const listener = jest.fn();
  NetInfo.addEventListener.mockImplementation(callback => callback(state));

  createNetInfoNetwork('http://localhost:4000').subscribe(listener);

  expect(listener).toHaveBeenCalledWith(expectedIsOnline);
});

test('is online when the API answers on a network that the OS reports as unreachable', async () => {
  const listener = jest.fn();
  NetInfo.addEventListener.mockImplementation(callback =>
    callback({ isConnected: true, isInternetReachable: false })
  );
  createNetInfoNetwork('http://localhost:4000').subscribe(listener);
  const [{ reachabilityTest }] = NetInfo.configure.mock.lastCall;

  await reachabilityTest({ status: 200 });

  expect(listener).toHaveBeenLastCalledWith(true);
});

test('reads the network state again on return to the foreground, on iOS only', () => {
  createNetInfoNetwork('http://localhost:4000').subscribe(jest.fn());
  const [, handleAppStateChange] = AppState.addEventListener.mock.lastCall;

  handleAppStateChange('active');

  expect(NetInfo.refresh).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 1 : 0);
});

test('returns no photos from a cancelled picker', async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await expoPickers.pickPhotos(20)).toEqual([]);
});

test('treats a dismissed alert as a refusal', async () => {
  jest
    .spyOn(Alert, 'alert')
    .mockImplementation((_title, _message, _buttons, options) => options.onDismiss());

  expect(await nativeDialogs.confirm({ title: 'Radera?' })).toBe(false);
});
