import { pino } from 'pino';

import type { ServerConfig } from './config';
import type { Dependencies } from './context';
import { createDatabase } from './db/connection';
import { createLocalMediaStorage } from './integrations/storage/localMediaStorage';
import { systemClock } from './systemClock';

/** Omits the message: database and parser errors quote the values that caused them. */
function serializeError(error: Error & { code?: string }): object {
  const stackFrames = error.stack?.split('\n').filter(line => /^\s+at /.test(line));
  return { type: error.name, code: error.code, stack: stackFrames?.join('\n') };
}

export function createDependencies(config: ServerConfig): Dependencies {
  return {
    config,
    clock: systemClock,
    db: createDatabase(config.DATABASE_URL),
    logger: pino({ level: config.LOG_LEVEL, serializers: { error: serializeError } }),
    mediaStorage: createLocalMediaStorage(config.MEDIA_DIRECTORY),
  };
}
