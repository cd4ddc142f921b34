import supertest from 'supertest';
import { afterEach, beforeEach, describe, expect, onTestFinished, test } from 'vitest';

import { FAKE_PERSONAL_NUMBER } from '../../dev/fakes/eidProvider';
import { createActor } from '../support/actors';
import {
  runAuthorization,
  createPkcePair,
  followRedirectsToApp,
  signInWithEid,
  startAuthorization,
} from '../support/authorization';
import { createFixture } from '../support/server/fixture';
import { server } from '../support/server/testServer';

const client = supertest(server.url);
const postCompletion = completion => client.post('/auth/eid/complete').send(completion);

let teacher;

function updateTeacher(fields) {
  return server.db('users').where({ id: teacher.id }).update(fields);
}

beforeEach(async () => {
  ({ teacher } = await createFixture({ teacher: { personalNumber: FAKE_PERSONAL_NUMBER } }));
});

// A personal number is unique, and the next test's teacher needs the same one.
afterEach(() => updateTeacher({ personalNumberHash: null }));

test('signs in the person with the personal number and sets eIdLinked', async () => {
  const { body } = await signInWithEid(client);

  expect(body).toMatchObject({
    token: expect.any(String),
    user: { id: teacher.id, eIdLinked: true },
    schools: [{ id: teacher.schoolId }],
  });
});

test('refuses a person who is not on the roster', async () => {
  await updateTeacher({ personalNumberHash: null });

  const { status, body } = await signInWithEid(client);

  expect([status, body.code]).toEqual([401, 'not_on_roster']);
});

test('accepts a code only once, also in parallel', async () => {
  const completion = await runAuthorization(client, '/auth/eid');

  const responses = await Promise.all([postCompletion(completion), postCompletion(completion)]);

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 401]);
});

test("refuses a code with another sign-in's verifier", async () => {
  const { code } = await runAuthorization(client, '/auth/eid');
  const { codeVerifier } = await runAuthorization(client, '/auth/eid');

  expect((await postCompletion({ code, codeVerifier })).status).toBe(401);
});

test("refuses a cloud drive's code", async () => {
  const completion = await runAuthorization(teacher, '/drives/google');

  expect((await postCompletion(completion)).status).toBe(401);
});

test('refuses a code after two minutes', async () => {
  const completion = await runAuthorization(client, '/auth/eid');
  server.clock.advanceMinutes(2.1);

  expect((await postCompletion(completion)).body.code).toBe('authorization_expired');
});

test('returns to the app with an error when the identification takes over ten minutes', async () => {
  const { authorizationUrl } = await startAuthorization(client, '/auth/eid');
  server.clock.advanceMinutes(10.1);

  expect(await followRedirectsToApp(authorizationUrl)).toEqual({
    state: 'app-state',
    error: 'authorization_expired',
  });
});

test('refuses a replayed callback', async () => {
  const { authorizationUrl } = await startAuthorization(client, '/auth/eid');
  await followRedirectsToApp(authorizationUrl);

  const response = await client.get(authorizationUrl.replace(server.url, ''));

  expect(response.status).toBe(400);
});

test('refuses a redirectUri that is not in APP_REDIRECT_URIS', async () => {
  const { codeChallenge } = createPkcePair();

  const { body } = await client
    .post('/auth/eid/start')
    .send({ codeChallenge, state: 'app-state', redirectUri: 'se.other.app://oauth' });

  expect(body.fields).toHaveProperty('redirectUri');
});

describe('a new password without the current one', () => {
  const newPassword = 'ett nytt lösenord';

  async function createEidActor() {
    const { body } = await signInWithEid(client);
    return createActor(server.url, { ...teacher, token: body.token });
  }

  test('can be set after an e-ID sign-in', async () => {
    await (await createEidActor()).put('/me/password', { newPassword });

    const response = await client
      .post('/auth/password')
      .send({ username: teacher.username, password: newPassword });

    expect(response.status).toBe(200);
  });

  test('is refused 15 minutes after the e-ID sign-in', async () => {
    const actor = await createEidActor();
    server.clock.advanceMinutes(15.1);

    expect((await actor.put('/me/password', { newPassword })).body.code).toBe('incorrect_password');
  });

  test("is refused in the user's other sessions", async () => {
    await createEidActor();

    expect((await teacher.put('/me/password', { newPassword })).status).toBe(400);
  });

  test('is refused for a person without a username', async () => {
    await updateTeacher({ username: null });
    const actor = await createEidActor();

    expect((await actor.put('/me/password', { newPassword })).body.code).toBe('no_username');
  });
});

test('refuses an address that has started too many sign-ins', async () => {
  await startAuthorization(client, '/auth/eid');
  const selectCounters = () => server.db('rateLimits').whereLike('key', 'eidStart:%');
  onTestFinished(() => selectCounters().delete());
  await selectCounters().update({ points: 3000 });

  const { codeChallenge } = createPkcePair();
  const response = await client.post('/auth/eid/start').send({ codeChallenge, state: 'app-state' });

  expect(response.status).toBe(429);
});
