import { range } from 'es-toolkit';
import { beforeEach, expect, test } from 'vitest';

import { getBody } from '../support/actors';
import { insertPhoto } from '../support/factories/media';
import {
  buildMessage,
  getUnreadCount,
  insertMessage,
  insertThread,
  listMessages,
  listThreads,
} from '../support/factories/messages';
import { createFixture } from '../support/server/fixture';

let fixture;
let thread;

beforeEach(async () => {
  fixture = await createFixture();
  thread = await insertThread(fixture, { participantIds: [fixture.coGuardian.id] });
});

test.each([
  ['5,000 characters', 'å'.repeat(5000), 201],
  ['5,001 characters', 'å'.repeat(5001), 400],
  ['only spaces', '  ', 400],
])('validates a body of %s', async (_, body, expectedStatus) => {
  const { status } = await fixture.guardian.post('/messages', buildMessage(thread, { body }));

  expect(status).toBe(expectedStatus);
});

test('stores and counts a repeated message once', async () => {
  const input = buildMessage(thread);

  await Promise.all(range(5).map(() => getBody(fixture.guardian.post('/messages', input))));

  expect(await listMessages(fixture.teacher, thread)).toHaveLength(1);
  expect(await getUnreadCount(fixture.teacher)).toBe(1);
});

test('pages through simultaneous messages without a gap or a repeat', async () => {
  await Promise.all(range(8).map(() => insertMessage(fixture.guardian, thread)));
  const query = { threadId: thread.id, limit: 5 };

  const firstPage = await getBody(fixture.teacher.get('/messages', query));
  const secondPage = await getBody(
    fixture.teacher.get('/messages', { ...query, cursor: firstPage.nextCursor })
  );

  expect([...firstPage.items, ...secondPage.items]).toEqual(
    await listMessages(fixture.teacher, thread)
  );
  expect(secondPage.items).toHaveLength(3);
});

test('shows the team who has answered, without counting the answer as unread', async () => {
  await insertMessage(fixture.colleague, thread);

  expect(await listThreads(fixture.teacher)).toMatchObject([
    { unreadCount: 0, lastMessage: { senderName: 'Omar Haddad' } },
  ]);
});

test('keeps a message unread when it arrived after the one that the reader saw', async () => {
  const seenMessage = await insertMessage(fixture.teacher, thread);
  await insertMessage(fixture.teacher, thread);

  await fixture.guardian.post(`/threads/${thread.id}/read`, { messageId: seenMessage.id });

  expect(await getUnreadCount(fixture.guardian)).toBe(1);
});

test("shows a guardian's read receipt to staff and not to the other guardian", async () => {
  await insertMessage(fixture.teacher, thread);

  await fixture.guardian.post(`/threads/${thread.id}/read`);

  expect(await listMessages(fixture.teacher, thread)).toMatchObject([
    { readBy: [fixture.guardian.id], isReadByRecipient: true },
  ]);
  expect(await listMessages(fixture.coGuardian, thread)).toMatchObject([
    { readBy: [], isReadByRecipient: false },
  ]);
});

test('removes the text, attachments and unread count of a withdrawn message', async () => {
  const photo = await insertPhoto(fixture.teacher);
  const message = await insertMessage(fixture.teacher, thread, { attachmentIds: [photo.id] });

  await fixture.teacher.delete(`/messages/${message.id}`);

  expect(await listMessages(fixture.guardian, thread)).toMatchObject([
    { isWithdrawn: true, body: '', media: [] },
  ]);
  expect((await fixture.guardian.get(`/media/${photo.id}`)).status).toBe(404);
  expect(await getUnreadCount(fixture.guardian)).toBe(0);
});

test("hides a photo of another family's child who lacks group permission", async () => {
  const { teacher, guardian, child, otherChild } = fixture;
  const [ownPhoto, otherPhoto] = [await insertPhoto(teacher), await insertPhoto(teacher)];

  await insertMessage(teacher, thread, {
    attachmentIds: [ownPhoto.id, otherPhoto.id],
    photoTags: { [ownPhoto.id]: [child.id], [otherPhoto.id]: [otherChild.id] },
  });

  expect(await listMessages(guardian, thread)).toMatchObject([{ attachmentIds: [ownPhoto.id] }]);
});
