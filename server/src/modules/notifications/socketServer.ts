import type { Server as HttpServer } from 'node:http';

import type { LiveEvents } from '@kvist/contract/notifications';
import { createAdapter } from '@socket.io/postgres-adapter';
import { Server } from 'socket.io';

import { createAdapterPool, waitUntilListening } from './adapterPool';
import { authenticateSession } from '../../access/authenticate';
import type { AuthenticatedSession, Dependencies, ResourceChange } from '../../context';
import { UnauthorizedError } from '../../http/errors';

// Clients send nothing but the handshake.
const MAX_CLIENT_MESSAGE_BYTES = 4096;

type SocketServer = Server<
  Record<string, never>,
  LiveEvents,
  { change(change: ResourceChange): void },
  { session: AuthenticatedSession }
>;

function registerAuthentication(io: SocketServer, dependencies: Dependencies): void {
  io.use(async (socket, next) => {
    try {
      const headers = { authorization: `Bearer ${socket.handshake.auth.token}` };
      socket.data.session = (await authenticateSession(dependencies, headers)).session;
      next();
    } catch (error) {
      // A client reconnects after a closed transport, but not after a refusal.
      if (error instanceof UnauthorizedError) next(error);
      else socket.conn.close();
    }
  });
  io.on('connection', socket => socket.join(socket.data.session.userId));
}

/** Sessions are checked on every change, so a revoked one gets no further event. */
async function emitToLocalSockets(
  io: SocketServer,
  { db }: Dependencies,
  { resource, userIds }: ResourceChange
): Promise<void> {
  const sockets = await io.local.in(userIds).fetchSockets();
  if (sockets.length === 0) return;
  const sessionIds = sockets.map(socket => socket.data.session.id);
  const activeIds = new Set(await db('sessions').whereIn('id', sessionIds).pluck('id'));
  for (const socket of sockets) {
    if (activeIds.has(socket.data.session.id)) socket.emit('change', { resource });
    else socket.disconnect(true);
  }
}

/**
 * Forwards `changeEvents` to the sockets on every replica, with one room per user. The returned
 * function closes the sockets and `httpServer`.
 */
export async function attachSocketServer(
  dependencies: Dependencies,
  httpServer: HttpServer
): Promise<() => Promise<void>> {
  const { changeEvents, logger } = dependencies;
  const logError = (error: Error): void => logger.warn({ error }, 'Live update failed');
  const pool = createAdapterPool(dependencies);
  const io: SocketServer = new Server(httpServer, {
    adapter: createAdapter(pool, { errorHandler: logError }),
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: MAX_CLIENT_MESSAGE_BYTES,
  });
  registerAuthentication(io, dependencies);
  // Until its LISTEN has completed, the adapter misses events and cannot be closed.
  await waitUntilListening(pool);

  function deliverChange(change: ResourceChange): void {
    emitToLocalSockets(io, dependencies, change).catch(logError);
  }
  function publishChange(change: ResourceChange): void {
    io.serverSideEmit('change', change);
    deliverChange(change);
  }
  io.on('change', deliverChange);
  changeEvents.on('change', publishChange);

  return async () => {
    changeEvents.off('change', publishChange);
    await io.close();
    await pool.end();
  };
}
