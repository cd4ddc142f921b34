import {
  assessmentBatchCreateSchema,
  assessmentCreateSchema,
  assessmentPageSchema,
  assessmentQuerySchema,
  assessmentSchema,
  assessmentUpdateSchema,
  classOverviewPageSchema,
  classOverviewQuerySchema,
  progressQuerySchema,
  progressSchema,
} from '@kvist/contract/assessments';
import { idParamsSchema } from '@kvist/contract/common';

import { getProgress, listClassOverview } from './progress';
import { getAssessment, listAssessments, recordAssessmentReads } from './queries';
import {
  createAssessment,
  createAssessmentBatch,
  deleteAssessment,
  updateAssessment,
} from './service';
import { ASSESSMENT_PERMISSIONS } from '../../access/assessments';
import { toSinglePage } from '../../db/pagination';
import { applyCreateStatus, registerRoute, type ApiRouter } from '../../http/router';
import { registerMatrixRoutes } from '../matrices/routes';

export function registerAssessmentRoutes(router: ApiRouter): void {
  registerMatrixRoutes(router);

  registerRoute(
    router,
    {
      method: 'get',
      path: '/assessments',
      permission: ASSESSMENT_PERMISSIONS.read,
      schemas: { query: assessmentQuerySchema, response: assessmentPageSchema },
    },
    async (context, { query }) => {
      const page = await listAssessments(context, query);
      await recordAssessmentReads(context, page.items);
      return page;
    }
  );

  registerRoute(
    router,
    {
      method: 'post',
      path: '/assessments',
      permission: ASSESSMENT_PERMISSIONS.create,
      schemas: { body: assessmentCreateSchema, response: assessmentSchema },
    },
    async (context, { body, response }) =>
      applyCreateStatus(response, await createAssessment(context, body))
  );

  registerRoute(
    router,
    {
      method: 'post',
      path: '/assessments/batch',
      permission: ASSESSMENT_PERMISSIONS.create,
      schemas: { body: assessmentBatchCreateSchema, response: assessmentPageSchema },
    },
    async (context, { body, response }) =>
      toSinglePage(applyCreateStatus(response, await createAssessmentBatch(context, body)))
  );

  registerRoute(
    router,
    {
      method: 'get',
      path: '/assessments/:id',
      permission: ASSESSMENT_PERMISSIONS.read,
      schemas: { params: idParamsSchema, response: assessmentSchema },
    },
    async (context, { params }) => {
      const assessment = await getAssessment(context, params.id);
      await recordAssessmentReads(context, [assessment]);
      return assessment;
    }
  );

  registerRoute(
    router,
    {
      method: 'patch',
      path: '/assessments/:id',
      permission: ASSESSMENT_PERMISSIONS.write,
      schemas: { params: idParamsSchema, body: assessmentUpdateSchema, response: assessmentSchema },
    },
    (context, { params, body }) => updateAssessment(context, params.id, body)
  );

  registerRoute(
    router,
    {
      method: 'delete',
      path: '/assessments/:id',
      permission: ASSESSMENT_PERMISSIONS.write,
      schemas: { params: idParamsSchema },
    },
    (context, { params }) => deleteAssessment(context, params.id)
  );

  registerRoute(
    router,
    {
      method: 'get',
      path: '/progress',
      permission: ASSESSMENT_PERMISSIONS.read,
      schemas: { query: progressQuerySchema, response: progressSchema },
    },
    (context, { query }) => getProgress(context, query.studentId)
  );

  registerRoute(
    router,
    {
      method: 'get',
      path: '/matrices/:id/class-overview',
      permission: ASSESSMENT_PERMISSIONS.write,
      schemas: {
        params: idParamsSchema,
        query: classOverviewQuerySchema,
        response: classOverviewPageSchema,
      },
    },
    async (context, { params, query }) =>
      toSinglePage(await listClassOverview(context, params.id, query.groupId))
  );
}
