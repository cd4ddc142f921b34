import type { ServerConfig } from '@kvist/server/config';
import type { EidProvider } from '@kvist/server/integrations/eid/eidProvider';

export function createFakeEidProvider(_config: ServerConfig): EidProvider {
  return {};
}
