import { noop, once } from 'es-toolkit';
import pg from 'pg';

import type { Dependencies } from '../context';

type ConnectCallback = Parameters<pg.Pool['connect']>[0];

/**
 * graphile-worker releases its listening client twice when it stops while LISTEN is failing.
 * pg.Pool throws on the second release, in a promise that nothing awaits, which ends the process.
 */
class IdempotentReleasePool extends pg.Pool {
  override connect(): Promise<pg.PoolClient>;
  override connect(callback: ConnectCallback): void;
  override connect(callback?: ConnectCallback): Promise<pg.PoolClient> | void {
    if (!callback) return super.connect();
    return super.connect((error, client, release) => callback(error, client, once(release)));
  }
}

export function createJobPool({ config, logger }: Dependencies): pg.Pool {
  const pool = new IdempotentReleasePool({ connectionString: config.DATABASE_URL, max: 5 });
  pool.on('error', error => logger.error({ error }, 'An idle job connection failed'));
  // An active client's error also rejects its query, which is where it is handled.
  pool.on('connect', client => client.on('error', noop));
  return pool;
}
