import type { LiveEvents, NotificationCategory } from '@kvist/contract/notifications';
import { io, type Socket } from 'socket.io-client';

const MAX_RECONNECTION_DELAY_MS = 30_000;

/**
 * Calls `onChange` with the resource that changed, or without one when events may have been missed
 * or the session was revoked. Returns a function that disconnects.
 */
export function connectLiveUpdates(
  apiUrl: string,
  token: string,
  onChange: (resource?: NotificationCategory) => void
): () => void {
  // socket.io would read a path in the URL as a namespace.
  const { origin, pathname } = new URL(`${apiUrl}/socket.io`);
  const socket: Socket<LiveEvents> = io(origin, {
    path: pathname,
    auth: { token },
    transports: ['websocket'],
    forceNew: true,
    reconnectionDelayMax: MAX_RECONNECTION_DELAY_MS,
  });
  socket.on('change', ({ resource }) => onChange(resource));
  socket.io.on('reconnect', () => onChange());
  socket.on('disconnect', reason => {
    if (reason === 'io server disconnect') onChange();
  });
  return () => void socket.disconnect();
}
