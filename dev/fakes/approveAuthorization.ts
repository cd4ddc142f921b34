import type { OAuthRequest } from '@kvist/server/integrations/oauth';

/** Returns the server's own callback as the authorization URL, so the flow completes at once. */
export async function approveAuthorization({ redirectUri, state }: OAuthRequest): Promise<string> {
  return `${redirectUri}?${new URLSearchParams({ state, code: 'fake-code' })}`;
}
