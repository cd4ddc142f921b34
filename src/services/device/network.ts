import NetInfo from '@react-native-community/netinfo';

export interface NetworkService {
  /** Calls `listener` with the current state and on every change. Returns an unsubscribe function. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

export function createNetInfoNetwork(apiUrl: string): NetworkService {
  // NetInfo's default probe goes to Google, and says nothing about whether our server is reachable.
  NetInfo.configure({
    useNativeReachability: false,
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: async response => response.status === 200,
  });
  return {
    subscribe: listener =>
      NetInfo.addEventListener(state =>
        listener(state.isConnected !== false && state.isInternetReachable !== false)
      ),
  };
}
