import { idParamsSchema } from '@kvist/contract/common';
import {
  planActivityCreateSchema,
  planActivityPageSchema,
  planActivityQuerySchema,
  planActivitySchema,
  planActivityUpdateSchema,
} from '@kvist/contract/planActivities';

import { createPlanActivity, updatePlanActivity } from './activities';
import { getPlanActivity, listPlanActivities } from './activityQueries';
import { deletePlanItem } from './planItems';
import { PLAN_PERMISSIONS, planActivityAccess } from '../../access/plans';
import { applyCreateStatus, registerRoute, type ApiRouter } from '../../http/router';

export function registerPlanActivityRoutes(router: ApiRouter): void {
  registerRoute(
    router,
    {
      method: 'get',
      path: '/plan-activities',
      permission: PLAN_PERMISSIONS.useActivities,
      schemas: { query: planActivityQuerySchema, response: planActivityPageSchema },
    },
    (context, { query }) => listPlanActivities(context, query)
  );

  registerRoute(
    router,
    {
      method: 'post',
      path: '/plan-activities',
      permission: PLAN_PERMISSIONS.useActivities,
      schemas: { body: planActivityCreateSchema, response: planActivitySchema },
    },
    async (context, { body, response }) =>
      applyCreateStatus(response, await createPlanActivity(context, body))
  );

  registerRoute(
    router,
    {
      method: 'get',
      path: '/plan-activities/:id',
      permission: PLAN_PERMISSIONS.useActivities,
      schemas: { params: idParamsSchema, response: planActivitySchema },
    },
    (context, { params }) => getPlanActivity(context, params.id)
  );

  registerRoute(
    router,
    {
      method: 'patch',
      path: '/plan-activities/:id',
      permission: PLAN_PERMISSIONS.useActivities,
      schemas: {
        params: idParamsSchema,
        body: planActivityUpdateSchema,
        response: planActivitySchema,
      },
    },
    (context, { params, body }) => updatePlanActivity(context, params.id, body)
  );

  registerRoute(
    router,
    {
      method: 'delete',
      path: '/plan-activities/:id',
      permission: PLAN_PERMISSIONS.useActivities,
      schemas: { params: idParamsSchema },
    },
    (context, { params }) => deletePlanItem(context, planActivityAccess, params.id)
  );
}
