import * as oauth from 'openid-client';

import { buildAuthorizationParameters, isLoopbackUrl, OAUTH_TIMEOUT_SECONDS } from '../oauth';
import { DriveUnavailableError, ReconnectRequiredError } from './driveErrors';
import { retryWhileUnavailable } from './driveHttp';
import type { DriveOAuthClient, DriveTokens } from './driveProvider';

const DEAD_GRANT_ERRORS = ['invalid_grant', 'interaction_required', 'consent_required'];

export interface DriveClientOptions {
  clientId: string;
  clientSecret: string;
  authorizationServer: oauth.ServerMetadata;
  apiUrl: string;
}

function throwTokenError(error: unknown): never {
  if (error instanceof oauth.WWWAuthenticateChallengeError) throw error;
  if (!(error instanceof oauth.ResponseBodyError)) throw new DriveUnavailableError();
  if (DEAD_GRANT_ERRORS.includes(error.error)) throw new ReconnectRequiredError();
  if (error.error === 'temporarily_unavailable' || error.status === 429) {
    throw new DriveUnavailableError();
  }
  // For example invalid_client: the server's own settings are wrong, and reconnecting cannot help.
  throw error;
}

async function requestTokens(
  sendGrant: () => Promise<oauth.TokenEndpointResponse>,
  previousRefreshToken?: string
): Promise<DriveTokens> {
  const response = await retryWhileUnavailable(() => sendGrant().catch(throwTokenError));
  // Microsoft returns a new refresh token with every refresh, and Google returns none.
  const refreshToken = response.refresh_token ?? previousRefreshToken;
  if (!refreshToken) throw new ReconnectRequiredError();
  return { accessToken: response.access_token, refreshToken };
}

export function createDriveOAuthClient(
  { authorizationServer, clientId, clientSecret }: DriveClientOptions,
  authorizationParameters: Record<string, string>
): DriveOAuthClient {
  const configuration = new oauth.Configuration(authorizationServer, clientId, clientSecret);
  configuration.timeout = OAUTH_TIMEOUT_SECONDS;
  if (isLoopbackUrl(authorizationServer.issuer)) oauth.allowInsecureRequests(configuration);

  return {
    buildAuthorizationUrl: async request =>
      oauth.buildAuthorizationUrl(configuration, {
        ...buildAuthorizationParameters(request),
        ...authorizationParameters,
      }).href,
    exchangeCode: ({ url, state, codeVerifier }) =>
      requestTokens(() =>
        oauth.authorizationCodeGrant(configuration, url, {
          expectedState: state,
          pkceCodeVerifier: codeVerifier,
        })
      ),
    refreshTokens: refreshToken =>
      requestTokens(() => oauth.refreshTokenGrant(configuration, refreshToken), refreshToken),
    async revokeGrant(refreshToken) {
      // Microsoft has no endpoint that revokes a single grant.
      if (!authorizationServer.revocation_endpoint) return;
      await oauth.tokenRevocation(configuration, refreshToken);
    },
  };
}
