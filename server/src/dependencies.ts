import { EventEmitter } from 'node:events';

import { pino } from 'pino';

import type { ServerConfig } from './config';
import type { Dependencies } from './context';
import { createDatabase } from './db/connection';
import { createDriveProviders } from './integrations/drives/createDriveProviders';
import { createEidProvider } from './integrations/eid/createEidProvider';
import { createPushSender } from './integrations/push/createPushSender';
import { createMediaStorage } from './integrations/storage/createMediaStorage';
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
    changeEvents: new EventEmitter(),
    mediaStorage: createMediaStorage(config),
    driveProviders: createDriveProviders(config),
    eidProvider: createEidProvider(config),
    pushSender: createPushSender(config),
  };
}
