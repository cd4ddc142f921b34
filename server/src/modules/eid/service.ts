import type { Session } from '@kvist/contract/auth';
import type {
  AuthorizationCompletion,
  AuthorizationStart,
  AuthorizationUrl,
} from '@kvist/contract/authorization';

import type { Dependencies } from '../../context';
import { runInTransaction } from '../../db/query';
import { HttpError, NotFoundError, UnauthorizedError } from '../../http/errors';
import type { EidProvider } from '../../integrations/eid/eidProvider';
import { recordAuditEvent } from '../audit/events';
import { consumeAuthorization, createAuthorization } from '../auth/authorizations';
import { createSession } from '../auth/sessions';
import { hashPersonalNumber } from '../roster/personalNumber';

function requireEidProvider({ eidProvider }: Dependencies): EidProvider {
  if (!eidProvider) throw new NotFoundError('provider', 'eid');
  return eidProvider;
}

function throwProviderError({ logger }: Dependencies, error: unknown): never {
  logger.error({ error }, 'e-ID provider request failed');
  throw new HttpError(502, 'eid_unavailable', 'The e-ID provider failed or sent an invalid reply');
}

export async function startEidSignIn(
  dependencies: Dependencies,
  start: AuthorizationStart
): Promise<AuthorizationUrl> {
  const provider = requireEidProvider(dependencies);
  const request = await createAuthorization(dependencies, 'eid', start);
  const authorizationUrl = await provider
    .buildAuthorizationUrl(request)
    .catch(error => throwProviderError(dependencies, error));
  return { authorizationUrl };
}

export async function completeEidSignIn(
  dependencies: Dependencies,
  completion: AuthorizationCompletion
): Promise<Session> {
  const provider = requireEidProvider(dependencies);
  const callback = await consumeAuthorization(dependencies, 'eid', completion);
  if (!callback) {
    throw new UnauthorizedError(
      'authorization_expired',
      'code is unknown, used or expired, or does not match codeVerifier'
    );
  }
  const personalNumber = await provider
    .fetchPersonalNumber(callback)
    .catch(error => throwProviderError(dependencies, error));

  const personalNumberHash = hashPersonalNumber(dependencies.config.APP_SECRET, personalNumber);
  const user = await dependencies.db('users').where({ personalNumberHash }).first('id');
  if (!user) {
    await recordAuditEvent(dependencies, 'session.refuse', null);
    throw new UnauthorizedError('not_on_roster', 'The identified person is not on the roster');
  }
  return runInTransaction(dependencies, async transaction => {
    await transaction.db('users').where({ id: user.id }).update({ eIdLinked: true });
    return createSession(transaction, user.id, { isEidVerified: true });
  });
}
