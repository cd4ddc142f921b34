import { CryptoDigestAlgorithm, CryptoEncoding, digestStringAsync, randomUUID } from 'expo-crypto';

import { getApiUrl } from '../../src/config/environment';
import type { AuthSessionService } from '../../src/services/device/authSession';
import { AppError } from '../../src/utils/errors';

async function createCodeChallenge(codeVerifier: string): Promise<string> {
  const base64 = await digestStringAsync(CryptoDigestAlgorithm.SHA256, codeVerifier, {
    encoding: CryptoEncoding.BASE64,
  });
  return base64.replaceAll('+', '-').replaceAll('/', '_').replaceAll('=', '');
}

/**
 * The fake providers show no pages, so following their redirects is enough. A browser cannot follow
 * the app's URL scheme, and the dev server therefore also allows a redirect to its own /health.
 */
export function createBrowserAuthSession(): AuthSessionService {
  return {
    async authorize(fetchAuthorizationUrl) {
      const codeVerifier = randomUUID() + randomUUID();
      const url = await fetchAuthorizationUrl({
        state: randomUUID(),
        redirectUri: `${getApiUrl()}/health`,
        codeChallenge: await createCodeChallenge(codeVerifier),
      });
      const { searchParams } = new URL((await fetch(url)).url);
      const code = searchParams.get('code');
      if (code) return { code, codeVerifier };
      throw new AppError(searchParams.get('error') ?? 'unknown', 'The redirect has no code');
    },
  };
}
