import { idParamsSchema } from '@kvist/contract/common';
import {
  developmentTalkBatchSchema,
  developmentTalkCreateSchema,
  developmentTalkExportSchema,
  developmentTalkPageSchema,
  developmentTalkQuerySchema,
  developmentTalkSchema,
  developmentTalkUpdateSchema,
  talkAnswerInputSchema,
  talkAnswerParamsSchema,
  talkAnswerSchema,
} from '@kvist/contract/developmentTalks';
import { logEntryPageSchema } from '@kvist/contract/learningLog';

import { saveTalkAnswer } from './answers';
import { exportDevelopmentTalk, readDevelopmentTalk, readTalkLogEntries } from './auditedReads';
import { createTalkCalendar } from './calendar';
import { createDevelopmentTalk, createDevelopmentTalkBatch } from './creation';
import { listDevelopmentTalks } from './queries';
import { registerTimeSlotRoutes } from './timeSlotRoutes';
import { deleteDevelopmentTalk, updateDevelopmentTalk } from './updates';
import { DEVELOPMENT_TALK_PERMISSIONS } from '../../access/developmentTalks';
import { toSinglePage } from '../../db/pagination';
import { applyCreateStatus, registerRoute, type ApiRouter } from '../../http/router';

export function registerDevelopmentTalkRoutes(router: ApiRouter): void {
  registerRoute(
    router,
    {
      method: 'get',
      path: '/development-talks',
      permission: DEVELOPMENT_TALK_PERMISSIONS.read,
      schemas: { query: developmentTalkQuerySchema, response: developmentTalkPageSchema },
    },
    (context, { query }) => listDevelopmentTalks(context, query)
  );

  registerRoute(
    router,
    {
      method: 'post',
      path: '/development-talks',
      permission: DEVELOPMENT_TALK_PERMISSIONS.write,
      schemas: { body: developmentTalkCreateSchema, response: developmentTalkSchema },
    },
    async (context, { body, response }) =>
      applyCreateStatus(response, await createDevelopmentTalk(context, body))
  );

  registerRoute(
    router,
    {
      method: 'post',
      path: '/development-talks/batch',
      permission: DEVELOPMENT_TALK_PERMISSIONS.write,
      schemas: { body: developmentTalkBatchSchema, response: developmentTalkPageSchema },
    },
    async (context, { body, response }) =>
      toSinglePage(applyCreateStatus(response, await createDevelopmentTalkBatch(context, body)))
  );

  registerRoute(
    router,
    {
      method: 'get',
      path: '/development-talks/:id',
      permission: DEVELOPMENT_TALK_PERMISSIONS.read,
      schemas: { params: idParamsSchema, response: developmentTalkSchema },
    },
    (context, { params }) => readDevelopmentTalk(context, params.id)
  );

  registerRoute(
    router,
    {
      method: 'get',
      path: '/development-talks/:id/export',
      permission: DEVELOPMENT_TALK_PERMISSIONS.read,
      schemas: { params: idParamsSchema, response: developmentTalkExportSchema },
    },
    (context, { params }) => exportDevelopmentTalk(context, params.id)
  );

  registerRoute(
    router,
    {
      method: 'patch',
      path: '/development-talks/:id',
      permission: DEVELOPMENT_TALK_PERMISSIONS.write,
      schemas: {
        params: idParamsSchema,
        body: developmentTalkUpdateSchema,
        response: developmentTalkSchema,
      },
    },
    (context, { params, body }) => updateDevelopmentTalk(context, params.id, body)
  );

  registerRoute(
    router,
    {
      method: 'delete',
      path: '/development-talks/:id',
      permission: DEVELOPMENT_TALK_PERMISSIONS.write,
      schemas: { params: idParamsSchema },
    },
    (context, { params }) => deleteDevelopmentTalk(context, params.id)
  );

  registerRoute(
    router,
    {
      method: 'put',
      path: '/development-talks/:id/answers/:questionId',
      permission: DEVELOPMENT_TALK_PERMISSIONS.answer,
      schemas: {
        params: talkAnswerParamsSchema,
        body: talkAnswerInputSchema,
        response: talkAnswerSchema,
      },
    },
    (context, { params, body }) =>
      saveTalkAnswer(context, { talkId: params.id, questionId: params.questionId, text: body.text })
  );

  registerRoute(
    router,
    {
      method: 'get',
      path: '/development-talks/:id/log-entries',
      permission: DEVELOPMENT_TALK_PERMISSIONS.read,
      schemas: { params: idParamsSchema, response: logEntryPageSchema },
    },
    async (context, { params }) => toSinglePage(await readTalkLogEntries(context, params.id))
  );

  registerRoute(
    router,
    {
      method: 'get',
      path: '/development-talks/:id/calendar',
      permission: DEVELOPMENT_TALK_PERMISSIONS.read,
      schemas: { params: idParamsSchema },
    },
    async (context, { params, response }) => {
      const calendar = await createTalkCalendar(context, params.id);
      response.type('text/calendar').send(calendar);
    }
  );

  registerTimeSlotRoutes(router);
}
