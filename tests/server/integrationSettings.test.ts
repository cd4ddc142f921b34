import { createApp } from '@kvist/server/app';
import { parseServerConfig } from '@kvist/server/config';
import { createDriveProviders } from '@kvist/server/integrations/drives/createDriveProviders';
import { createEidProvider } from '@kvist/server/integrations/eid/createEidProvider';
import supertest from 'supertest';
import { expect, test } from 'vitest';

import { createPkcePair } from '../support/authorization';
import { server } from '../support/server/testServer';

const EID_CLIENT = { EID_ISSUER: server.url, EID_CLIENT_ID: 'kvist' };

function createClientWithSettings(settings) {
  const config = parseServerConfig({ ...server.environment, ...settings });
  const eidProvider = createEidProvider(config);
  return supertest(
    createApp({ ...server, eidProvider, driveProviders: createDriveProviders(config) })
  );
}

test.each([
  [{}, { eid: false, drives: [] }],
  [
    { ...EID_CLIENT, EID_CLIENT_SECRET: 'secret' },
    { eid: true, drives: [] },
  ],
  [{ MICROSOFT_CLIENT_ID: 'kvist', MICROSOFT_CLIENT_SECRET: 'secret' }, { drives: ['microsoft'] }],
  [{ GOOGLE_CLIENT_ID: 'kvist', GOOGLE_CLIENT_SECRET: 'secret' }, { drives: ['google'] }],
])('reports the settings %j in /config as %j', async (settings, expectedConfig) => {
  const { body } = await createClientWithSettings(settings).get('/config');

  expect(body).toMatchObject(expectedConfig);
});

test('returns 404 from /auth/eid/start without e-ID settings', async () => {
  const { codeChallenge } = createPkcePair();

  const response = await createClientWithSettings({})
    .post('/auth/eid/start')
    .send({ codeChallenge, state: 'app-state' });

  expect(response.status).toBe(404);
});

test.each([
  [{ EID_ACR_VALUES: 'bankid' }, 'EID_ACR_VALUES also requires EID_ISSUER, EID_CLIENT_ID'],
  [EID_CLIENT, 'requires EID_CLIENT_SECRET or EID_PRIVATE_KEY'],
  [{ ...EID_CLIENT, EID_PRIVATE_KEY: 'text' }, 'EID_PRIVATE_KEY must be an RSA private key'],
  [{ EID_ISSUER: 'http://eid.invalid' }, 'EID_ISSUER: Expected an https:// URL'],
  [{ EID_ISSUER: 'text' }, 'EID_ISSUER: Invalid URL'],
  [{ GOOGLE_CLIENT_ID: 'kvist' }, 'requires GOOGLE_CLIENT_SECRET'],
  [{ MICROSOFT_CLIENT_SECRET: 'secret' }, 'requires MICROSOFT_CLIENT_ID'],
])('refuses the settings %j', (settings, expectedMessage) => {
  expect(() => createClientWithSettings(settings)).toThrow(expectedMessage);
});
