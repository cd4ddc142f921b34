import { idParamsSchema } from '@kvist/contract/common';
import {
  homeworkCreateSchema,
  homeworkPageSchema,
  homeworkQuerySchema,
  homeworkSchema,
  homeworkUpdateSchema,
} from '@kvist/contract/homework';

import { getHomework, listHomework } from './queries';
import { createHomework, updateHomework } from './service';
import { HOMEWORK_PERMISSIONS, homeworkAccess } from '../../access/homework';
import { applyCreateStatus, registerRoute, type ApiRouter } from '../../http/router';
import { restoreRecord, softDeleteRecord } from '../records/deletion';

export function registerHomeworkRoutes(router: ApiRouter): void {
  registerRoute(
    router,
    {
      method: 'get',
      path: '/homework',
      permission: HOMEWORK_PERMISSIONS.read,
      schemas: { query: homeworkQuerySchema, response: homeworkPageSchema },
    },
    (context, { query }) => listHomework(context, query)
  );

  registerRoute(
    router,
    {
      method: 'post',
      path: '/homework',
      permission: HOMEWORK_PERMISSIONS.write,
      schemas: { body: homeworkCreateSchema, response: homeworkSchema },
    },
    async (context, { body, response }) =>
      applyCreateStatus(response, await createHomework(context, body))
  );

  registerRoute(
    router,
    {
      method: 'get',
      path: '/homework/:id',
      permission: HOMEWORK_PERMISSIONS.read,
      schemas: { params: idParamsSchema, response: homeworkSchema },
    },
    (context, { params }) => getHomework(context, params.id)
  );

  registerRoute(
    router,
    {
      method: 'patch',
      path: '/homework/:id',
      permission: HOMEWORK_PERMISSIONS.write,
      schemas: { params: idParamsSchema, body: homeworkUpdateSchema, response: homeworkSchema },
    },
    (context, { params, body }) => updateHomework(context, params.id, body)
  );

  registerRoute(
    router,
    {
      method: 'delete',
      path: '/homework/:id',
      permission: HOMEWORK_PERMISSIONS.write,
      schemas: { params: idParamsSchema },
    },
    (context, { params }) => softDeleteRecord(context, homeworkAccess, params.id)
  );

  registerRoute(
    router,
    {
      method: 'post',
      path: '/homework/:id/restore',
      permission: HOMEWORK_PERMISSIONS.write,
      schemas: { params: idParamsSchema, response: homeworkSchema },
    },
    async (context, { params }) => {
      await restoreRecord(context, homeworkAccess, params.id);
      return getHomework(context, params.id);
    }
  );
}
