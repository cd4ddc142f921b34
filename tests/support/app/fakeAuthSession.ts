import { AppError } from '../../../src/utils/errors';
import { createPkcePair, followRedirectsToApp } from '../authorization';

export function createFakeAuthSession() {
  // Resolves to the query with which the browser returns to the app.
  const openBrowser = jest.fn(followRedirectsToApp);

  async function authorize(fetchAuthorizationUrl) {
    const { codeVerifier, codeChallenge } = createPkcePair();
    const url = await fetchAuthorizationUrl({ codeChallenge, state: 'app-state' });
    const { code, error } = await openBrowser(url);
    if (error) throw new AppError(error, 'The redirect has no code');
    return { code, codeVerifier };
  }

  return { openBrowser, authorize };
}
