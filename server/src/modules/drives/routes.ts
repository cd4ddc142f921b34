import {
  authorizationCompletionSchema,
  authorizationStartSchema,
  authorizationUrlSchema,
} from '@kvist/contract/authorization';
import {
  driveImportSchema,
  driveItemPageSchema,
  driveItemQuerySchema,
  drivePageSchema,
  driveParamsSchema,
} from '@kvist/contract/drives';
import { mediaSchema } from '@kvist/contract/media';

import { completeConnection, deleteConnection, listDrives, startConnection } from './connections';
import { importDriveFile, listDriveItems } from './files';
import { DRIVE_PERMISSIONS } from '../../access/drives';
import { applyCreateStatus, registerRoute, type ApiRouter } from '../../http/router';
import { callbackQuerySchema, receiveCallback } from '../auth/authorizations';

export function registerDriveRoutes(router: ApiRouter): void {
  const permission = DRIVE_PERMISSIONS.useDrives;

  registerRoute(
    router,
    { method: 'get', path: '/drives', permission, schemas: { response: drivePageSchema } },
    listDrives
  );

  registerRoute(
    router,
    {
      method: 'post',
      path: '/drives/:provider/start',
      permission,
      schemas: {
        params: driveParamsSchema,
        body: authorizationStartSchema,
        response: authorizationUrlSchema,
      },
    },
    (context, { params, body }) => startConnection(context, params.provider, body)
  );

  registerRoute(
    router,
    {
      method: 'get',
      path: '/drives/:provider/callback',
      permission: 'public',
      schemas: { params: driveParamsSchema, query: callbackQuerySchema },
    },
    async (dependencies, { params, query, response }) =>
      response.redirect(await receiveCallback(dependencies, params.provider, query))
  );

  registerRoute(
    router,
    {
      method: 'post',
      path: '/drives/:provider/complete',
      permission,
      schemas: { params: driveParamsSchema, body: authorizationCompletionSchema },
    },
    (context, { params, body }) => completeConnection(context, params.provider, body)
  );

  registerRoute(
    router,
    {
      method: 'delete',
      path: '/drives/:provider/connection',
      permission,
      schemas: { params: driveParamsSchema },
    },
    (context, { params }) => deleteConnection(context, params.provider)
  );

  registerRoute(
    router,
    {
      method: 'get',
      path: '/drives/:provider/files',
      permission,
      schemas: {
        params: driveParamsSchema,
        query: driveItemQuerySchema,
        response: driveItemPageSchema,
      },
    },
    (context, { params, query }) => listDriveItems(context, params.provider, query)
  );

  registerRoute(
    router,
    {
      method: 'post',
      path: '/drives/:provider/imports',
      permission,
      schemas: { params: driveParamsSchema, body: driveImportSchema, response: mediaSchema },
    },
    async (context, { params, body, response }) =>
      applyCreateStatus(response, await importDriveFile(context, params.provider, body))
  );
}
