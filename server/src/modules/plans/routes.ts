import { idParamsSchema, pageQuerySchema } from '@kvist/contract/common';
import {
  planDocumentationPageSchema,
  planOverviewSchema,
  termReportQuerySchema,
  termReportSchema,
} from '@kvist/contract/planReports';
import {
  planCreateSchema,
  planPageSchema,
  planQuerySchema,
  planSchema,
  planUpdateSchema,
} from '@kvist/contract/plans';

import { registerPlanActivityRoutes } from './activityRoutes';
import { getPlanOverview, listPlanDocumentation } from './documentation';
import { exportPlan, getPlan, listPlans } from './queries';
import { registerPlanReflectionRoutes } from './reflectionRoutes';
import { createPlan, updatePlan } from './service';
import { getTermReport } from './termReport';
import { PLAN_PERMISSIONS, planAccess } from '../../access/plans';
import { applyCreateStatus, registerRoute, type ApiRouter } from '../../http/router';
import { restoreRecord, softDeleteRecord } from '../records/deletion';

export function registerPlanRoutes(router: ApiRouter): void {
  registerPlanActivityRoutes(router);
  registerPlanReflectionRoutes(router);

  registerRoute(
    router,
    {
      method: 'get',
      path: '/plans',
      permission: PLAN_PERMISSIONS.read,
      schemas: { query: planQuerySchema, response: planPageSchema },
    },
    (context, { query }) => listPlans(context, query)
  );

  registerRoute(
    router,
    {
      method: 'post',
      path: '/plans',
      permission: PLAN_PERMISSIONS.write,
      schemas: { body: planCreateSchema, response: planSchema },
    },
    async (context, { body, response }) =>
      applyCreateStatus(response, await createPlan(context, body))
  );

  registerRoute(
    router,
    {
      method: 'get',
      path: '/plans/:id',
      permission: PLAN_PERMISSIONS.read,
      schemas: { params: idParamsSchema, response: planSchema },
    },
    (context, { params }) => getPlan(context, params.id)
  );

  registerRoute(
    router,
    {
      method: 'patch',
      path: '/plans/:id',
      permission: PLAN_PERMISSIONS.write,
      schemas: { params: idParamsSchema, body: planUpdateSchema, response: planSchema },
    },
    (context, { params, body }) => updatePlan(context, params.id, body)
  );

  registerRoute(
    router,
    {
      method: 'delete',
      path: '/plans/:id',
      permission: PLAN_PERMISSIONS.write,
      schemas: { params: idParamsSchema },
    },
    (context, { params }) => softDeleteRecord(context, planAccess, params.id)
  );

  registerRoute(
    router,
    {
      method: 'post',
      path: '/plans/:id/restore',
      permission: PLAN_PERMISSIONS.write,
      schemas: { params: idParamsSchema, response: planSchema },
    },
    async (context, { params }) => {
      await restoreRecord(context, planAccess, params.id);
      return getPlan(context, params.id);
    }
  );

  registerRoute(
    router,
    {
      method: 'get',
      path: '/plans/:id/export',
      permission: PLAN_PERMISSIONS.read,
      schemas: { params: idParamsSchema, response: planSchema },
    },
    (context, { params }) => exportPlan(context, params.id)
  );

  registerRoute(
    router,
    {
      method: 'get',
      path: '/plans/:id/overview',
      permission: PLAN_PERMISSIONS.read,
      schemas: { params: idParamsSchema, response: planOverviewSchema },
    },
    (context, { params }) => getPlanOverview(context, params.id)
  );

  registerRoute(
    router,
    {
      method: 'get',
      path: '/plans/:id/documentation',
      permission: PLAN_PERMISSIONS.read,
      schemas: {
        params: idParamsSchema,
        query: pageQuerySchema,
        response: planDocumentationPageSchema,
      },
    },
    (context, { params, query }) => listPlanDocumentation(context, params.id, query)
  );

  registerRoute(
    router,
    {
      method: 'get',
      path: '/term-report',
      permission: PLAN_PERMISSIONS.readTermReport,
      schemas: { query: termReportQuerySchema, response: termReportSchema },
    },
    (context, { query }) => getTermReport(context, query)
  );
}
