import { idParamsSchema } from '@kvist/contract/common';
import { readReceiptPageSchema } from '@kvist/contract/readReceipts';
import {
  weeklyLetterCreateSchema,
  weeklyLetterPageSchema,
  weeklyLetterQuerySchema,
  weeklyLetterSchema,
  weeklyLetterTemplatePageSchema,
  weeklyLetterTemplateQuerySchema,
  weeklyLetterUpdateSchema,
} from '@kvist/contract/weeklyLetters';

import {
  getWeeklyLetter,
  getWeeklyLetterForExport,
  getWeeklyLetterPublication,
  listWeeklyLetters,
} from './queries';
import { createWeeklyLetter, updateWeeklyLetter } from './service';
import { listWeeklyLetterTemplates } from './templates';
import { WEEKLY_LETTER_PERMISSIONS, weeklyLetterAccess } from '../../access/weeklyLetters';
import { toSinglePage } from '../../db/pagination';
import { applyCreateStatus, registerRoute, type ApiRouter } from '../../http/router';
import { restoreRecord, softDeleteRecord } from '../records/deletion';
import { listReadReceipts, markRecordRead } from '../records/readReceipts';

export function registerWeeklyLetterRoutes(router: ApiRouter): void {
  registerRoute(
    router,
    {
      method: 'get',
      path: '/weekly-letters',
      permission: WEEKLY_LETTER_PERMISSIONS.read,
      schemas: { query: weeklyLetterQuerySchema, response: weeklyLetterPageSchema },
    },
    (context, { query }) => listWeeklyLetters(context, query)
  );

  registerRoute(
    router,
    {
      method: 'post',
      path: '/weekly-letters',
      permission: WEEKLY_LETTER_PERMISSIONS.write,
      schemas: { body: weeklyLetterCreateSchema, response: weeklyLetterSchema },
    },
    async (context, { body, response }) =>
      applyCreateStatus(response, await createWeeklyLetter(context, body))
  );

  registerRoute(
    router,
    {
      method: 'get',
      path: '/weekly-letter-templates',
      permission: WEEKLY_LETTER_PERMISSIONS.write,
      schemas: { query: weeklyLetterTemplateQuerySchema, response: weeklyLetterTemplatePageSchema },
    },
    async (context, { query }) => toSinglePage(await listWeeklyLetterTemplates(context, query))
  );

  registerRoute(
    router,
    {
      method: 'get',
      path: '/weekly-letters/:id',
      permission: WEEKLY_LETTER_PERMISSIONS.read,
      schemas: { params: idParamsSchema, response: weeklyLetterSchema },
    },
    (context, { params }) => getWeeklyLetter(context, params.id)
  );

  registerRoute(
    router,
    {
      method: 'get',
      path: '/weekly-letters/:id/export',
      permission: WEEKLY_LETTER_PERMISSIONS.read,
      schemas: { params: idParamsSchema, response: weeklyLetterSchema },
    },
    (context, { params }) => getWeeklyLetterForExport(context, params.id)
  );

  registerRoute(
    router,
    {
      method: 'patch',
      path: '/weekly-letters/:id',
      permission: WEEKLY_LETTER_PERMISSIONS.write,
      schemas: {
        params: idParamsSchema,
        body: weeklyLetterUpdateSchema,
        response: weeklyLetterSchema,
      },
    },
    (context, { params, body }) => updateWeeklyLetter(context, params.id, body)
  );

  registerRoute(
    router,
    {
      method: 'delete',
      path: '/weekly-letters/:id',
      permission: WEEKLY_LETTER_PERMISSIONS.write,
      schemas: { params: idParamsSchema },
    },
    (context, { params }) => softDeleteRecord(context, weeklyLetterAccess, params.id)
  );

  registerRoute(
    router,
    {
      method: 'post',
      path: '/weekly-letters/:id/restore',
      permission: WEEKLY_LETTER_PERMISSIONS.write,
      schemas: { params: idParamsSchema, response: weeklyLetterSchema },
    },
    async (context, { params }) => {
      await restoreRecord(context, weeklyLetterAccess, params.id);
      return getWeeklyLetter(context, params.id);
    }
  );

  registerRoute(
    router,
    {
      method: 'post',
      path: '/weekly-letters/:id/read',
      permission: WEEKLY_LETTER_PERMISSIONS.markRead,
      schemas: { params: idParamsSchema },
    },
    async (context, { params }) =>
      markRecordRead(context, await getWeeklyLetterPublication(context, params.id))
  );

  registerRoute(
    router,
    {
      method: 'get',
      path: '/weekly-letters/:id/read-receipts',
      permission: WEEKLY_LETTER_PERMISSIONS.listReadReceipts,
      schemas: { params: idParamsSchema, response: readReceiptPageSchema },
    },
    async (context, { params }) => {
      const publication = await getWeeklyLetterPublication(context, params.id);
      return toSinglePage(await listReadReceipts(context, publication));
    }
  );
}
