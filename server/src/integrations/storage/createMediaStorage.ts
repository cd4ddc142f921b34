import { s3ConfigSchema } from './config';
import { createLocalMediaStorage } from './localMediaStorage';
import { MediaStorageError, type MediaStorage } from './mediaStorage';
import { createS3MediaStorage } from './s3MediaStorage';
import type { CliConfig } from '../../config';

/** Incomplete S3 settings are an error, since a replica would otherwise keep files to itself. */
function selectStorage(config: CliConfig): MediaStorage {
  const s3Keys = s3ConfigSchema.keyof().options;
  const missingKeys = s3Keys.filter(key => config[key] === undefined);
  if (missingKeys.length === s3Keys.length) return createLocalMediaStorage(config.MEDIA_DIRECTORY);
  if (missingKeys.length > 0) {
    throw new Error(`Incomplete S3 settings (see .env.example): set ${missingKeys.join(', ')}`);
  }
  return createS3MediaStorage(s3ConfigSchema.parse(config));
}

function throwStorageError(cause: Error): never {
  throw new MediaStorageError(cause);
}

export function createMediaStorage(config: CliConfig): MediaStorage {
  const storage = selectStorage(config);
  return {
    putObject: (key, content) => storage.putObject(key, content).catch(throwStorageError),
    getObject: key => storage.getObject(key).catch(throwStorageError),
    deleteObject: key => storage.deleteObject(key).catch(throwStorageError),
  };
}
