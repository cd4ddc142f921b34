import type { DriveProviders } from './driveProvider';
import type { ServerConfig } from '../../config';

export function createDriveProviders(_config: ServerConfig): DriveProviders {
  return {};
}
