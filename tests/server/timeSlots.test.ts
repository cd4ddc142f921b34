import { countBy, range } from 'es-toolkit';
import { beforeEach, describe, expect, test } from 'vitest';

import { getBody, listIds } from '../support/actors';
import {
  buildTimeSlotBatch,
  getFutureTime,
  getTalk,
  holdTalk,
  insertTalk,
  insertTimeSlots,
  patchTalk,
  putBooking,
  updateTalk,
} from '../support/factories/developmentTalks';
import { deliverPushes, registerDevice } from '../support/factories/notifications';
import { createFixture } from '../support/server/fixture';
import { server } from '../support/server/testServer';

test('20 simultaneous bookings of one time slot give one success', async () => {
  const families = range(20).flatMap(index => [
    [`child${index}`, { name: `Barn ${index}`, role: 'child', group: 'group' }],
    [`guardian${index}`, { name: `Vuxen ${index}`, guardianOf: [`child${index}`] }],
  ]);
  const fixture = await createFixture(Object.fromEntries(families));
  const [timeSlot] = await insertTimeSlots(fixture);
  const talks = await Promise.all(
    range(20).map(index => insertTalk(fixture.teacher, fixture[`child${index}`]))
  );

  const responses = await Promise.all(
    talks.map((talk, index) => putBooking(fixture[`guardian${index}`], talk, timeSlot))
  );

  expect(countBy(responses, ({ status, body }) => body.code ?? status)).toEqual({
    200: 1,
    time_slot_taken: 19,
  });
});

describe('with one booked and one free time slot', () => {
  let fixture, teacher, guardian, coGuardian, talk, otherTalk, bookedTimeSlot, freeTimeSlot;

  beforeEach(async () => {
    fixture = await createFixture();
    ({ teacher, guardian, coGuardian } = fixture);
    talk = await insertTalk(teacher, fixture.child);
    otherTalk = await insertTalk(teacher, fixture.otherChild);
    [bookedTimeSlot, freeTimeSlot] = await insertTimeSlots(fixture, ['15:00', '15:30']);
    await getBody(putBooking(guardian, talk, bookedTimeSlot));
  });

  const listFreeIds = () => listIds(fixture.otherGuardian.get('/time-slots'));
  const deleteBooking = actor => actor.delete(`/time-slots/${bookedTimeSlot.id}/booking`);

  async function countPushesFrom(sendRequest, actors) {
    await server.runJobs();
    for (const actor of actors) await registerDevice(actor);
    await getBody(sendRequest());
    const pushCounts = [];
    for (const actor of actors) pushCounts.push((await deliverPushes(server, actor)).length);
    return pushCounts;
  }

  test('schedules the talk without changing its version', async () => {
    expect(await getTalk(guardian, talk)).toMatchObject({
      status: 'scheduled',
      scheduledAt: bookedTimeSlot.startsAt,
      version: 1,
    });
  });

  test('hides the booking from the other guardian', async () => {
    expect(await getTalk(coGuardian, talk)).toMatchObject({ scheduledAt: null, appointments: [] });
  });

  test('lets the other guardian book a separate time', async () => {
    await putBooking(coGuardian, talk, freeTimeSlot);

    expect((await getTalk(teacher, talk)).appointments).toMatchObject([
      { guardianName: 'Maria Berg' },
      { guardianName: 'Anders Berg' },
    ]);
  });

  test('accepts a repeated booking', async () => {
    expect((await putBooking(guardian, talk, bookedTimeSlot)).status).toBe(200);
  });

  test('frees the earlier time slot when the guardian books another', async () => {
    await putBooking(guardian, talk, freeTimeSlot);

    expect(await listFreeIds()).toEqual([bookedTimeSlot.id]);
  });

  test('keeps the earlier booking when the new time slot is taken', async () => {
    await putBooking(fixture.otherGuardian, otherTalk, freeTimeSlot);

    await putBooking(guardian, talk, freeTimeSlot);

    expect((await getTalk(guardian, talk)).scheduledAt).toBe(bookedTimeSlot.startsAt);
  });

  test('frees the time slot of a cancelled booking', async () => {
    await deleteBooking(guardian);

    expect(await listFreeIds()).toEqual([bookedTimeSlot.id, freeTimeSlot.id]);
  });

  test('refuses a time slot that has started', async () => {
    server.clock.setTime(freeTimeSlot.startsAt);

    expect((await putBooking(guardian, talk, freeTimeSlot)).body.code).toBe('time_slot_taken');
  });

  test('locks bookings at held', async () => {
    await holdTalk(teacher, talk);

    expect((await putBooking(guardian, talk, freeTimeSlot)).body.code).toBe('talk_held');
    expect((await deleteBooking(guardian)).body.code).toBe('talk_held');
  });

  test('refuses to delete a booked time slot', async () => {
    expect((await teacher.delete(`/time-slots/${bookedTimeSlot.id}`)).body.code).toBe(
      'time_slot_booked'
    );
  });

  test('offers none of a batch that overlaps an existing time slot', async () => {
    const batch = buildTimeSlotBatch(fixture.groupIds.group, ['10:00', '15:45']);

    expect((await teacher.post('/time-slots/batch', batch)).body.code).toBe('time_slot_overlap');
    expect(await listFreeIds()).toEqual([freeTimeSlot.id]);
  });

  test("refuses to set a time during another child's booking", async () => {
    const response = await patchTalk(teacher, otherTalk, { scheduledAt: getFutureTime('14:45') });

    expect(response.body.code).toBe('talk_time_taken');
  });

  test('withdraws a free time slot that a set time overlaps', async () => {
    await updateTalk(teacher, otherTalk, { scheduledAt: getFutureTime('15:45') });

    expect(await listFreeIds()).toEqual([]);
  });

  test('refuses overlapping set times for two children', async () => {
    await updateTalk(teacher, talk, { scheduledAt: getFutureTime('09:00') });

    const response = await patchTalk(teacher, otherTalk, {
      scheduledAt: getFutureTime('09:15'),
    });

    expect(response.body.code).toBe('talk_time_taken');
  });

  test("writes only the caller's own booking to the calendar file", async () => {
    await putBooking(coGuardian, talk, freeTimeSlot);

    const { text } = await guardian.get(`/development-talks/${talk.id}/calendar`);

    expect(text.match(/DTSTART:\w+/g)).toEqual([
      `DTSTART:${bookedTimeSlot.startsAt.replace(/[-:]|\.000/g, '')}`,
    ]);
  });

  test('notifies the teacher of a booking, but not the other guardian', async () => {
    const sendRequest = () => putBooking(guardian, talk, freeTimeSlot);

    expect(await countPushesFrom(sendRequest, [teacher, coGuardian])).toEqual([1, 0]);
  });

  test('notifies only its guardian when staff cancel a booking', async () => {
    const sendRequest = () => deleteBooking(teacher);

    expect(await countPushesFrom(sendRequest, [guardian, coGuardian])).toEqual([1, 0]);
  });
});

describe('talks that a colleague created', () => {
  const scheduledAt = getFutureTime();
  let fixture, talk, otherTalk;

  beforeEach(async () => {
    fixture = await createFixture();
    talk = await insertTalk(fixture.colleague, fixture.child);
    otherTalk = await insertTalk(fixture.colleague, fixture.otherChild);
  });

  test('refuse a time at which the teacher who sets it is booked', async () => {
    const [timeSlot] = await insertTimeSlots(fixture);
    await getBody(putBooking(fixture.guardian, talk, timeSlot));

    const response = await patchTalk(fixture.teacher, otherTalk, {
      scheduledAt: timeSlot.startsAt,
    });

    expect(response.body.code).toBe('talk_time_taken');
  });

  test('can be held by two teachers at the same time', async () => {
    await updateTalk(fixture.colleague, talk, { scheduledAt });

    const scheduledTalk = await updateTalk(fixture.teacher, otherTalk, { scheduledAt });

    expect(scheduledTalk.teacherId).toBe(fixture.teacher.id);
  });
});
