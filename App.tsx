import './global.css';

import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState, type ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { AppFrame } from './src/components/layout/AppFrame';
import { AppRuntimeContext } from './src/hooks/runtime';
import { RootNavigator } from './src/navigation/RootNavigator';
import { createAppRuntime, type AppRuntime } from './src/services/appRuntime';
import type { DeviceServices } from './src/services/device/deviceServices';
import { FONT_ASSETS } from './src/theme/fontAssets';

void SplashScreen.preventAutoHideAsync();

interface AppProps {
  apiUrl: string;
  services: DeviceServices;
}

export function App({ apiUrl, services }: AppProps): ReactElement | null {
  const [runtime, setRuntime] = useState<AppRuntime>();
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const isReady = runtime !== undefined && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    void createAppRuntime(apiUrl, services).then(setRuntime);
  }, [apiUrl, services]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <AppRuntimeContext value={runtime}>
      <I18nextProvider i18n={runtime.i18n}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <KeyboardProvider>
              <AppFrame>
                <RootNavigator />
              </AppFrame>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </I18nextProvider>
    </AppRuntimeContext>
  );
}
