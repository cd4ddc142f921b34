import {
  authorizationUrlSchema,
  type AuthorizationCompletion,
} from '@kvist/contract/authorization';

import type { ApiClient } from '../api/client';
import type { AuthSessionService } from '../device/authSession';

/** Starts an authorization at `startPath`, and returns the request body that completes it. */
export function authorizeInBrowser(
  authSession: AuthSessionService,
  sendRequest: ApiClient['sendRequest'],
  startPath: string
): Promise<AuthorizationCompletion> {
  return authSession.authorize(async body => {
    const schema = authorizationUrlSchema;
    return (await sendRequest({ method: 'post', path: startPath, body, schema })).authorizationUrl;
  });
}
