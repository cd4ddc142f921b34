import { idParamsSchema } from '@kvist/contract/common';
import { copyScopeQuerySchema } from '@kvist/contract/documentation';
import {
  coverageRecordPageSchema,
  coverageRecordQuerySchema,
  logEntryBatchCreateSchema,
  logEntryCreateSchema,
  logEntryPageSchema,
  logPageSchema,
  logEntryQuerySchema,
  logEntrySchema,
  logEntryUpdateSchema,
  logOverviewQuerySchema,
  logOverviewSchema,
  portfolioQuerySchema,
} from '@kvist/contract/learningLog';

import { exportPortfolio, readLog, readLogEntry, recordLogRead } from './auditedReads';
import { restoreDocumentation } from './copies';
import { getLogOverview, listCoverageRecords } from './overview';
import { getLogEntry } from './queries';
import { createLogEntry, createLogEntryBatch, deleteLogEntry, updateLogEntry } from './service';
import { LEARNING_LOG_PERMISSIONS, logEntryAccess } from '../../access/learningLog';
import { toSinglePage } from '../../db/pagination';
import { applyCreateStatus, registerRoute, type ApiRouter } from '../../http/router';

function registerEntryRoutes(router: ApiRouter): void {
  const permission = LEARNING_LOG_PERMISSIONS.use;

  registerRoute(
    router,
    {
      method: 'get',
      path: '/log-entries',
      permission,
      schemas: { query: logEntryQuerySchema, response: logPageSchema },
    },
    (context, { query }) => readLog(context, query)
  );

  registerRoute(
    router,
    {
      method: 'post',
      path: '/log-entries',
      permission,
      schemas: { body: logEntryCreateSchema, response: logEntrySchema },
    },
    async (context, { body, response }) =>
      applyCreateStatus(response, await createLogEntry(context, body))
  );

  registerRoute(
    router,
    {
      method: 'post',
      path: '/log-entries/batch',
      permission: LEARNING_LOG_PERMISSIONS.writeBatch,
      schemas: { body: logEntryBatchCreateSchema, response: logEntryPageSchema },
    },
    async (context, { body, response }) =>
      toSinglePage(applyCreateStatus(response, await createLogEntryBatch(context, body)))
  );

  registerRoute(
    router,
    {
      method: 'get',
      path: '/log-entries/:id',
      permission,
      schemas: { params: idParamsSchema, response: logEntrySchema },
    },
    (context, { params }) => readLogEntry(context, params.id)
  );

  registerRoute(
    router,
    {
      method: 'patch',
      path: '/log-entries/:id',
      permission,
      schemas: { params: idParamsSchema, body: logEntryUpdateSchema, response: logEntrySchema },
    },
    (context, { params, body }) => updateLogEntry(context, params.id, body)
  );

  registerRoute(
    router,
    {
      method: 'delete',
      path: '/log-entries/:id',
      permission,
      schemas: { params: idParamsSchema, query: copyScopeQuerySchema },
    },
    (context, { params, query }) => deleteLogEntry(context, { ...params, ...query })
  );

  registerRoute(
    router,
    {
      method: 'post',
      path: '/log-entries/:id/restore',
      permission,
      schemas: { params: idParamsSchema, query: copyScopeQuerySchema, response: logEntrySchema },
    },
    async (context, { params, query }) => {
      await restoreDocumentation(context, logEntryAccess, { ...params, ...query });
      return getLogEntry(context, params.id);
    }
  );
}

export function registerLearningLogRoutes(router: ApiRouter): void {
  registerEntryRoutes(router);

  registerRoute(
    router,
    {
      method: 'get',
      path: '/portfolio',
      permission: LEARNING_LOG_PERMISSIONS.exportPortfolio,
      schemas: { query: portfolioQuerySchema, response: logEntryPageSchema },
    },
    (context, { query }) => exportPortfolio(context, query)
  );

  registerRoute(
    router,
    {
      method: 'get',
      path: '/log-overview',
      permission: LEARNING_LOG_PERMISSIONS.readOverview,
      schemas: { query: logOverviewQuerySchema, response: logOverviewSchema },
    },
    (context, { query }) => getLogOverview(context, query)
  );

  registerRoute(
    router,
    {
      method: 'get',
      path: '/log-overview/records',
      permission: LEARNING_LOG_PERMISSIONS.readOverview,
      schemas: { query: coverageRecordQuerySchema, response: coverageRecordPageSchema },
    },
    async (context, { query }) => {
      const page = await listCoverageRecords(context, query);
      await recordLogRead(context, query.groupId);
      return page;
    }
  );
}
