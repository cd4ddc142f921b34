import { feedbackInputSchema } from '@kvist/contract/assessments';
import { idParamsSchema } from '@kvist/contract/common';
import {
  assignmentStudentParamsSchema,
  returnInputSchema,
  submissionCreateSchema,
  submissionDetailSchema,
  submissionPageSchema,
  submissionQuerySchema,
  submissionSchema,
  submissionUpdateSchema,
  submitInputSchema,
} from '@kvist/contract/submissions';

import { getOwnSubmission, getSubmissionDetail, listSubmissions } from './queries';
import { approveSubmission, markFeedbackRead, returnSubmission } from './review';
import { recordPaperSubmission, submitSubmission } from './submit';
import { createSubmission, updateOwnSubmission, updateSubmission } from './workingCopy';
import { SUBMISSION_PERMISSIONS } from '../../access/submissions';
import { applyCreateStatus, registerRoute, type ApiRouter } from '../../http/router';

export function registerSubmissionRoutes(router: ApiRouter): void {
  registerRoute(
    router,
    {
      method: 'get',
      path: '/submissions',
      permission: SUBMISSION_PERMISSIONS.read,
      schemas: { query: submissionQuerySchema, response: submissionPageSchema },
    },
    (context, { query }) => listSubmissions(context, query)
  );

  registerRoute(
    router,
    {
      method: 'post',
      path: '/submissions',
      permission: SUBMISSION_PERMISSIONS.write,
      schemas: { body: submissionCreateSchema, response: submissionSchema },
    },
    async (context, { body, response }) =>
      applyCreateStatus(response, await createSubmission(context, body))
  );

  registerRoute(
    router,
    {
      method: 'get',
      path: '/submissions/:id',
      permission: SUBMISSION_PERMISSIONS.read,
      schemas: { params: idParamsSchema, response: submissionDetailSchema },
    },
    (context, { params }) => getSubmissionDetail(context, params.id)
  );

  registerRoute(
    router,
    {
      method: 'patch',
      path: '/submissions/:id',
      permission: SUBMISSION_PERMISSIONS.write,
      schemas: { params: idParamsSchema, body: submissionUpdateSchema, response: submissionSchema },
    },
    (context, { params, body }) => updateSubmission(context, params.id, body)
  );

  registerRoute(
    router,
    {
      method: 'get',
      path: '/assignments/:id/working-copy',
      permission: SUBMISSION_PERMISSIONS.write,
      schemas: { params: idParamsSchema, response: submissionSchema },
    },
    (context, { params }) => getOwnSubmission(context, params.id)
  );

  registerRoute(
    router,
    {
      method: 'patch',
      path: '/assignments/:id/working-copy',
      permission: SUBMISSION_PERMISSIONS.write,
      schemas: { params: idParamsSchema, body: submissionUpdateSchema, response: submissionSchema },
    },
    (context, { params, body }) => updateOwnSubmission(context, params.id, body)
  );

  registerRoute(
    router,
    {
      method: 'post',
      path: '/submissions/:id/submit',
      permission: SUBMISSION_PERMISSIONS.write,
      schemas: { params: idParamsSchema, body: submitInputSchema, response: submissionSchema },
    },
    (context, { params, body }) => submitSubmission(context, params.id, body.requestId)
  );

  registerRoute(
    router,
    {
      method: 'post',
      path: '/submissions/:id/return',
      permission: SUBMISSION_PERMISSIONS.review,
      schemas: { params: idParamsSchema, body: returnInputSchema, response: submissionSchema },
    },
    (context, { params, body }) => returnSubmission(context, params.id, body)
  );

  registerRoute(
    router,
    {
      method: 'post',
      path: '/submissions/:id/approve',
      permission: SUBMISSION_PERMISSIONS.review,
      schemas: { params: idParamsSchema, body: feedbackInputSchema, response: submissionSchema },
    },
    (context, { params, body }) => approveSubmission(context, params.id, body)
  );

  registerRoute(
    router,
    {
      method: 'post',
      path: '/submissions/:id/read',
      permission: SUBMISSION_PERMISSIONS.markRead,
      schemas: { params: idParamsSchema },
    },
    (context, { params }) => markFeedbackRead(context, params.id)
  );

  registerRoute(
    router,
    {
      method: 'post',
      path: '/assignments/:id/students/:studentId/paper-submission',
      permission: SUBMISSION_PERMISSIONS.review,
      schemas: { params: assignmentStudentParamsSchema, response: submissionSchema },
    },
    (context, { params: { id, studentId } }) =>
      recordPaperSubmission(context, { assignmentId: id, studentId })
  );
}
