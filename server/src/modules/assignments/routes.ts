import {
  assignmentCreateSchema,
  assignmentPageSchema,
  assignmentSchema,
  assignmentUpdateSchema,
} from '@kvist/contract/assignments';
import { idParamsSchema, scopedPageQuerySchema } from '@kvist/contract/common';
import {
  assignmentOverrideSchema,
  assignmentStudentParamsSchema,
  submissionTablePageSchema,
} from '@kvist/contract/submissions';

import { saveAssignmentOverride } from './overrides';
import { getAssignment, listAssignments } from './queries';
import { remindMissingStudents } from './reminders';
import { createAssignment, deleteAssignment, updateAssignment } from './service';
import { listSubmissionTable } from './students';
import { ASSIGNMENT_PERMISSIONS, assignmentAccess } from '../../access/assignments';
import { toSinglePage } from '../../db/pagination';
import { applyCreateStatus, registerRoute, type ApiRouter } from '../../http/router';
import { restoreRecord } from '../records/deletion';
import { registerSubmissionRoutes } from '../submissions/routes';

export function registerAssignmentRoutes(router: ApiRouter): void {
  registerSubmissionRoutes(router);

  registerRoute(
    router,
    {
      method: 'get',
      path: '/assignments',
      permission: ASSIGNMENT_PERMISSIONS.read,
      schemas: { query: scopedPageQuerySchema, response: assignmentPageSchema },
    },
    (context, { query }) => listAssignments(context, query)
  );

  registerRoute(
    router,
    {
      method: 'post',
      path: '/assignments',
      permission: ASSIGNMENT_PERMISSIONS.write,
      schemas: { body: assignmentCreateSchema, response: assignmentSchema },
    },
    async (context, { body, response }) =>
      applyCreateStatus(response, await createAssignment(context, body))
  );

  registerRoute(
    router,
    {
      method: 'get',
      path: '/assignments/:id',
      permission: ASSIGNMENT_PERMISSIONS.read,
      schemas: { params: idParamsSchema, response: assignmentSchema },
    },
    (context, { params }) => getAssignment(context, params.id)
  );

  registerRoute(
    router,
    {
      method: 'patch',
      path: '/assignments/:id',
      permission: ASSIGNMENT_PERMISSIONS.write,
      schemas: { params: idParamsSchema, body: assignmentUpdateSchema, response: assignmentSchema },
    },
    (context, { params, body }) => updateAssignment(context, params.id, body)
  );

  registerRoute(
    router,
    {
      method: 'delete',
      path: '/assignments/:id',
      permission: ASSIGNMENT_PERMISSIONS.write,
      schemas: { params: idParamsSchema },
    },
    (context, { params }) => deleteAssignment(context, params.id)
  );

  registerRoute(
    router,
    {
      method: 'post',
      path: '/assignments/:id/restore',
      permission: ASSIGNMENT_PERMISSIONS.write,
      schemas: { params: idParamsSchema, response: assignmentSchema },
    },
    async (context, { params }) => {
      await restoreRecord(context, assignmentAccess, params.id);
      return getAssignment(context, params.id);
    }
  );

  registerRoute(
    router,
    {
      method: 'post',
      path: '/assignments/:id/remind',
      permission: ASSIGNMENT_PERMISSIONS.write,
      schemas: { params: idParamsSchema },
    },
    (context, { params }) => remindMissingStudents(context, params.id)
  );

  registerRoute(
    router,
    {
      method: 'get',
      path: '/assignments/:id/students',
      permission: ASSIGNMENT_PERMISSIONS.write,
      schemas: { params: idParamsSchema, response: submissionTablePageSchema },
    },
    async (context, { params }) => toSinglePage(await listSubmissionTable(context, params.id))
  );

  registerRoute(
    router,
    {
      method: 'patch',
      path: '/assignments/:id/students/:studentId',
      permission: ASSIGNMENT_PERMISSIONS.write,
      schemas: { params: assignmentStudentParamsSchema, body: assignmentOverrideSchema },
    },
    (context, { params: { id, studentId }, body }) =>
      saveAssignmentOverride(context, { assignmentId: id, studentId }, body)
  );
}
