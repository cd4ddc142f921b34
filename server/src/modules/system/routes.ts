import { healthSchema, serverConfigSchema } from '@kvist/contract/system';
import { once } from 'es-toolkit';

import { getIntegrationStatus } from './integrations';
import { generateOpenApiDocument } from '../../http/openApi';
import { registerRoute, type ApiRouter } from '../../http/router';

export function registerSystemRoutes(router: ApiRouter): void {
  const getOpenApiDocument = once(() =>
    generateOpenApiDocument(router.routes, router.dependencies.config.PUBLIC_URL)
  );

  registerRoute(
    router,
    { method: 'get', path: '/health', permission: 'public', schemas: { response: healthSchema } },
    async ({ db }) => {
      await db.raw('select 1');
      return { status: 'ok' as const };
    }
  );

  registerRoute(
    router,
    {
      method: 'get',
      path: '/config',
      permission: 'public',
      schemas: { response: serverConfigSchema },
    },
    async dependencies => getIntegrationStatus(dependencies)
  );

  registerRoute(
    router,
    { method: 'get', path: '/openapi.json', permission: 'public', schemas: {} },
    async (_context, { response }) => {
      response.json(getOpenApiDocument());
    }
  );
}
