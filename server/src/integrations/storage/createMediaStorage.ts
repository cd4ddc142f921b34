import { createLocalMediaStorage } from './localMediaStorage';
import type { MediaStorage } from './mediaStorage';
import type { CliConfig } from '../../config';

export function createMediaStorage(config: CliConfig): MediaStorage {
  return createLocalMediaStorage(config.MEDIA_DIRECTORY);
}
