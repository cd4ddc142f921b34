import { waitFor } from '@testing-library/react-native';
import { Manager } from 'socket.io-client';

/** Call it before sign-in. Returns a function that waits until the app's socket has connected. */
export function trackSocket() {
  const createSocket = jest.spyOn(Manager.prototype, 'socket');
  return () => waitFor(() => expect(createSocket.mock.results.at(-1).value.connected).toBe(true));
}
