import { hash } from 'node:crypto';

import { openAuthSessionAsync } from 'expo-web-browser';

import { expoAuthSession } from '../../../src/services/device/authSession';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));

const AUTHORIZATION_URL = 'http://localhost/authorize';
const fetchAuthorizationUrl = jest.fn(async () => AUTHORIZATION_URL);
const getStartRequest = () => fetchAuthorizationUrl.mock.lastCall[0];

function mockRedirect(query) {
  openAuthSessionAsync.mockImplementation(async (_url, redirectUri) => ({
    type: 'success',
    url: `${redirectUri}?${new URLSearchParams({ state: getStartRequest().state, ...query })}`,
  }));
}

test("opens the server's URL in an ephemeral browser session", async () => {
  mockRedirect({ code: 'app-code' });

  await expoAuthSession.authorize(fetchAuthorizationUrl);

  expect(openAuthSessionAsync).toHaveBeenLastCalledWith(AUTHORIZATION_URL, 'se.kvist.app://oauth', {
    preferEphemeralSession: true,
  });
});

test('returns the code with the verifier of the challenge that it sent', async () => {
  mockRedirect({ code: 'app-code' });

  const { code, codeVerifier } = await expoAuthSession.authorize(fetchAuthorizationUrl);

  expect(code).toBe('app-code');
  expect(hash('sha256', codeVerifier, 'base64url')).toBe(getStartRequest().codeChallenge);
});

test.each([
  [{ code: 'app-code', state: 'other' }, 'state_mismatch'],
  [{ error: 'authorization_expired' }, 'authorization_expired'],
])('rejects a redirect with %j as %s', async (query, code) => {
  mockRedirect(query);

  await expect(expoAuthSession.authorize(fetchAuthorizationUrl)).rejects.toMatchObject({ code });
});

test.each(['cancel', 'dismiss'])('treats the browser result %s as a cancellation', async type => {
  openAuthSessionAsync.mockResolvedValue({ type });

  await expect(expoAuthSession.authorize(fetchAuthorizationUrl)).rejects.toMatchObject({
    code: 'authorization_cancelled',
  });
});
