import { idParamsSchema } from '@kvist/contract/common';
import {
  groupMediaQuerySchema,
  mediaPageSchema,
  unassignedMediaCreateSchema,
} from '@kvist/contract/media';

import { createBatchOfUnusedMedia, deleteUnassignedMedia, listUnassignedMedia } from './service';
import { PERMISSIONS } from '../../access/permissions';
import { applyCreateStatus, registerRoute, type ApiRouter } from '../../http/router';

export function registerUnassignedMediaRoutes(router: ApiRouter): void {
  const permission = PERMISSIONS.useUnassignedMedia;

  registerRoute(
    router,
    {
      method: 'get',
      path: '/unassigned-media',
      permission,
      schemas: { query: groupMediaQuerySchema, response: mediaPageSchema },
    },
    (context, { query }) => listUnassignedMedia(context, query.groupId, query)
  );

  registerRoute(
    router,
    {
      method: 'post',
      path: '/unassigned-media',
      permission,
      schemas: { body: unassignedMediaCreateSchema, response: idParamsSchema },
    },
    async (context, { body, response }) =>
      applyCreateStatus(response, await createBatchOfUnusedMedia(context, body))
  );

  registerRoute(
    router,
    {
      method: 'delete',
      path: '/unassigned-media/:id',
      permission,
      schemas: { params: idParamsSchema },
    },
    (context, { params }) => deleteUnassignedMedia(context, params.id)
  );
}
