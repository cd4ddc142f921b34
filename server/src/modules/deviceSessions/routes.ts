import { idParamsSchema } from '@kvist/contract/common';
import { deviceSessionPageSchema } from '@kvist/contract/deviceSessions';

import { listDeviceSessions, revokeDeviceSession } from './service';
import { toSinglePage } from '../../db/pagination';
import { registerRoute, type ApiRouter } from '../../http/router';

export function registerDeviceSessionRoutes(router: ApiRouter): void {
  registerRoute(
    router,
    {
      method: 'get',
      path: '/me/sessions',
      permission: 'signedIn',
      schemas: { response: deviceSessionPageSchema },
    },
    async context => toSinglePage(await listDeviceSessions(context))
  );

  registerRoute(
    router,
    {
      method: 'delete',
      path: '/me/sessions/:id',
      permission: 'signedIn',
      schemas: { params: idParamsSchema },
    },
    (context, { params }) => revokeDeviceSession(context, params.id)
  );
}
