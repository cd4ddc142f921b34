import { toSchoolInstant } from '@kvist/contract/time';
import { findQuietPeriodEnd } from '@kvist/server/modules/notifications/settings';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { getBody } from '../support/actors';
import { getDateInDays } from '../support/dates';
import { insertMessage, insertThread } from '../support/factories/messages';
import { deliverPushes, getPushToken, registerDevice } from '../support/factories/notifications';
import { createFixture } from '../support/server/fixture';
import { server } from '../support/server/testServer';

const NIGHT = { start: '21:00', end: '07:00' };

let fixture;
let guardian;
let thread;

beforeEach(async () => {
  fixture = await createFixture();
  guardian = fixture.guardian;
  thread = await insertThread(fixture);
  await registerDevice(guardian);
});

afterEach(() => {
  server.pushSender.setAvailability(true);
  vi.restoreAllMocks();
});

function saveSettings(settings) {
  return getBody(
    guardian.put('/notification-settings', {
      disabledCategories: [],
      quietHours: null,
      ...settings,
    })
  );
}

/** Sends a message whose push fails once, and makes the retry due. */
async function insertMessageWhileRelayIsDown() {
  vi.spyOn(server.logger, 'error').mockReturnValue(undefined);
  server.pushSender.setAvailability(false);
  const message = await insertMessage(fixture.teacher, thread);
  expect(await deliverPushes(server, guardian)).toEqual([]);
  server.pushSender.setAvailability(true);
  server.clock.advanceMinutes(1);
  return message;
}

test("sends ids and fixed text in the recipient's language", async () => {
  await guardian.patch('/me', { locale: 'en' });

  await insertMessage(fixture.teacher, thread, { body: 'Elsa har feber.' });

  expect(await deliverPushes(server, guardian)).toEqual([
    {
      pushToken: getPushToken(guardian),
      platform: 'ios',
      title: 'New message',
      body: 'Open Kvist to read more.',
      data: {
        kind: 'thread',
        id: thread.id,
        userId: guardian.id,
        schoolId: guardian.schoolId,
        role: 'parent',
        groupId: fixture.groupIds.group,
        childId: fixture.child.id,
      },
    },
  ]);
});

test('sends no push to the sender', async () => {
  await insertMessage(guardian, thread);

  expect(await deliverPushes(server, guardian)).toEqual([]);
});

test('delivers once after the relay has been down', async () => {
  await insertMessageWhileRelayIsDown();

  expect(await deliverPushes(server, guardian)).toHaveLength(1);
});

test('sends no queued push after sign-out', async () => {
  await insertMessageWhileRelayIsDown();

  await guardian.delete('/auth/session');

  expect(await deliverPushes(server, guardian)).toEqual([]);
});

test('sends no push to an expired session', async () => {
  await insertMessage(fixture.teacher, thread);

  server.clock.advanceDays(31);

  expect(await deliverPushes(server, guardian)).toEqual([]);
});

test('sends no queued push for a withdrawn message', async () => {
  const message = await insertMessageWhileRelayIsDown();

  await fixture.teacher.delete(`/messages/${message.id}`);

  expect(await deliverPushes(server, guardian)).toEqual([]);
});

test('sends no queued push to a blocked guardian', async () => {
  await insertMessageWhileRelayIsDown();

  await server
    .db('guardianLinks')
    .where({ guardianUserId: guardian.id })
    .update({ blockedAt: new Date() });

  expect(await deliverPushes(server, guardian)).toEqual([]);
});

test('sends no queued push to a token that another user has registered since', async () => {
  await insertMessageWhileRelayIsDown();

  await registerDevice(fixture.otherGuardian, getPushToken(guardian));

  expect(await deliverPushes(server, guardian)).toEqual([]);
});

test('deletes a token that the platform reports as unregistered', async () => {
  vi.spyOn(server.pushSender, 'sendPush').mockResolvedValue('unregistered');

  await insertMessage(fixture.teacher, thread);
  await server.runJobs();

  expect(await server.db('devices').where({ pushToken: getPushToken(guardian) })).toEqual([]);
});

test('sends no push in a disabled category', async () => {
  await saveSettings({ disabledCategories: ['messages'] });

  await insertMessage(fixture.teacher, thread);

  expect(await deliverPushes(server, guardian)).toEqual([]);
});

test('delays a push until quiet hours end', async () => {
  const tomorrow = getDateInDays(1);
  await saveSettings({ quietHours: NIGHT });
  server.clock.setTime(toSchoolInstant(tomorrow, '06:30'));
  await insertMessage(fixture.teacher, thread);
  expect(await deliverPushes(server, guardian)).toEqual([]);

  server.clock.advanceMinutes(30);

  expect(await deliverPushes(server, guardian)).toHaveLength(1);
});

test.each([
  ['before midnight', NIGHT, '2027-01-07T20:00:00Z', new Date('2027-01-08T06:00:00Z')],
  [
    'on the night that summer time starts',
    NIGHT,
    '2027-03-27T22:00:00Z',
    new Date('2027-03-28T05:00:00Z'),
  ],
  [
    'within one day',
    { start: '12:00', end: '14:00' },
    '2027-01-07T12:00:00Z',
    new Date('2027-01-07T13:00:00Z'),
  ],
  ['outside the period', NIGHT, '2027-01-07T06:00:00Z', undefined],
])('finds the end of quiet hours %s', (_, quietHours, now, expectedEnd) => {
  expect(findQuietPeriodEnd(quietHours, new Date(now))).toEqual(expectedEnd);
});
