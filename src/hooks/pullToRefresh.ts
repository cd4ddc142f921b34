import { useState } from 'react';

import { useIsOnline } from './network';

interface PullToRefresh {
  refreshing: boolean;
  onRefresh: () => void;
}

/** Shows the spinner only for a refresh that the user started, not for background refetches. */
export function usePullToRefresh(refresh: (() => Promise<unknown>) | undefined): PullToRefresh {
  const [isRefreshing, setIsRefreshing] = useState(false);
  const isOnline = useIsOnline();
  return {
    refreshing: isRefreshing && isOnline,
    onRefresh() {
      setIsRefreshing(true);
      void refresh?.().finally(() => setIsRefreshing(false));
    },
  };
}
