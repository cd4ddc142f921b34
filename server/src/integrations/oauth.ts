import { hashSha256 } from '../hashing';

/** The server's side of one authorization code flow with a provider. */
export interface OAuthRequest {
  redirectUri: string;
  state: string;
  nonce: string;
  codeVerifier: string;
}

export interface OAuthCallback extends OAuthRequest {
  /** `redirectUri` with the query that the provider added. */
  url: URL;
}

export interface OAuthProvider {
  buildAuthorizationUrl(request: OAuthRequest): Promise<string>;
}

/** Leaves time for a second request within the app's 15 s timeout. */
export const OAUTH_TIMEOUT_SECONDS = 6;

export function buildAuthorizationParameters(request: OAuthRequest): Record<string, string> {
  return {
    redirect_uri: request.redirectUri,
    state: request.state,
    code_challenge: hashSha256(request.codeVerifier),
    code_challenge_method: 'S256',
  };
}

/** Plain HTTP is accepted only for a provider on the server's own machine. */
export function isLoopbackUrl(url: string): boolean {
  return ['localhost', '127.0.0.1', '[::1]'].includes(new URL(url).hostname);
}
