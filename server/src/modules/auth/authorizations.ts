import { randomBytes } from 'node:crypto';

import type { AuthorizationCompletion, AuthorizationStart } from '@kvist/contract/authorization';
import type { DriveProviderName } from '@kvist/contract/drives';
import { addMinutes } from 'date-fns/addMinutes';
import { subDays } from 'date-fns/subDays';
import { z } from 'zod';

import type { AuthenticatedSession, Dependencies } from '../../context';
import { runInTransaction } from '../../db/query';
import { hashSha256, hashWithSecret } from '../../hashing';
import { ValidationError } from '../../http/errors';
import type { OAuthCallback, OAuthRequest } from '../../integrations/oauth';

/*
 * An authorization is two nested code flows, each with its own state and PKCE pair: the app's with
 * this server, and this server's with the provider. The provider's code never reaches the app.
 */

const AUTHORIZATION_VALIDITY_MINUTES = 10;
const APP_CODE_VALIDITY_MINUTES = 2;

type ProviderName = 'eid' | DriveProviderName;
/** With a `session`, only that session can complete the authorization. */
type AuthorizationContext = Dependencies & { session?: AuthenticatedSession };

export const callbackQuerySchema = z.object({ state: z.string() }).catchall(z.string());
type CallbackQuery = z.infer<typeof callbackQuerySchema>;

/** The nonce and the verifier are derived from `state`, so that the database holds neither. */
function buildOAuthRequest(
  { config }: Dependencies,
  provider: ProviderName,
  state: string
): OAuthRequest {
  const routePrefix = provider === 'eid' ? '/auth/eid' : `/drives/${provider}`;
  return {
    state,
    redirectUri: `${config.PUBLIC_URL}${routePrefix}/callback`,
    nonce: hashWithSecret(config.APP_SECRET, 'oauthNonce', state),
    codeVerifier: hashWithSecret(config.APP_SECRET, 'oauthCodeVerifier', state),
  };
}

export async function createAuthorization(
  context: AuthorizationContext,
  provider: ProviderName,
  start: AuthorizationStart
): Promise<OAuthRequest> {
  const { db, clock, config, session } = context;
  if (!config.APP_REDIRECT_URIS.includes(start.redirectUri)) {
    throw new ValidationError({ redirectUri: 'Expected one of APP_REDIRECT_URIS' });
  }
  const now = clock.getCurrentTime();
  const state = randomBytes(32).toString('base64url');
  // An expired row stays for a day, so that a late callback still finds its way back to the app.
  await db('authorizations').where('expiresAt', '<', subDays(now, 1)).delete();
  await db('authorizations').insert({
    state,
    provider,
    sessionId: session?.id ?? null,
    appState: start.state,
    appRedirectUri: start.redirectUri,
    appCodeChallenge: start.codeChallenge,
    expiresAt: addMinutes(now, AUTHORIZATION_VALIDITY_MINUTES),
  });
  return buildOAuthRequest(context, provider, state);
}

function findCallbackError(query: CallbackQuery, isExpired: boolean): string | undefined {
  if (isExpired) return 'authorization_expired';
  if (query.error === 'access_denied') return 'authorization_cancelled';
  return query.code ? undefined : 'authorization_failed';
}

/** Stores the provider's response, and returns the app's address with a `code` or an `error`. */
export function receiveCallback(
  dependencies: Dependencies,
  provider: ProviderName,
  query: CallbackQuery
): Promise<string> {
  return runInTransaction(dependencies, async ({ db, clock }) => {
    const filter = { provider, state: query.state, appCodeHash: null };
    const authorization = await db('authorizations').where(filter).forUpdate().first();
    if (!authorization) throw new ValidationError({ state: 'Unknown or already used' });

    const now = clock.getCurrentTime();
    const appUrl = new URL(authorization.appRedirectUri);
    appUrl.searchParams.set('state', authorization.appState);
    const error = findCallbackError(query, new Date(authorization.expiresAt) <= now);
    if (error) {
      await db('authorizations').where(filter).delete();
      appUrl.searchParams.set('error', error);
      return appUrl.href;
    }

    const appCode = randomBytes(32).toString('base64url');
    await db('authorizations')
      .where(filter)
      .update({
        appCodeHash: hashSha256(appCode),
        callbackQuery: new URLSearchParams(query).toString(),
        expiresAt: addMinutes(now, APP_CODE_VALIDITY_MINUTES),
      });
    appUrl.searchParams.set('code', appCode);
    return appUrl.href;
  });
}

/** Returns undefined when `code` is unknown, used, expired or someone else's. */
export async function consumeAuthorization(
  context: AuthorizationContext,
  provider: ProviderName,
  { code, codeVerifier }: AuthorizationCompletion
): Promise<OAuthCallback | undefined> {
  const { db, clock, session } = context;
  const [authorization] = await db('authorizations')
    .where({
      provider,
      sessionId: session?.id ?? null,
      appCodeHash: hashSha256(code),
      appCodeChallenge: hashSha256(codeVerifier),
    })
    .where('expiresAt', '>', clock.getCurrentTime())
    .delete(['state', 'callbackQuery']);
  if (!authorization) return undefined;
  const request = buildOAuthRequest(context, provider, authorization.state);
  return { ...request, url: new URL(`${request.redirectUri}?${authorization.callbackQuery}`) };
}
