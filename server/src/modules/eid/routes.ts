import { sessionSchema } from '@kvist/contract/auth';
import {
  authorizationCompletionSchema,
  authorizationStartSchema,
  authorizationUrlSchema,
} from '@kvist/contract/authorization';

import { completeEidSignIn, startEidSignIn } from './service';
import { registerRoute, type ApiRouter } from '../../http/router';
import { callbackQuerySchema, receiveCallback } from '../auth/authorizations';
import { createEidStartThrottle } from '../auth/throttle';

export function registerEidRoutes(router: ApiRouter): void {
  const countStart = createEidStartThrottle(router.dependencies);

  registerRoute(
    router,
    {
      method: 'post',
      path: '/auth/eid/start',
      permission: 'public',
      schemas: { body: authorizationStartSchema, response: authorizationUrlSchema },
    },
    async (dependencies, { body, request }) => {
      await countStart(request.ip);
      return startEidSignIn(dependencies, body);
    }
  );

  registerRoute(
    router,
    {
      method: 'get',
      path: '/auth/eid/callback',
      permission: 'public',
      schemas: { query: callbackQuerySchema },
    },
    async (dependencies, { query, response }) =>
      response.redirect(await receiveCallback(dependencies, 'eid', query))
  );

  registerRoute(
    router,
    {
      method: 'post',
      path: '/auth/eid/complete',
      permission: 'public',
      schemas: { body: authorizationCompletionSchema, response: sessionSchema },
    },
    (dependencies, { body }) => completeEidSignIn(dependencies, body)
  );
}
