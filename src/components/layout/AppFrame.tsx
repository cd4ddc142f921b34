import { StatusBar } from 'expo-status-bar';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ErrorBoundary } from './ErrorBoundary';
import { ToastHost } from './ToastHost';
import { useThemeName } from '../../hooks/layout';
import { useDeviceLifecycle } from '../../hooks/lifecycle';
import { useIsOnline } from '../../hooks/network';
import { useServices, useSettings } from '../../hooks/runtime';
import { Notice } from '../ui/Notice';

/** What surrounds every screen: theme, top and side safe areas, offline banner and toasts. */
export function AppFrame({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const { system } = useServices();
  const { top, left, right } = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const themePreference = useSettings(state => state.theme);
  const themeName = useThemeName();
  useDeviceLifecycle();

  useEffect(() => system.setColorScheme(themePreference), [system, themePreference]);

  return (
    <View
      className="flex-1 bg-background"
      style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}
    >
      <StatusBar style={themeName === 'dark' ? 'light' : 'dark'} />
      {!isOnline && (
        <View className="px-4 py-2">
          <Notice icon={WifiOff} message={t('states.offlineBanner')} />
        </View>
      )}
      <ErrorBoundary>{children}</ErrorBoundary>
      <ToastHost />
    </View>
  );
}
