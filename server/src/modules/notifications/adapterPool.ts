import pg from 'pg';

import type { Dependencies } from '../../context';

/**
 * The socket.io adapter keeps one client checked out for LISTEN. It neither handles that client's
 * errors, which would end the process, nor releases it when its connection is lost.
 */
export function createAdapterPool({ config, logger }: Dependencies): pg.Pool {
  const pool = new pg.Pool({
    connectionString: config.DATABASE_URL,
    application_name: 'kvist-socket-adapter',
    max: 2,
  });
  const checkedOutClients = new Set<pg.PoolClient>();
  const logError = (error: Error): void => logger.warn({ error }, 'Socket adapter connection lost');

  pool.on('error', logError);
  pool.on('acquire', client => checkedOutClients.add(client));
  pool.on('release', (_error, client) => checkedOutClients.delete(client));
  pool.on('connect', client => {
    client.on('error', logError);
    client.on('end', () => {
      if (checkedOutClients.has(client)) client.release(true);
    });
  });
  return pool;
}

/** The adapter also opens a client for NOTIFY, which can connect before the one for LISTEN. */
export function waitUntilListening(pool: pg.Pool): Promise<void> {
  return new Promise(resolve => {
    pool.on('connect', client => {
      client.on('drain', () => {
        if (client.listenerCount('notification') > 0) resolve();
      });
    });
  });
}
