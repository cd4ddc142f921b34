import { idParamsSchema, pageQuerySchema } from '@kvist/contract/common';
import {
  matrixCreateSchema,
  matrixPageSchema,
  matrixSchema,
  matrixUpdateSchema,
} from '@kvist/contract/matrices';

import { getMatrix, listMatrices } from './queries';
import { createMatrix, updateMatrix } from './service';
import { ASSESSMENT_PERMISSIONS, matrixAccess } from '../../access/assessments';
import { applyCreateStatus, registerRoute, type ApiRouter } from '../../http/router';
import { softDeleteRecord } from '../records/deletion';

export function registerMatrixRoutes(router: ApiRouter): void {
  registerRoute(
    router,
    {
      method: 'get',
      path: '/matrices',
      permission: ASSESSMENT_PERMISSIONS.read,
      schemas: { query: pageQuerySchema, response: matrixPageSchema },
    },
    (context, { query }) => listMatrices(context, query)
  );

  registerRoute(
    router,
    {
      method: 'post',
      path: '/matrices',
      permission: ASSESSMENT_PERMISSIONS.write,
      schemas: { body: matrixCreateSchema, response: matrixSchema },
    },
    async (context, { body, response }) =>
      applyCreateStatus(response, await createMatrix(context, body))
  );

  registerRoute(
    router,
    {
      method: 'get',
      path: '/matrices/:id',
      permission: ASSESSMENT_PERMISSIONS.read,
      schemas: { params: idParamsSchema, response: matrixSchema },
    },
    (context, { params }) => getMatrix(context, params.id)
  );

  registerRoute(
    router,
    {
      method: 'patch',
      path: '/matrices/:id',
      permission: ASSESSMENT_PERMISSIONS.write,
      schemas: { params: idParamsSchema, body: matrixUpdateSchema, response: matrixSchema },
    },
    (context, { params, body }) => updateMatrix(context, params.id, body)
  );

  registerRoute(
    router,
    {
      method: 'delete',
      path: '/matrices/:id',
      permission: ASSESSMENT_PERMISSIONS.write,
      schemas: { params: idParamsSchema },
    },
    (context, { params }) => softDeleteRecord(context, matrixAccess, params.id)
  );
}
