import { generateKeyPairSync } from 'node:crypto';

import { parseServerConfig } from '@kvist/server/config';
import { createEidProvider } from '@kvist/server/integrations/eid/createEidProvider';
import Provider from 'oidc-provider';
import supertest from 'supertest';
import { inject, onTestFinished } from 'vitest';

import { createTestServer } from './createTestServer';
import { importFixture } from './importFixture';
import { startLocalHttpServer } from './localHttpServer';
import { server as sharedServer } from './testServer';

export const GUARDIAN_PERSONAL_NUMBER = '199001012385';

const { privateKey: signingKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });

/**
 * Starts oidc-provider, and an API whose real e-ID client uses it, for one test. The provider
 * identifies a person without showing a page, and releases `claims` under `scope`.
 */
export async function startApiWithOidcProvider({
  settings = {},
  clientMetadata = {},
  scope = 'https://id.oidc.se/scope/naturalPersonNumber',
  claims = { 'https://id.oidc.se/claim/personalIdentityNumber': GUARDIAN_PERSONAL_NUMBER },
  areClaimsOnlyInUserInfo = false,
  interactionError = undefined,
} = {}) {
  const issuerServer = await startLocalHttpServer();
  const config = parseServerConfig({
    ...sharedServer.environment,
    EID_ISSUER: issuerServer.url,
    EID_CLIENT_ID: 'kvist',
    EID_CLIENT_SECRET: 'client-secret',
    ...settings,
  });
  const server = await createTestServer(inject('templateName'), {
    eidProvider: createEidProvider(config),
    logger: sharedServer.logger.child({}, { level: 'silent' }),
  });
  onTestFinished(() => Promise.all([server.stop(), issuerServer.stop()]));

  const provider = new Provider(issuerServer.url, {
    clients: [
      {
        client_id: 'kvist',
        client_secret: 'client-secret',
        redirect_uris: [`${server.url}/auth/eid/callback`],
        ...clientMetadata,
      },
    ],
    claims: { openid: ['sub'], [scope]: Object.keys(claims) },
    conformIdTokenClaims: areClaimsOnlyInUserInfo,
    cookies: { keys: ['cookie-key'] },
    features: { devInteractions: { enabled: false }, jwtUserinfo: { enabled: true } },
    findAccount: (_context, sub) => ({ accountId: sub, claims: () => ({ sub, ...claims }) }),
    jwks: { keys: [signingKey.export({ format: 'jwk' })] },
    pkce: { required: () => true },
    ttl: { AccessToken: 300, Grant: 300, IdToken: 300, Interaction: 300, Session: 300 },
  });
  issuerServer.app.get('/interaction/:uid', async (request, response) => {
    const { params } = await provider.interactionDetails(request, response);
    const grant = new provider.Grant({ accountId: 'subject', clientId: params.client_id });
    grant.addOIDCScope(params.scope);
    const result = interactionError
      ? { error: interactionError }
      : { login: { accountId: 'subject' }, consent: { grantId: await grant.save() } };
    await provider.interactionFinished(request, response, result);
  });
  issuerServer.app.use(provider.callback());

  const { accounts } = await importFixture(server, {
    guardian: { personalNumber: GUARDIAN_PERSONAL_NUMBER },
  });
  return { client: supertest(server.url), guardianId: accounts.guardian.id };
}
