import {
  attendanceChildPageSchema,
  attendanceNoticeCreateSchema,
  attendanceNoticePageSchema,
  attendanceNoticeQuerySchema,
  attendanceNoticeSchema,
  attendanceNoticeUpdateSchema,
} from '@kvist/contract/attendance';
import { idParamsSchema, personPageQuerySchema } from '@kvist/contract/common';

import { getAttendanceNotice, listAttendanceChildren, listAttendanceNotices } from './queries';
import { cancelAttendanceNotice, createAttendanceNotice, updateAttendanceNotice } from './service';
import { ATTENDANCE_PERMISSIONS } from '../../access/attendance';
import { applyCreateStatus, registerRoute, type ApiRouter } from '../../http/router';

export function registerAttendanceRoutes(router: ApiRouter): void {
  const permission = ATTENDANCE_PERMISSIONS.useNotices;

  registerRoute(
    router,
    {
      method: 'get',
      path: '/attendance-children',
      permission: ATTENDANCE_PERMISSIONS.listChildren,
      schemas: { query: personPageQuerySchema, response: attendanceChildPageSchema },
    },
    (context, { query }) => listAttendanceChildren(context, query)
  );

  registerRoute(
    router,
    {
      method: 'get',
      path: '/attendance-notices',
      permission,
      schemas: { query: attendanceNoticeQuerySchema, response: attendanceNoticePageSchema },
    },
    (context, { query }) => listAttendanceNotices(context, query)
  );

  registerRoute(
    router,
    {
      method: 'post',
      path: '/attendance-notices',
      permission,
      schemas: { body: attendanceNoticeCreateSchema, response: attendanceNoticeSchema },
    },
    async (context, { body, response }) =>
      applyCreateStatus(response, await createAttendanceNotice(context, body))
  );

  registerRoute(
    router,
    {
      method: 'get',
      path: '/attendance-notices/:id',
      permission,
      schemas: { params: idParamsSchema, response: attendanceNoticeSchema },
    },
    (context, { params }) => getAttendanceNotice(context, params.id)
  );

  registerRoute(
    router,
    {
      method: 'patch',
      path: '/attendance-notices/:id',
      permission,
      schemas: {
        params: idParamsSchema,
        body: attendanceNoticeUpdateSchema,
        response: attendanceNoticeSchema,
      },
    },
    (context, { params, body }) => updateAttendanceNotice(context, params.id, body)
  );

  registerRoute(
    router,
    {
      method: 'delete',
      path: '/attendance-notices/:id',
      permission,
      schemas: { params: idParamsSchema },
    },
    (context, { params }) => cancelAttendanceNotice(context, params.id)
  );
}
