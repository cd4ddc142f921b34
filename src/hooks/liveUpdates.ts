import type { NotificationCategory } from '@kvist/contract/notifications';
import { useEffect, useRef } from 'react';

import { ATTENDANCE_PATHS } from './attendance';
import { useIsOnlineInForeground } from './foreground';
import { MESSAGE_PATHS } from './messages';
import { useAppRuntime, useUserRuntime } from './runtime';
import { connectLiveUpdates } from '../services/api/liveUpdates';

/** The resources that change often. Any other change refetches every query on screen. */
const RESOURCE_PATHS: Partial<Record<NotificationCategory, string[]>> = {
  messages: MESSAGE_PATHS,
  attendance: ATTENDANCE_PATHS,
};

/** Refetches what the server reports as changed, over the socket or by a push. */
export function useLiveUpdates(): void {
  const { apiUrl, services } = useAppRuntime();
  const { session, cache } = useUserRuntime();
  const shouldConnect = useIsOnlineInForeground();
  const hasConnected = useRef(false);

  useEffect(() => {
    if (!shouldConnect) return undefined;
    if (hasConnected.current) void cache.invalidatePaths(Object.values(RESOURCE_PATHS).flat());
    hasConnected.current = true;
    return connectLiveUpdates(apiUrl, session.token, resource => {
      void cache.invalidatePaths(resource && RESOURCE_PATHS[resource]);
    });
  }, [shouldConnect, apiUrl, session, cache]);

  // Covers the networks that block WebSockets.
  useEffect(() => services.push.onReceive(() => void cache.invalidatePaths()), [services, cache]);
}
