import type { ServerConfig } from '@kvist/server/config';
import type { EidProvider } from '@kvist/server/integrations/eid/eidProvider';

import { approveAuthorization } from './approveAuthorization';

/** Sara Lind in the demo roster. One of Skatteverket's test numbers. */
export const FAKE_PERSONAL_NUMBER = '198001139297';

export function createFakeEidProvider(_config: ServerConfig): EidProvider {
  return {
    buildAuthorizationUrl: approveAuthorization,
    fetchPersonalNumber: async () => FAKE_PERSONAL_NUMBER,
  };
}
