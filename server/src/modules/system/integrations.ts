import type { IntegrationStatus } from '@kvist/contract/system';

import type { Dependencies } from '../../context';

export function getIntegrationStatus({
  eidProvider,
  pushSender,
  driveProviders,
}: Dependencies): IntegrationStatus {
  return {
    eid: eidProvider !== null,
    push: pushSender !== null,
    drives: (['google', 'microsoft'] as const).filter(name => driveProviders[name]),
  };
}
