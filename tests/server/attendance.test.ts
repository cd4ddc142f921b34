import { beforeEach, expect, test } from 'vitest';

import { getBody } from '../support/actors';
import { buildPeriod } from '../support/dates';
import { buildNotice, insertNotice, PICKUP } from '../support/factories/attendance';
import { deliverPushes, registerDevice } from '../support/factories/notifications';
import { createFixture } from '../support/server/fixture';
import { server } from '../support/server/testServer';

let fixture;

beforeEach(async () => {
  fixture = await createFixture();
});

async function listTodayNotices(actor) {
  return (await getBody(actor.get('/feed'))).todayAttendanceNotices;
}

test('has an absence in the Today list on each of its dates only', async () => {
  await insertNotice(fixture, buildPeriod(2, 3));

  const noticeCounts = [];
  for (const offset of [1, 2, 3, 4]) {
    server.clock.setTime(`${buildPeriod(offset).startDate}T12:00:00Z`);
    noticeCounts.push((await listTodayNotices(fixture.teacher)).length);
  }

  expect(noticeCounts).toEqual([0, 1, 1, 0]);
});

test.each([
  ['an end before the start', buildPeriod(2, 1), 'endDate'],
  ['a past date', buildPeriod(-1), 'endDate'],
  ['a date more than a year ahead', buildPeriod(0, 400), 'endDate'],
  ['a pickup without a name', { ...PICKUP, pickupName: ' ' }, 'pickupName'],
  ['a pickup at 25:00', { ...PICKUP, pickupTime: '25:00' }, 'pickupTime'],
  ['an absence with text', { pickupName: 'Feber' }, 'pickupName'],
])('returns 400 for %s', async (_, fields, expectedField) => {
  const { status, body } = await fixture.guardian.post(
    '/attendance-notices',
    buildNotice(fixture, fields)
  );

  expect([status, Object.keys(body.fields)]).toEqual([400, [expectedField]]);
});

test('does not tell the other guardian who reported an absence', async () => {
  await insertNotice(fixture);

  expect(await listTodayNotices(fixture.coGuardian)).toMatchObject([{ authorName: null }]);
});

test('changes only the fields that a PATCH names', async () => {
  const { id } = await insertNotice(fixture, PICKUP);

  await fixture.guardian.patch(`/attendance-notices/${id}`, { version: 1, pickupTime: '16:30' });

  expect(await listTodayNotices(fixture.teacher)).toMatchObject([
    { pickupName: 'Mormor Inga', pickupTime: '16:30', version: 2 },
  ]);
});

test('returns 409 for a stale version', async () => {
  const path = `/attendance-notices/${(await insertNotice(fixture, PICKUP)).id}`;
  await fixture.teacher.patch(path, { version: 1, pickupTime: '14:00' });

  const { status } = await fixture.guardian.patch(path, { version: 1, pickupTime: '16:30' });

  expect(status).toBe(409);
});

test('removes a cancelled notice from the Today list and tells the staff', async () => {
  await registerDevice(fixture.teacher);
  const { id } = await insertNotice(fixture, PICKUP);

  await fixture.guardian.delete(`/attendance-notices/${id}`);

  expect(await listTodayNotices(fixture.teacher)).toEqual([]);
  expect(await deliverPushes(server, fixture.teacher)).toMatchObject([
    { title: 'En frånvaro eller hämtning gäller inte längre' },
  ]);
});

test("pages the preschool's children by name", async () => {
  const { teacher } = await createFixture();

  const { nextCursor: cursor } = await getBody(teacher.get('/attendance-children', { limit: 3 }));

  expect(await getBody(teacher.get('/attendance-children', { cursor }))).toMatchObject({
    items: [{ displayName: 'Nora Ek', groupName: 'Ekorren' }],
    nextCursor: null,
  });
});
