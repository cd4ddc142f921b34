import {
  activationCodeSchema,
  activationSchema,
  passwordChangeSchema,
  passwordSignInSchema,
  passwordStatusSchema,
  profileSchema,
  profileUpdateSchema,
  sessionSchema,
} from '@kvist/contract/auth';
import { idParamsSchema } from '@kvist/contract/common';

import { activateAccount, issueActivationCode } from './activationCodes';
import { changePassword, getPasswordStatus, signInWithPassword } from './passwords';
import { getProfile } from './queries';
import { deleteSession } from './sessions';
import { createThrottle } from './throttle';
import { PERMISSIONS } from '../../access/permissions';
import { registerRoute, type ApiRouter } from '../../http/router';

export function registerAuthRoutes(router: ApiRouter): void {
  const runThrottled = createThrottle(router.dependencies);

  registerRoute(
    router,
    {
      method: 'post',
      path: '/auth/password',
      permission: 'public',
      schemas: { body: passwordSignInSchema, response: sessionSchema },
    },
    (context, { body, request }) =>
      runThrottled({ accountKey: `password:${body.username}`, address: request.ip }, () =>
        signInWithPassword(context, body)
      )
  );

  registerRoute(
    router,
    {
      method: 'post',
      path: '/auth/activate',
      permission: 'public',
      schemas: { body: activationSchema, response: sessionSchema },
    },
    (context, { body, request }) =>
      runThrottled({ accountKey: `activation:${body.username}`, address: request.ip }, () =>
        activateAccount(context, body)
      )
  );

  registerRoute(
    router,
    { method: 'delete', path: '/auth/session', permission: 'signedIn', schemas: {} },
    deleteSession
  );

  registerRoute(
    router,
    { method: 'get', path: '/me', permission: 'signedIn', schemas: { response: profileSchema } },
    context => getProfile(context, context.session.userId)
  );

  registerRoute(
    router,
    {
      method: 'patch',
      path: '/me',
      permission: 'signedIn',
      schemas: { body: profileUpdateSchema, response: profileSchema },
    },
    async (context, { body }) => {
      await context.db('users').where({ id: context.session.userId }).update(body);
      return getProfile(context, context.session.userId);
    }
  );

  registerRoute(
    router,
    {
      method: 'get',
      path: '/me/password',
      permission: 'signedIn',
      schemas: { response: passwordStatusSchema },
    },
    getPasswordStatus
  );

  registerRoute(
    router,
    {
      method: 'put',
      path: '/me/password',
      permission: 'signedIn',
      schemas: { body: passwordChangeSchema },
    },
    (context, { body, request }) =>
      runThrottled({ accountKey: `user:${context.session.userId}`, address: request.ip }, () =>
        changePassword(context, body)
      )
  );

  registerRoute(
    router,
    {
      method: 'post',
      path: '/users/:id/activation-code',
      permission: PERMISSIONS.issueActivationCode,
      schemas: { params: idParamsSchema, response: activationCodeSchema },
    },
    (context, { params }) => issueActivationCode(context, params.id)
  );
}
