import { randomUUID } from 'node:crypto';

import { beforeEach, describe, expect, test } from 'vitest';

import { listIds } from '../support/actors';
import {
  getFutureTime,
  getTalk,
  holdTalk,
  insertTalk,
  patchTalk,
  putAnswer,
  updateTalk,
} from '../support/factories/developmentTalks';
import { insertLogEntry } from '../support/factories/learningLog';
import { deliverPushes, registerDevice } from '../support/factories/notifications';
import { createFixture } from '../support/server/fixture';
import { server } from '../support/server/testServer';

let fixture, teacher, guardian, talk;

beforeEach(async () => {
  fixture = await createFixture();
  ({ teacher, guardian } = fixture);
  talk = await insertTalk(teacher, fixture.child);
});

describe('POST /development-talks/batch', () => {
  function buildBatch(...children) {
    return {
      id: randomUUID(),
      studentIds: children.map(({ id }) => id),
      questions: talk.questions,
    };
  }

  test('creates one talk per child, also when it is repeated', async () => {
    const batch = buildBatch(fixture.child, fixture.otherChild);

    const firstIds = await listIds(teacher.post('/development-talks/batch', batch));

    expect(firstIds).toHaveLength(2);
    expect(await listIds(teacher.post('/development-talks/batch', batch))).toEqual(firstIds);
  });

  test('creates nothing when one child is out of scope', async () => {
    const batch = buildBatch(fixture.otherChild, fixture.departmentChild);

    expect((await teacher.post('/development-talks/batch', batch)).status).toBe(404);
    expect(await listIds(teacher.get('/development-talks'))).toEqual([talk.id]);
  });
});

describe('status', () => {
  test('becomes scheduled when a time is set', async () => {
    const scheduledAt = getFutureTime();
    await updateTalk(teacher, talk, { scheduledAt });

    expect(await getTalk(guardian, talk)).toMatchObject({ status: 'scheduled', scheduledAt });
  });

  test.each(['scheduled', 'held', 'closed'])('cannot become %s without a time', async status => {
    expect((await patchTalk(teacher, talk, { status })).body.code).toBe('invalid_talk_status');
  });

  test.each(['preparing', 'scheduled'])('cannot return from held to %s', async status => {
    await holdTalk(teacher, talk);

    expect((await patchTalk(teacher, talk, { status })).body.code).toBe('invalid_talk_status');
  });

  test('locks the questions at held', async () => {
    await holdTalk(teacher, talk);

    expect((await patchTalk(teacher, talk, { questions: [] })).body.code).toBe('talk_held');
  });

  test('locks the summary at closed', async () => {
    await holdTalk(teacher, talk);
    await updateTalk(teacher, talk, { status: 'closed' });

    expect((await patchTalk(teacher, talk, { summary: 'Ny' })).body.code).toBe('talk_closed');
  });
});

describe('summary and goals', () => {
  const outcome = { summary: 'Elsa trivs.', goals: ['Läsa varje kväll'] };

  test('are hidden from families until the talk is held', async () => {
    await updateTalk(teacher, talk, outcome);
    expect(await getTalk(guardian, talk)).toMatchObject({ summary: '', goals: [] });

    await holdTalk(teacher, talk);
    expect(await getTalk(guardian, talk)).toMatchObject(outcome);
  });

  test("appear as previousGoals in the child's next talk", async () => {
    await holdTalk(teacher, talk, outcome);

    expect((await insertTalk(teacher, fixture.child)).previousGoals).toEqual(outcome.goals);
  });

  test('do not appear as previousGoals before the talk is held', async () => {
    await updateTalk(teacher, talk, outcome);

    expect((await insertTalk(teacher, fixture.child)).previousGoals).toEqual([]);
  });
});

describe('log entries', () => {
  const getEntries = actor => actor.get(`/development-talks/${talk.id}/log-entries`);

  test('shows a guardian the selected entries without their staff notes', async () => {
    const entry = await insertLogEntry(teacher, fixture.child, { staffNote: 'Internt' });
    await insertLogEntry(teacher, fixture.child);
    await updateTalk(teacher, talk, { logEntryIds: [entry.id] });

    const response = await getEntries(guardian);

    expect(await listIds(response)).toEqual([entry.id]);
    expect(response.text).not.toContain('Internt');
  });

  test("hides a protected guardian's selected entry from the other guardian", async () => {
    await fixture.changeRoster({ guardian: { isProtected: true } });
    const entry = await insertLogEntry(guardian, fixture.child);
    await updateTalk(teacher, talk, { logEntryIds: [entry.id] });

    expect(await listIds(getEntries(fixture.coGuardian))).toEqual([]);
  });

  test('leaves a deleted entry out of the selection', async () => {
    const entry = await insertLogEntry(teacher, fixture.child);
    await updateTalk(teacher, talk, { logEntryIds: [entry.id] });

    await teacher.delete(`/log-entries/${entry.id}`);

    expect(await getTalk(teacher, talk)).toMatchObject({ logEntryIds: [] });
  });

  test("refuses an entry from another child's log", async () => {
    const entry = await insertLogEntry(teacher, fixture.otherChild);

    expect((await patchTalk(teacher, talk, { logEntryIds: [entry.id] })).status).toBe(404);
  });
});

test('follows the child to a new group', async () => {
  await fixture.changeRoster({ child: { group: 'departmentGroup' } });

  expect(await listIds(fixture.departmentTeacher.get('/development-talks'))).toEqual([talk.id]);
  expect(await listIds(teacher.get('/development-talks'))).toEqual([]);
});

test('audits a read, and counts reads within ten minutes as one', async () => {
  for (const minuteCount of [0, 1, 15]) {
    server.clock.advanceMinutes(minuteCount);
    await getTalk(guardian, talk);
  }

  const events = await server
    .db('auditEvents')
    .where({ action: 'developmentTalk.read', targetId: fixture.child.id });
  expect(events).toMatchObject([{ actorUserId: guardian.id }, { actorUserId: guardian.id }]);
});

test('refuses to delete a talk that has an answer', async () => {
  await putAnswer(guardian, talk, 'Bra');

  expect((await teacher.delete(`/development-talks/${talk.id}`)).body.code).toBe('talk_in_use');
});

test('notifies a guardian of the talk, its time and its summary', async () => {
  await registerDevice(guardian);
  await updateTalk(teacher, talk, { scheduledAt: getFutureTime() });
  await updateTalk(teacher, talk, { status: 'held', summary: 'Elsa trivs' });
  await updateTalk(teacher, talk, { summary: 'Elsa trivs.' });

  const pushes = await deliverPushes(server, guardian);

  expect(pushes.map(push => push.title).sort()).toEqual([
    'Dags att förbereda utvecklingssamtal',
    'Tiden för utvecklingssamtalet har uppdaterats',
    'Utvecklingssamtalet är sammanfattat',
  ]);
});
