import type { Dependencies } from '@kvist/server/context';

import { createFakeDriveProviders } from './driveProviders';
import { createFakeEidProvider } from './eidProvider';
import { createFakePushSender } from './pushSender';

/** Fills in a fake for each integration that has no settings. */
export function withFakeIntegrations(dependencies: Dependencies): Dependencies {
  const { config, pushSender, eidProvider, driveProviders } = dependencies;
  return {
    ...dependencies,
    pushSender: pushSender ?? createFakePushSender(config),
    eidProvider: eidProvider ?? createFakeEidProvider(config),
    driveProviders: { ...createFakeDriveProviders(config), ...driveProviders },
  };
}
