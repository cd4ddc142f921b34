import { idParamsSchema } from '@kvist/contract/common';
import {
  messageCreateSchema,
  messagePageSchema,
  messageQuerySchema,
  messageSchema,
} from '@kvist/contract/messages';

import { registerBroadcastRoutes } from './broadcastRoutes';
import { getMessage, listMessages } from './messageQueries';
import { createMessage, withdrawMessage } from './messageService';
import { registerThreadRoutes } from './threadRoutes';
import { MESSAGE_PERMISSIONS } from '../../access/messages';
import { applyCreateStatus, registerRoute, type ApiRouter } from '../../http/router';

export function registerMessageRoutes(router: ApiRouter): void {
  const permission = MESSAGE_PERMISSIONS.useThreads;
  registerThreadRoutes(router);
  registerBroadcastRoutes(router);

  registerRoute(
    router,
    {
      method: 'get',
      path: '/messages',
      permission,
      schemas: { query: messageQuerySchema, response: messagePageSchema },
    },
    (context, { query }) => listMessages(context, query)
  );

  registerRoute(
    router,
    {
      method: 'post',
      path: '/messages',
      permission,
      schemas: { body: messageCreateSchema, response: messageSchema },
    },
    async (context, { body, response }) =>
      applyCreateStatus(response, await createMessage(context, body))
  );

  registerRoute(
    router,
    {
      method: 'get',
      path: '/messages/:id',
      permission,
      schemas: { params: idParamsSchema, response: messageSchema },
    },
    (context, { params }) => getMessage(context, params.id)
  );

  registerRoute(
    router,
    { method: 'delete', path: '/messages/:id', permission, schemas: { params: idParamsSchema } },
    (context, { params }) => withdrawMessage(context, params.id)
  );
}
