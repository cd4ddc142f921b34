import NetInfo from '@react-native-community/netinfo';
import { AppState, Platform } from 'react-native';

type NetworkListener = (isOnline: boolean) => void;

export interface NetworkService {
  /** Calls `listener` with the current state and on every change. Returns an unsubscribe function. */
  subscribe(listener: NetworkListener): () => void;
}

export function createNetInfoNetwork(apiUrl: string): NetworkService {
  const listeners = new Set<NetworkListener>();

  // Android reports a network that it cannot validate as unreachable, even with
  // useNativeReachability off, and NetInfo emits no correction while the probe keeps succeeding.
  async function reportProbeResponse(response: Response): Promise<boolean> {
    const isReachable = response.status === 200;
    for (const listener of listeners) listener(isReachable);
    return isReachable;
  }

  // NetInfo's default probe goes to Google, and says nothing about whether our server is reachable.
  NetInfo.configure({
    useNativeReachability: false,
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: reportProbeResponse,
  });

  return {
    subscribe(listener) {
      listeners.add(listener);
      const unsubscribeFromNetInfo = NetInfo.addEventListener(state =>
        listener(state.isConnected !== false && state.isInternetReachable !== false)
      );
      // iOS sends no network events to an app in the background.
      const appStateSubscription = AppState.addEventListener('change', state => {
        if (Platform.OS === 'ios' && state === 'active') void NetInfo.refresh();
      });
      return () => {
        listeners.delete(listener);
        unsubscribeFromNetInfo();
        appStateSubscription.remove();
      };
    },
  };
}
