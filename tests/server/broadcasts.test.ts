import { range } from 'es-toolkit';
import { expect, test } from 'vitest';

import { getBody, listIds } from '../support/actors';
import { insertPhoto } from '../support/factories/media';
import {
  insertBroadcast,
  insertMessage,
  listMessages,
  listThreads,
} from '../support/factories/messages';
import { deliverPushes, registerDevice } from '../support/factories/notifications';
import { countQueries } from '../support/server/countQueries';
import { createFixture } from '../support/server/fixture';
import { server } from '../support/server/testServer';

const SIBLINGS = { guardian: { guardianOf: ['child', 'otherChild'] } };

async function listPendingThreads(actor) {
  return (await getBody(actor.get('/feed'))).pendingThreads;
}

async function measureBroadcast(fixture) {
  const { result, queryCount } = await countQueries(() => insertBroadcast(fixture));
  return { recipientCount: result.recipientCount, queryCount };
}

test('opens one thread for a guardian of siblings and lists it under both', async () => {
  const fixture = await createFixture(SIBLINGS);

  await insertBroadcast(fixture);

  const threadIds = await listIds(fixture.guardian.get('/threads'));
  expect(threadIds).toHaveLength(1);
  for (const { id: childId } of [fixture.child, fixture.otherChild]) {
    expect(await listIds(fixture.guardian.get('/threads', { childId }))).toEqual(threadIds);
  }
});

test('sends one push to a guardian of siblings', async () => {
  const fixture = await createFixture(SIBLINGS);
  await registerDevice(fixture.guardian);

  await insertBroadcast(fixture);

  expect(await deliverPushes(server, fixture.guardian)).toHaveLength(1);
});

test('shows a reply to the team and to no other guardian', async () => {
  const fixture = await createFixture();
  await insertBroadcast(fixture);
  const [thread] = await listThreads(fixture.guardian);

  await insertMessage(fixture.guardian, thread, { body: 'Elsa kommer inte.' });

  expect(await listIds(fixture.colleague.get('/threads'))).toEqual([thread.id]);
  for (const guardian of [fixture.coGuardian, fixture.otherGuardian]) {
    const [ownThread] = await listThreads(guardian);
    expect(await listMessages(guardian, ownThread)).toMatchObject([{ body: 'Ta med matsäck.' }]);
    await guardian.get('/messages', { threadId: thread.id }).expect(404);
  }
});

test('gives each guardian the attachments', async () => {
  const fixture = await createFixture();
  const photo = await insertPhoto(fixture.teacher);

  await insertBroadcast(fixture, { attachmentIds: [photo.id] });

  const [thread] = await listThreads(fixture.otherGuardian);
  expect(await listMessages(fixture.otherGuardian, thread)).toMatchObject([
    { attachmentIds: [photo.id] },
  ]);
});

test('reminds only the guardians who have not read it', async () => {
  const fixture = await createFixture();
  const { teacher, guardian, coGuardian } = fixture;
  const broadcast = await insertBroadcast(fixture);
  await server.runJobs();
  await Promise.all([registerDevice(guardian), registerDevice(coGuardian)]);
  const [thread] = await listThreads(guardian);
  await guardian.post(`/threads/${thread.id}/read`);

  await teacher.post(`/broadcasts/${broadcast.id}/remind`);

  expect(await deliverPushes(server, guardian)).toEqual([]);
  expect(await deliverPushes(server, coGuardian)).toHaveLength(1);
});

test('sends no second reminder within an hour', async () => {
  const fixture = await createFixture();
  const path = `/broadcasts/${(await insertBroadcast(fixture)).id}/remind`;

  expect(await getBody(fixture.teacher.post(path))).toEqual({ remindedCount: 3 });
  expect(await getBody(fixture.colleague.post(path))).toEqual({ remindedCount: 0 });
});

test('keeps an important broadcast in the feed until the guardian confirms it', async () => {
  const fixture = await createFixture();
  const { guardian } = fixture;
  await insertBroadcast(fixture, { isImportant: true });
  const [{ id }] = await listThreads(guardian);
  await guardian.post(`/threads/${id}/read`);
  await guardian.post(`/threads/${id}/archive`);
  expect(await listPendingThreads(guardian)).toMatchObject([{ id, needsConfirmation: true }]);

  await guardian.post(`/threads/${id}/confirm`);

  expect(await listPendingThreads(guardian)).toEqual([]);
});

test('withdraws every copy of a broadcast', async () => {
  const fixture = await createFixture();
  const { id } = await insertBroadcast(fixture, { isImportant: true });

  await fixture.teacher.delete(`/broadcasts/${id}`);

  expect(await listPendingThreads(fixture.guardian)).toEqual([]);
  expect(await listThreads(fixture.otherGuardian)).toMatchObject([
    { lastMessage: { body: '', isWithdrawn: true } },
  ]);
});

test('uses as many queries for 500 guardians as for 3', async () => {
  const extraGuardians = range(497).map(index => [
    `guardian${index}`,
    { name: `Guardian ${index}`, guardianOf: [`child${Math.floor(index / 2)}`] },
  ]);
  const extraChildren = range(249).map(index => [
    `child${index}`,
    { name: `Child ${index}`, role: 'child', group: 'group' },
  ]);
  const { queryCount } = await measureBroadcast(await createFixture());

  const result = await measureBroadcast(
    await createFixture(Object.fromEntries([...extraChildren, ...extraGuardians]))
  );

  expect(queryCount).toBeGreaterThan(5);
  expect(result).toEqual({ recipientCount: 500, queryCount });
});

test.each([
  ['guardian', 1],
  ['teacher', 0],
])("after the %s opens a guardian's thread, the list counts %i readers", async (key, readCount) => {
  const fixture = await createFixture();
  await insertBroadcast(fixture);
  const [thread] = await listThreads(fixture.guardian);

  await getBody(fixture[key].post(`/threads/${thread.id}/read`));

  const { items } = await getBody(fixture.teacher.get('/broadcasts'));
  expect(items).toMatchObject([{ recipientCount: 3, readCount }]);
});

test('lists a guardian of siblings in two groups for both teams', async () => {
  const fixture = await createFixture({ guardian: { guardianOf: ['child', 'departmentChild'] } });
  const { group, departmentGroup } = fixture.groupIds;
  await fixture.changeRoster({ teacher: { group: ['group', 'departmentGroup'] } });

  const { id } = await insertBroadcast(fixture, { groupIds: [group, departmentGroup] });

  for (const [staff, childName] of [
    [fixture.colleague, 'Elsa Berg'],
    [fixture.departmentTeacher, 'Alva Lund'],
  ]) {
    const { recipients } = await getBody(staff.get(`/broadcasts/${id}`));
    const recipient = recipients.find(person => person.id === fixture.guardian.id);
    const canReadThread = (await staff.get(`/threads/${recipient.threadId}`)).ok;
    expect(recipient).toMatchObject({ childName, canReadThread });
  }
});
