import { idParamsSchema } from '@kvist/contract/common';
import {
  planReflectionCreateSchema,
  planReflectionPageSchema,
  planReflectionQuerySchema,
  planReflectionSchema,
  planReflectionUpdateSchema,
} from '@kvist/contract/planReflections';

import { deletePlanItem } from './planItems';
import {
  createPlanReflection,
  getPlanReflection,
  listPlanReflections,
  updatePlanReflection,
} from './reflections';
import { PLAN_PERMISSIONS, planReflectionAccess } from '../../access/plans';
import { applyCreateStatus, registerRoute, type ApiRouter } from '../../http/router';

export function registerPlanReflectionRoutes(router: ApiRouter): void {
  registerRoute(
    router,
    {
      method: 'get',
      path: '/plan-reflections',
      permission: PLAN_PERMISSIONS.useReflections,
      schemas: { query: planReflectionQuerySchema, response: planReflectionPageSchema },
    },
    (context, { query }) => listPlanReflections(context, query)
  );

  registerRoute(
    router,
    {
      method: 'post',
      path: '/plan-reflections',
      permission: PLAN_PERMISSIONS.useReflections,
      schemas: { body: planReflectionCreateSchema, response: planReflectionSchema },
    },
    async (context, { body, response }) =>
      applyCreateStatus(response, await createPlanReflection(context, body))
  );

  registerRoute(
    router,
    {
      method: 'get',
      path: '/plan-reflections/:id',
      permission: PLAN_PERMISSIONS.useReflections,
      schemas: { params: idParamsSchema, response: planReflectionSchema },
    },
    (context, { params }) => getPlanReflection(context, params.id)
  );

  registerRoute(
    router,
    {
      method: 'patch',
      path: '/plan-reflections/:id',
      permission: PLAN_PERMISSIONS.useReflections,
      schemas: {
        params: idParamsSchema,
        body: planReflectionUpdateSchema,
        response: planReflectionSchema,
      },
    },
    (context, { params, body }) => updatePlanReflection(context, params.id, body)
  );

  registerRoute(
    router,
    {
      method: 'delete',
      path: '/plan-reflections/:id',
      permission: PLAN_PERMISSIONS.useReflections,
      schemas: { params: idParamsSchema },
    },
    (context, { params }) => deletePlanItem(context, planReflectionAccess, params.id)
  );
}
