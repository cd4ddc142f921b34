import * as oidc from 'openid-client';

import { buildAuthorizationParameters, isLoopbackUrl, OAUTH_TIMEOUT_SECONDS } from '../oauth';
import type { EidProvider } from './eidProvider';

interface OidcOptions {
  issuer: string;
  clientId: string;
  loadClientAuth: () => Promise<oidc.ClientAuth>;
  scopes: string[];
  acrValues?: string;
  personalNumberClaims: string[];
}

export function createOidcEidProvider(options: OidcOptions): EidProvider {
  const { issuer, clientId, loadClientAuth, scopes, acrValues, personalNumberClaims } = options;
  let cachedConfiguration: oidc.Configuration | undefined;

  /** Discovers on first use, so that the server starts while the provider is down. */
  async function getConfiguration(): Promise<oidc.Configuration> {
    cachedConfiguration ??= await oidc.discovery(
      new URL(issuer),
      clientId,
      undefined,
      await loadClientAuth(),
      {
        timeout: OAUTH_TIMEOUT_SECONDS,
        execute: [
          oidc.enableNonRepudiationChecks,
          ...(isLoopbackUrl(issuer) ? [oidc.allowInsecureRequests] : []),
        ],
      }
    );
    return cachedConfiguration;
  }

  function findPersonalNumber(claims: Record<string, unknown>): string | undefined {
    return personalNumberClaims
      .map(claimName => String(claims[claimName]))
      .find(value => /^\d{12}$/.test(value));
  }

  return {
    async buildAuthorizationUrl(request) {
      return oidc.buildAuthorizationUrl(await getConfiguration(), {
        ...buildAuthorizationParameters(request),
        nonce: request.nonce,
        scope: scopes.join(' '),
        // On a shared tablet, the provider's cookie can belong to the previous user.
        prompt: 'login',
        ...(acrValues && { acr_values: acrValues }),
      }).href;
    },

    async fetchPersonalNumber({ url, state, nonce, codeVerifier }) {
      const configuration = await getConfiguration();
      const tokens = await oidc.authorizationCodeGrant(configuration, url, {
        expectedState: state,
        expectedNonce: nonce,
        pkceCodeVerifier: codeVerifier,
      });
      // With expectedNonce, a response without an ID token has already been rejected.
      const claims = tokens.claims()!;
      const personalNumber =
        findPersonalNumber(claims) ??
        findPersonalNumber(
          await oidc.fetchUserInfo(configuration, tokens.access_token, claims.sub)
        );
      if (personalNumber) return personalNumber;
      throw new Error(`None of personalNumberClaims (${personalNumberClaims}) holds 12 digits`);
    },
  };
}
