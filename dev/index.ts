import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { createElement, lazy, Suspense } from 'react';
import { Platform } from 'react-native';

import { App } from '../App';
import { getApiUrl } from '../src/config/environment';
import type { DeviceServices } from '../src/services/device/deviceServices';

/** A phone gets the real services. Loaded on demand, because some cannot be imported on the web. */
async function createServices(apiUrl: string): Promise<DeviceServices> {
  if (Platform.OS === 'web') {
    const { createBrowserServices } = await import('./browser/browserServices');
    return createBrowserServices();
  }
  const { createExpoDeviceServices } = await import('../src/services/device/deviceServices');
  return createExpoDeviceServices(apiUrl);
}

const DevApp = lazy(async () => {
  const apiUrl = getApiUrl();
  const services = await createServices(apiUrl);
  return { default: () => createElement(App, { apiUrl, services }) };
});

registerRootComponent(() => createElement(Suspense, null, createElement(DevApp)));
