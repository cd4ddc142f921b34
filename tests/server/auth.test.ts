import { randomUUID } from 'node:crypto';

import { HttpError } from '@kvist/server/http/errors';
import { createThrottle } from '@kvist/server/modules/auth/throttle';
import supertest from 'supertest';
import { describe, expect, test } from 'vitest';

import { getBody, TEST_PASSWORD } from '../support/actors';
import { createFixture } from '../support/server/fixture';
import { server } from '../support/server/testServer';

function signIn(username, password = TEST_PASSWORD) {
  return supertest(server.url).post('/auth/password').send({ username, password });
}

function activateAccount({ username, code }, password = 'ett nytt lösenord') {
  return supertest(server.url).post('/auth/activate').send({ username, code, password });
}

function issueCode(issuer, user) {
  return issuer.post(`/users/${user.id}/activation-code`);
}

describe('password sign-in', () => {
  test("returns a guardian's schools through their children", async () => {
    const { guardian } = await createFixture({ guardian: { guardianOf: ['child', 'student'] } });

    const { schools } = await getBody(signIn(guardian.username));

    expect(schools).toMatchObject([
      { name: 'Björkskolan', kind: 'school', roles: ['parent'] },
      { name: 'Förskolan Ängen', kind: 'preschool', roles: ['parent'] },
    ]);
  });

  test('ignores letter case and surrounding spaces in the username', async () => {
    const { teacher } = await createFixture();

    const response = await signIn(` ${teacher.username.toUpperCase()} `);

    expect(response.body.user.id).toBe(teacher.id);
  });

  test('returns the same 401 for a wrong password and an unknown username', async () => {
    const { teacher } = await createFixture();

    const wrongPassword = await signIn(teacher.username, 'wrong');
    const unknownUser = await signIn(`${teacher.username}.unknown`);

    expect(wrongPassword.status).toBe(401);
    expect(unknownUser.body).toEqual(wrongPassword.body);
  });

  test('returns 429 for the right password after ten failures', async () => {
    const { teacher } = await createFixture();
    await Promise.all(Array.from({ length: 10 }, () => signIn(teacher.username, 'wrong')));

    expect((await signIn(teacher.username)).status).toBe(429);
  });

  test('does not throttle an address where 300 people each corrected a typo', async () => {
    const throttle = createThrottle(server);
    const address = randomUUID();
    const refuseAttempt = () => Promise.reject(new HttpError(401, 'invalid_credentials', 'Wrong'));
    for (let index = 0; index < 300; index += 1) {
      const attempt = { address, accountKey: randomUUID() };
      await throttle(attempt, refuseAttempt).catch(() => throttle(attempt, async () => 'session'));
    }

    expect(await throttle({ address, accountKey: randomUUID() }, async () => 'session')).toBe(
      'session'
    );
  });

  test('does not throttle a colleague at the same address', async () => {
    const { teacher, colleague } = await createFixture();
    await Promise.all(Array.from({ length: 12 }, () => signIn(teacher.username, 'wrong')));

    expect((await signIn(colleague.username)).status).toBe(200);
  });
});

describe('sessions', () => {
  test('returns 401 after sign-out', async () => {
    const { teacher } = await createFixture();

    await teacher.delete('/auth/session');

    expect((await teacher.get('/groups')).status).toBe(401);
  });

  test('returns 401 after 30 days without use', async () => {
    const { teacher } = await createFixture();

    server.clock.advanceDays(30);

    expect((await teacher.get('/groups')).status).toBe(401);
  });

  test('extends the session on use', async () => {
    const { teacher } = await createFixture();

    server.clock.advanceDays(29);
    await teacher.get('/groups');
    server.clock.advanceDays(29);

    expect((await teacher.get('/groups')).status).toBe(200);
  });

  test('revokes only the other tokens on a password change', async () => {
    const { teacher } = await createFixture();
    const { token } = await getBody(signIn(teacher.username));

    await getBody(
      teacher.put('/me/password', {
        currentPassword: TEST_PASSWORD,
        newPassword: 'ett nytt lösenord',
      })
    );

    expect(
      (await teacher.withHeaders({ Authorization: `Bearer ${token}` }).get('/me')).status
    ).toBe(401);
    expect((await teacher.get('/me')).status).toBe(200);
  });

  test('refuses a password change with a wrong current password', async () => {
    const { teacher } = await createFixture();

    const response = await teacher.put('/me/password', {
      currentPassword: 'wrong',
      newPassword: 'ett nytt lösenord',
    });

    expect(response.body.code).toBe('incorrect_password');
  });

  test('requires X-Role from a user with two roles in the school', async () => {
    const { teacher } = await createFixture({ teacher: { guardianOf: ['departmentChild'] } });

    expect((await teacher.get('/groups')).body.code).toBe('role_required');
  });

  test('limits a teacher acting as guardian to their own child', async () => {
    const { teacher } = await createFixture({ teacher: { guardianOf: ['departmentChild'] } });

    const { items } = await getBody(teacher.withHeaders({ 'X-Role': 'parent' }).get('/groups'));

    expect(items.map(group => group.name)).toEqual(['Ugglan']);
  });

  test("returns 404 for child mode with another family's child", async () => {
    const { guardian, otherChild } = await createFixture();

    expect(
      (await guardian.withHeaders({ 'X-Child-Id': otherChild.id }).get('/blog-posts')).status
    ).toBe(404);
  });
});

describe('activation codes', () => {
  test('sets the password, however the code is typed', async () => {
    const { teacher, guardian } = await createFixture();
    const { username, code } = await getBody(issueCode(teacher, guardian));

    await getBody(
      activateAccount({ username, code: code.toLowerCase().replaceAll('-', ' ') }, 'blåbärssoppa')
    );

    expect((await signIn(username, 'blåbärssoppa')).status).toBe(200);
  });

  test('refuses a used code', async () => {
    const { teacher, guardian } = await createFixture();
    const activationCode = await getBody(issueCode(teacher, guardian));
    await getBody(activateAccount(activationCode));

    expect((await activateAccount(activationCode)).status).toBe(401);
  });

  test('refuses a code after 14 days', async () => {
    const { teacher, guardian } = await createFixture();
    const activationCode = await getBody(issueCode(teacher, guardian));

    server.clock.advanceDays(14.1);

    expect((await activateAccount(activationCode)).status).toBe(401);
  });

  test("refuses another user's code", async () => {
    const { teacher, guardian, otherGuardian } = await createFixture();
    const { code } = await getBody(issueCode(teacher, guardian));

    expect((await activateAccount({ username: otherGuardian.username, code })).status).toBe(401);
  });

  test.each([
    ['a child in another school', { guardianOf: ['child', 'student'] }],
    ['a staff role', { role: 'preschoolTeacher', group: 'departmentGroup' }],
  ])('refuses to issue a code for a guardian with %s', async (_, guardianFields) => {
    const { teacher, guardian } = await createFixture({ guardian: guardianFields });

    expect((await issueCode(teacher, guardian)).body.code).toBe('account_exceeds_scope');
  });

  test('issues a code for a guardian whose other child has turned 18', async () => {
    const { teacher, guardian } = await createFixture({
      guardian: { guardianOf: ['child', 'student'] },
      student: { birthDate: '2005-01-01' },
    });

    expect((await issueCode(teacher, guardian)).ok).toBe(true);
  });

  test('refuses to issue a code for a colleague', async () => {
    const { teacher, colleague } = await createFixture();

    expect((await issueCode(teacher, colleague)).status).toBe(404);
  });
});
