import { expect, test } from 'vitest';

import { getBody, listIds, TEST_PASSWORD } from '../support/actors';
import { createFixture } from '../support/server/fixture';
import { server } from '../support/server/testServer';

function clearSignIns(...accounts) {
  const ids = accounts.map(account => account.id);
  return server.db('users').whereIn('id', ids).update({ lastSignedInAt: null });
}

test("counts the school's people and dates the last import", async () => {
  const { admin, guardian, child, changeRoster } = await createFixture();
  await changeRoster({});
  await clearSignIns(guardian, child);

  expect(await getBody(admin.get('/roster'))).toEqual({
    childCount: 4,
    guardianCount: 5,
    staffCount: 5,
    neverSignedInCount: 1,
    lastImportAt: expect.any(String),
  });
});

test('lists groups by department with their present sizes', async () => {
  const { admin } = await createFixture({ otherChild: { startDate: '2099-01-01' } });

  expect((await getBody(admin.get('/roster/groups'))).items).toMatchObject([
    { department: 'Havet', name: 'Sälen' },
    { department: 'Skogen', name: 'Ekorren', childCount: 1, staffCount: 2 },
    { department: 'Skogen', name: 'Ugglan' },
  ]);
});

test('pages people in Swedish order', async () => {
  const { admin } = await createFixture({ teacher: { name: 'Örjan' }, colleague: { name: 'Åsa' } });
  const query = { category: 'staff', limit: 3 };

  const firstPage = await getBody(admin.get('/roster/people', query));
  const secondPage = await getBody(
    admin.get('/roster/people', { ...query, cursor: firstPage.nextCursor })
  );

  expect(secondPage).toMatchObject({
    items: [{ displayName: 'Åsa' }, { displayName: 'Örjan' }],
    nextCursor: null,
  });
});

test('searches names in any letter case', async () => {
  const { admin } = await createFixture();

  expect(await listIds(admin.get('/roster/people', { query: 'åSTRÖ' }))).toEqual([admin.id]);
});

test('lists a person under the name from the latest import', async () => {
  const fixture = await createFixture();

  await fixture.changeRoster({ guardian: { name: 'Maria Ödman' } });

  expect(await listIds(fixture.admin.get('/roster/people', { query: 'ödman' }))).toEqual([
    fixture.guardian.id,
  ]);
});

test('stops listing a guardian whose only child has left', async () => {
  const fixture = await createFixture();

  await fixture.changeRoster({ otherChild: { endDate: '2020-01-01' } });

  const guardianIds = await listIds(fixture.admin.get('/roster/people', { category: 'guardians' }));
  expect(guardianIds).toHaveLength(4);
  expect(guardianIds).not.toContain(fixture.otherGuardian.id);
});

test('stops listing a person as never signed in after a sign-in', async () => {
  const { admin, guardian, coGuardian } = await createFixture();
  await clearSignIns(guardian, coGuardian);

  await guardian.post('/auth/password', { username: guardian.username, password: TEST_PASSWORD });

  expect(await listIds(admin.get('/roster/people', { category: 'neverSignedIn' }))).toEqual([
    coGuardian.id,
  ]);
});

test('shows the present and past memberships of a child who has moved', async () => {
  const { admin, child, changeRoster } = await createFixture();

  await changeRoster({ child: { group: 'departmentGroup' } });

  expect((await getBody(admin.get(`/roster/people/${child.id}`))).memberships).toMatchObject([
    { groupName: 'Ugglan', status: 'active' },
    { groupName: 'Ekorren', status: 'ended' },
  ]);
});

test("omits a person's roles and children in other schools", async () => {
  const { admin, guardian, child } = await createFixture({
    guardian: { guardianOf: ['child', 'student'], role: 'teacher', group: 'class' },
  });

  expect(await getBody(admin.get(`/roster/people/${guardian.id}`))).toMatchObject({
    roles: ['parent'],
    memberships: [],
    children: [{ id: child.id }],
  });
});
