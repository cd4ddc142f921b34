import { idParamsSchema } from '@kvist/contract/common';
import {
  broadcastCreateSchema,
  broadcastPageSchema,
  broadcastQuerySchema,
  broadcastSchema,
  reminderResultSchema,
} from '@kvist/contract/messages';

import { getBroadcast, listBroadcasts } from './broadcastQueries';
import { createBroadcast, remindBroadcastRecipients, withdrawBroadcast } from './broadcastService';
import { MESSAGE_PERMISSIONS } from '../../access/messages';
import { applyCreateStatus, registerRoute, type ApiRouter } from '../../http/router';

export function registerBroadcastRoutes(router: ApiRouter): void {
  const permission = MESSAGE_PERMISSIONS.useBroadcasts;

  registerRoute(
    router,
    {
      method: 'get',
      path: '/broadcasts',
      permission,
      schemas: { query: broadcastQuerySchema, response: broadcastPageSchema },
    },
    (context, { query }) => listBroadcasts(context, query)
  );

  registerRoute(
    router,
    {
      method: 'post',
      path: '/broadcasts',
      permission,
      schemas: { body: broadcastCreateSchema, response: broadcastSchema },
    },
    async (context, { body, response }) =>
      applyCreateStatus(response, await createBroadcast(context, body))
  );

  registerRoute(
    router,
    {
      method: 'get',
      path: '/broadcasts/:id',
      permission,
      schemas: { params: idParamsSchema, response: broadcastSchema },
    },
    (context, { params }) => getBroadcast(context, params.id)
  );

  registerRoute(
    router,
    { method: 'delete', path: '/broadcasts/:id', permission, schemas: { params: idParamsSchema } },
    (context, { params }) => withdrawBroadcast(context, params.id)
  );

  registerRoute(
    router,
    {
      method: 'post',
      path: '/broadcasts/:id/remind',
      permission,
      schemas: { params: idParamsSchema, response: reminderResultSchema },
    },
    (context, { params }) => remindBroadcastRecipients(context, params.id)
  );
}
