import type { ServerConfig } from '@kvist/server/config';
import type { DriveProviders } from '@kvist/server/integrations/drives/driveProvider';

export function createFakeDriveProviders(_config: ServerConfig): DriveProviders {
  return {};
}
