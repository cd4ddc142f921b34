import { idParamsSchema } from '@kvist/contract/common';
import {
  contactPageSchema,
  contactQuerySchema,
  threadCreateSchema,
  threadPageSchema,
  threadQuerySchema,
  threadReadSchema,
  threadSchema,
} from '@kvist/contract/messages';

import { getThread, listThreads } from './threadQueries';
import {
  confirmBroadcast,
  createThread,
  markThreadRead,
  updateThreadState,
  type ThreadStateUpdate,
} from './threadService';
import { MESSAGE_PERMISSIONS } from '../../access/messages';
import { listContacts } from '../../access/threadParticipants';
import { toSinglePage } from '../../db/pagination';
import { applyCreateStatus, registerRoute, type ApiRouter } from '../../http/router';

const STATE_UPDATES: Record<string, ThreadStateUpdate> = {
  unread: { unreadCount: 1, isArchived: false },
  archive: { unreadCount: 0, isArchived: true },
  unarchive: { isArchived: false },
};

export function registerThreadRoutes(router: ApiRouter): void {
  const permission = MESSAGE_PERMISSIONS.useThreads;

  registerRoute(
    router,
    {
      method: 'get',
      path: '/message-contacts',
      permission,
      schemas: { query: contactQuerySchema, response: contactPageSchema },
    },
    async (context, { query }) => toSinglePage(await listContacts(context, query.childId))
  );

  registerRoute(
    router,
    {
      method: 'get',
      path: '/threads',
      permission,
      schemas: { query: threadQuerySchema, response: threadPageSchema },
    },
    (context, { query }) => listThreads(context, query)
  );

  registerRoute(
    router,
    {
      method: 'post',
      path: '/threads',
      permission,
      schemas: { body: threadCreateSchema, response: threadSchema },
    },
    async (context, { body, response }) =>
      applyCreateStatus(response, await createThread(context, body))
  );

  registerRoute(
    router,
    {
      method: 'get',
      path: '/threads/:id',
      permission,
      schemas: { params: idParamsSchema, response: threadSchema },
    },
    (context, { params }) => getThread(context, params.id)
  );

  registerRoute(
    router,
    {
      method: 'post',
      path: '/threads/:id/read',
      permission,
      schemas: { params: idParamsSchema, body: threadReadSchema },
    },
    (context, { params, body }) => markThreadRead(context, params.id, body.messageId)
  );

  registerRoute(
    router,
    {
      method: 'post',
      path: '/threads/:id/confirm',
      permission: MESSAGE_PERMISSIONS.confirmBroadcast,
      schemas: { params: idParamsSchema },
    },
    (context, { params }) => confirmBroadcast(context, params.id)
  );

  for (const [action, update] of Object.entries(STATE_UPDATES)) {
    registerRoute(
      router,
      {
        method: 'post',
        path: `/threads/:id/${action}`,
        permission,
        schemas: { params: idParamsSchema },
      },
      (context, { params }) => updateThreadState(context, params.id, update)
    );
  }
}
