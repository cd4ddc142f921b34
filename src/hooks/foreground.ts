import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

import { useIsOnline } from './network';

export function useIsForeground(): boolean {
  return useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
}

export function useIsOnlineInForeground(): boolean {
  const isOnline = useIsOnline();
  return useIsForeground() && isOnline;
}
