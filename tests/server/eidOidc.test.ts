import { generateKeyPairSync } from 'node:crypto';

import { expect, test } from 'vitest';

import { followRedirectsToApp, signInWithEid, startAuthorization } from '../support/authorization';
import { GUARDIAN_PERSONAL_NUMBER, startApiWithOidcProvider } from '../support/server/oidcProvider';

const clientKeys = generateKeyPairSync('rsa', { modulusLength: 2048 });

const PROVIDER_VARIANTS = {
  "the Swedish profile's claim in the ID token": {},
  client_secret_post: {
    settings: { EID_CLIENT_AUTH: 'client_secret_post' },
    clientMetadata: { token_endpoint_auth_method: 'client_secret_post' },
  },
  private_key_jwt: {
    settings: {
      EID_CLIENT_SECRET: '',
      EID_PRIVATE_KEY: clientKeys.privateKey.export({ type: 'pkcs8', format: 'pem' }),
    },
    clientMetadata: {
      token_endpoint_auth_method: 'private_key_jwt',
      jwks: { keys: [clientKeys.publicKey.export({ format: 'jwk' })] },
    },
  },
  'another claim, only in a signed UserInfo response': {
    settings: { EID_SCOPES: 'openid nin', EID_PERSONAL_NUMBER_CLAIMS: 'nin' },
    clientMetadata: { userinfo_signed_response_alg: 'RS256' },
    scope: 'nin',
    claims: { nin: GUARDIAN_PERSONAL_NUMBER },
    areClaimsOnlyInUserInfo: true,
  },
};

test.each(Object.entries(PROVIDER_VARIANTS))('signs in with %s', async (_, options) => {
  const { client, guardianId } = await startApiWithOidcProvider(options);

  const { body } = await signInWithEid(client);

  expect(body).toMatchObject({ user: { id: guardianId } });
});

test('asks for a new identification with EID_ACR_VALUES', async () => {
  const settings = { EID_ACR_VALUES: 'urn:grn:authn:se:bankid' };
  const { client } = await startApiWithOidcProvider({ settings });

  const { authorizationUrl } = await startAuthorization(client, '/auth/eid');

  expect(Object.fromEntries(new URL(authorizationUrl).searchParams)).toMatchObject({
    prompt: 'login',
    acr_values: 'urn:grn:authn:se:bankid',
  });
});

test.each([
  ['access_denied', 'authorization_cancelled'],
  ['temporarily_unavailable', 'authorization_failed'],
])('returns the provider error %s to the app as %s', async (interactionError, error) => {
  const { client } = await startApiWithOidcProvider({ interactionError });
  const { authorizationUrl } = await startAuthorization(client, '/auth/eid');

  expect(await followRedirectsToApp(authorizationUrl)).toEqual({ state: 'app-state', error });
});

test('refuses an ID token with another nonce', async () => {
  const { client } = await startApiWithOidcProvider();
  const { authorizationUrl, codeVerifier } = await startAuthorization(client, '/auth/eid');
  const { code } = await followRedirectsToApp(authorizationUrl.replace('nonce=', 'nonce=other'));

  const { body } = await client.post('/auth/eid/complete').send({ code, codeVerifier });

  expect(body.code).toBe('eid_unavailable');
});

test('returns 502 when the provider releases no personal number', async () => {
  const { client } = await startApiWithOidcProvider({ claims: { name: 'Maria Berg' } });

  expect((await signInWithEid(client)).status).toBe(502);
});
