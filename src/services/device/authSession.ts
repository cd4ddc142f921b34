import {
  APP_REDIRECT_URI,
  type AuthorizationCompletion,
  type AuthorizationStart,
} from '@kvist/contract/authorization';
import { AuthRequest } from 'expo-auth-session';
import { randomUUID } from 'expo-crypto';

import { AppError } from '../../utils/errors';

export interface AuthSessionService {
  /**
   * Opens the result of `fetchAuthorizationUrl` in the system browser, and waits for the redirect
   * back to the app. Rejects with an AppError when the user cancels or the provider fails.
   */
  authorize(
    fetchAuthorizationUrl: (start: AuthorizationStart) => Promise<string>
  ): Promise<AuthorizationCompletion>;
}

export const expoAuthSession: AuthSessionService = {
  async authorize(fetchAuthorizationUrl) {
    const state = randomUUID();
    const request = new AuthRequest({ clientId: 'kvist', redirectUri: APP_REDIRECT_URI, state });
    // This call generates the PKCE pair, so both of its values are defined below.
    const { codeChallenge } = await request.getAuthRequestConfigAsync();
    const url = await fetchAuthorizationUrl({
      state,
      redirectUri: APP_REDIRECT_URI,
      codeChallenge: codeChallenge!,
    });
    // On iOS, an ephemeral session leaves no cookies for the next user of a shared tablet.
    const result = await request.promptAsync({}, { url, preferEphemeralSession: true });

    if (result.type === 'success') {
      return { code: result.params.code, codeVerifier: request.codeVerifier! };
    }
    const errorCode = result.type === 'error' ? result.error?.code : 'authorization_cancelled';
    throw new AppError(errorCode ?? 'unknown', `Auth session ended with type (${result.type})`);
  },
};
