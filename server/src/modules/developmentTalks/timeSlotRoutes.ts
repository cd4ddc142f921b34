import { idParamsSchema, scopedPageQuerySchema } from '@kvist/contract/common';
import { developmentTalkSchema } from '@kvist/contract/developmentTalks';
import { bookingSchema, timeSlotBatchSchema, timeSlotPageSchema } from '@kvist/contract/timeSlots';

import { bookTimeSlot, cancelBooking } from './bookings';
import { listTimeSlots } from './timeSlotQueries';
import { createTimeSlotBatch, deleteTimeSlot } from './timeSlots';
import { DEVELOPMENT_TALK_PERMISSIONS } from '../../access/developmentTalks';
import { toSinglePage } from '../../db/pagination';
import { applyCreateStatus, registerRoute, type ApiRouter } from '../../http/router';

export function registerTimeSlotRoutes(router: ApiRouter): void {
  registerRoute(
    router,
    {
      method: 'get',
      path: '/time-slots',
      permission: DEVELOPMENT_TALK_PERMISSIONS.listTimeSlots,
      schemas: { query: scopedPageQuerySchema, response: timeSlotPageSchema },
    },
    (context, { query }) => listTimeSlots(context, query)
  );

  registerRoute(
    router,
    {
      method: 'post',
      path: '/time-slots/batch',
      permission: DEVELOPMENT_TALK_PERMISSIONS.write,
      schemas: { body: timeSlotBatchSchema, response: timeSlotPageSchema },
    },
    async (context, { body, response }) =>
      toSinglePage(applyCreateStatus(response, await createTimeSlotBatch(context, body)))
  );

  registerRoute(
    router,
    {
      method: 'delete',
      path: '/time-slots/:id',
      permission: DEVELOPMENT_TALK_PERMISSIONS.write,
      schemas: { params: idParamsSchema },
    },
    (context, { params }) => deleteTimeSlot(context, params.id)
  );

  registerRoute(
    router,
    {
      method: 'put',
      path: '/development-talks/:id/booking',
      permission: DEVELOPMENT_TALK_PERMISSIONS.book,
      schemas: { params: idParamsSchema, body: bookingSchema, response: developmentTalkSchema },
    },
    (context, { params, body }) => bookTimeSlot(context, params.id, body.timeSlotId)
  );

  registerRoute(
    router,
    {
      method: 'delete',
      path: '/time-slots/:id/booking',
      permission: DEVELOPMENT_TALK_PERMISSIONS.cancelBooking,
      schemas: { params: idParamsSchema },
    },
    (context, { params }) => cancelBooking(context, params.id)
  );
}
