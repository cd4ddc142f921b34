import { hash, randomBytes } from 'node:crypto';

import supertest from 'supertest';

import { getBody } from './actors';

export function createPkcePair() {
  const codeVerifier = randomBytes(32).toString('base64url');
  return { codeVerifier, codeChallenge: hash('sha256', codeVerifier, 'base64url') };
}

/** Acts as the system browser between local servers, and returns the query sent to the app. */
export async function followRedirectsToApp(authorizationUrl) {
  const cookies = new Map();
  let url = new URL(authorizationUrl);
  while (url.hostname === '127.0.0.1') {
    const { headers, text } = await supertest(url.origin)
      .get(url.pathname + url.search)
      .set('Cookie', [...cookies.values()].join('; '));
    if (!headers.location) throw new Error(`url (${url}) did not redirect: ${text}`);
    for (const cookie of headers['set-cookie'] ?? []) {
      cookies.set(cookie.split('=')[0], cookie.split(';')[0]);
    }
    url = new URL(headers.location, url);
  }
  return Object.fromEntries(url.searchParams);
}

/** `client` is an actor, or a supertest instance for e-ID. */
export async function startAuthorization(client, routePrefix) {
  const { codeVerifier, codeChallenge } = createPkcePair();
  const request = client.post(`${routePrefix}/start`).send({ codeChallenge, state: 'app-state' });
  return { codeVerifier, ...(await getBody(request)) };
}

/** Runs the browser part of an authorization, and returns the body that completes it. */
export async function runAuthorization(client, routePrefix) {
  const { authorizationUrl, codeVerifier } = await startAuthorization(client, routePrefix);
  const { code } = await followRedirectsToApp(authorizationUrl);
  return { code, codeVerifier };
}

export async function signInWithEid(client) {
  const completion = await runAuthorization(client, '/auth/eid');
  return client.post('/auth/eid/complete').send(completion);
}

export async function connectDrive(actor, provider) {
  const completion = await runAuthorization(actor, `/drives/${provider}`);
  await getBody(actor.post(`/drives/${provider}/complete`, completion));
}
