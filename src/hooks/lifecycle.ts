import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useAppRuntime } from './runtime';
import { useShareReceiver } from './shares';
import { getLanguage } from '../services/appRuntime';
import { lockSharedTablet } from '../services/auth/signOut';
import { revokeEndedTokens } from '../services/auth/tokenRevocation';

const SHARED_TABLET_LOCK_DELAY_MS = 5 * 60_000;

/** Connects the device's events to queries, the sync queue, the lock, the language and shares. */
export function useDeviceLifecycle(): void {
  const runtime = useAppRuntime();

  useEffect(
    () =>
      runtime.services.network.subscribe(isOnline => {
        onlineManager.setOnline(isOnline);
        if (isOnline) void revokeEndedTokens(runtime);
      }),
    [runtime]
  );

  useEffect(() => {
    let backgroundedAt: number | null = null;
    return runtime.services.system.subscribeToForeground(isForeground => {
      const backgroundMs = backgroundedAt === null ? 0 : Date.now() - backgroundedAt;
      backgroundedAt = isForeground ? null : (backgroundedAt ?? Date.now());
      const { isSharedTablet } = runtime.settingsStore.getState();
      if (isSharedTablet && backgroundMs >= SHARED_TABLET_LOCK_DELAY_MS)
        void lockSharedTablet(runtime);
      focusManager.setFocused(isForeground);
      // Android changes the system language without restarting the app.
      const language = getLanguage(runtime);
      if (language !== runtime.i18n.language) void runtime.i18n.changeLanguage(language);
    });
  }, [runtime]);

  useShareReceiver();
}
