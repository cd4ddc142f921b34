import { randomUUID } from 'node:crypto';

import { getBody } from '../actors';

/** A team thread about the fixture's child. */
export function buildThread(fixture, fields = {}) {
  return {
    id: randomUUID(),
    subject: 'Hämtning',
    childId: fixture.child.id,
    groupId: fixture.groupIds.group,
    ...fields,
  };
}

export function insertThread(fixture, fields = {}, actor = fixture.guardian) {
  return getBody(actor.post('/threads', buildThread(fixture, fields)));
}

export function buildMessage(thread, fields = {}) {
  return { id: randomUUID(), threadId: thread.id, body: 'Hej!', ...fields };
}

export function insertMessage(actor, thread, fields = {}) {
  return getBody(actor.post('/messages', buildMessage(thread, fields)));
}

export function buildBroadcast(fixture, fields = {}) {
  return {
    id: randomUUID(),
    groupIds: [fixture.groupIds.group],
    subject: 'Utflykt',
    body: 'Ta med matsäck.',
    ...fields,
  };
}

export function insertBroadcast(fixture, fields = {}) {
  return getBody(fixture.teacher.post('/broadcasts', buildBroadcast(fixture, fields)));
}

export async function listThreads(actor, query = {}) {
  return (await getBody(actor.get('/threads', query))).items;
}

export async function listMessages(actor, thread) {
  return (await getBody(actor.get('/messages', { threadId: thread.id }))).items;
}

export async function getUnreadCount(actor) {
  return (await getBody(actor.get('/feed'))).unreadMessageCount;
}
