import { idParamsSchema } from '@kvist/contract/common';
import {
  goalBatchCreateSchema,
  goalCreateSchema,
  goalPageSchema,
  goalSchema,
} from '@kvist/contract/goals';

import { archiveGoal, createGoalBatch, listGoals } from './service';
import { GOAL_PERMISSIONS } from '../../access/goals';
import { toSinglePage } from '../../db/pagination';
import { applyCreateStatus, registerRoute, type ApiRouter } from '../../http/router';

export function registerGoalRoutes(router: ApiRouter): void {
  registerRoute(
    router,
    {
      method: 'get',
      path: '/goals',
      permission: GOAL_PERMISSIONS.read,
      schemas: { response: goalPageSchema },
    },
    async context => toSinglePage(await listGoals(context))
  );

  registerRoute(
    router,
    {
      method: 'post',
      path: '/goals',
      permission: GOAL_PERMISSIONS.write,
      schemas: { body: goalCreateSchema, response: goalSchema },
    },
    async (context, { body: { id, area, label }, response }) => {
      const result = await createGoalBatch(context, { id, area, goals: [{ id, label }] });
      return applyCreateStatus(response, result)[0];
    }
  );

  registerRoute(
    router,
    {
      method: 'post',
      path: '/goals/batch',
      permission: GOAL_PERMISSIONS.write,
      schemas: { body: goalBatchCreateSchema, response: goalPageSchema },
    },
    async (context, { body, response }) =>
      toSinglePage(applyCreateStatus(response, await createGoalBatch(context, body)))
  );

  registerRoute(
    router,
    {
      method: 'delete',
      path: '/goals/:id',
      permission: GOAL_PERMISSIONS.write,
      schemas: { params: idParamsSchema },
    },
    (context, { params }) => archiveGoal(context, params.id)
  );
}
