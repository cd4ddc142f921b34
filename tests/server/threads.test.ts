import { expect, test } from 'vitest';

import { getBody, listIds } from '../support/actors';
import {
  buildMessage,
  buildThread,
  getUnreadCount,
  insertMessage,
  insertThread,
  listMessages,
  listThreads,
} from '../support/factories/messages';
import { createFixture } from '../support/server/fixture';

test('opens a separate thread for each guardian when staff name no participants', async () => {
  const fixture = await createFixture();

  await insertThread(fixture, { body: 'Elsa har tappat en vante.' }, fixture.teacher);

  for (const guardian of [fixture.guardian, fixture.coGuardian]) {
    expect(await listThreads(guardian)).toMatchObject([
      { participantIds: [guardian.id], lastMessage: { body: 'Elsa har tappat en vante.' } },
    ]);
  }
});

test('opens no further threads for a repeated request', async () => {
  const fixture = await createFixture();
  const input = buildThread(fixture, { body: 'Hej' });
  await fixture.teacher.post('/threads', input).expect(201);

  await fixture.teacher.post('/threads', input).expect(200);

  expect(await listThreads(fixture.teacher)).toHaveLength(2);
});

test.each(['otherGuardian', 'departmentTeacher', 'child'])(
  'returns 404 when a guardian names %s as a participant',
  async key => {
    const fixture = await createFixture();
    const input = buildThread(fixture, { groupId: undefined, participantIds: [fixture[key].id] });

    expect((await fixture.guardian.post('/threads', input)).status).toBe(404);
  }
);

test('returns 400 for a thread without a school side', async () => {
  const fixture = await createFixture();
  const input = buildThread(fixture, {
    groupId: undefined,
    participantIds: [fixture.coGuardian.id],
  });

  expect((await fixture.guardian.post('/threads', input)).status).toBe(400);
});

test('refuses a shared thread with a protected guardian', async () => {
  const fixture = await createFixture({ coGuardian: { isProtected: true } });
  const participantIds = [fixture.guardian.id, fixture.coGuardian.id];

  const { body } = await fixture.teacher.post('/threads', buildThread(fixture, { participantIds }));

  expect(body.code).toBe('separate_threads_required');
});

test('hides a guardian who becomes protected from the other guardian in a shared thread', async () => {
  const fixture = await createFixture();
  const { guardian, coGuardian } = fixture;
  const thread = await insertThread(fixture, { participantIds: [coGuardian.id] });
  await fixture.changeRoster({ coGuardian: { isProtected: true } });

  await insertMessage(coGuardian, thread);

  expect(await listMessages(guardian, thread)).toEqual([]);
  expect(await listThreads(guardian)).toMatchObject([
    { participantIds: [guardian.id], lastMessage: null, unreadCount: 0 },
  ]);
});

test('gives the team threads to staff who join and takes them from staff who leave', async () => {
  const fixture = await createFixture();
  const thread = await insertThread(fixture);

  await fixture.changeRoster({
    colleague: { group: 'departmentGroup' },
    departmentTeacher: { group: 'group' },
  });

  expect(await listIds(fixture.departmentTeacher.get('/threads'))).toEqual([thread.id]);
  expect(await listIds(fixture.colleague.get('/threads'))).toEqual([]);
});

test('refuses a message to a team that the child has left', async () => {
  const fixture = await createFixture();
  const thread = await insertThread(fixture);
  await fixture.changeRoster({ child: { group: 'departmentGroup' } });

  const { status, body } = await fixture.guardian.post('/messages', buildMessage(thread));

  expect([status, body.code]).toEqual([409, 'thread_closed']);
});

test('archives a thread for the caller only', async () => {
  const fixture = await createFixture();
  const { id } = await insertThread(fixture, { body: 'Hej' });

  await fixture.teacher.post(`/threads/${id}/archive`);

  expect(await listIds(fixture.teacher.get('/threads'))).toEqual([]);
  expect(await listIds(fixture.teacher.get('/threads', { status: 'archived' }))).toEqual([id]);
  expect(await listIds(fixture.colleague.get('/threads'))).toEqual([id]);
});

test('returns an archived thread to the inbox when a message arrives', async () => {
  const fixture = await createFixture();
  const thread = await insertThread(fixture);
  await fixture.teacher.post(`/threads/${thread.id}/archive`);

  await insertMessage(fixture.guardian, thread);

  expect(await listIds(fixture.teacher.get('/threads'))).toEqual([thread.id]);
});

test('marks a thread unread without taking back its read receipt', async () => {
  const fixture = await createFixture();
  const thread = await insertThread(fixture, { body: 'Hej' });
  await fixture.teacher.post(`/threads/${thread.id}/read`);

  await fixture.teacher.post(`/threads/${thread.id}/unread`);

  expect(await getUnreadCount(fixture.teacher)).toBe(1);
  expect(await listMessages(fixture.guardian, thread)).toMatchObject([{ isReadByRecipient: true }]);
});

test("counts unread messages for each of a guardian's children", async () => {
  const fixture = await createFixture({ guardian: { guardianOf: ['child', 'student'] } });
  const fields = { childId: fixture.student.id, groupId: fixture.groupIds.class, body: 'Hej' };
  await insertThread(fixture, fields, fixture.schoolTeacher);

  const { items } = await getBody(fixture.guardian.get('/children'));

  expect(items).toMatchObject([
    { id: fixture.child.id, unreadMessageCount: 0 },
    { id: fixture.student.id, unreadMessageCount: 1 },
  ]);
});
