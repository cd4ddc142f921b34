import { CHILD_GUARDIANS, GROUP_STAFF } from './actorGroups';
import { insertPhoto } from '../../support/factories/media';
import {
  buildBroadcast,
  buildMessage,
  buildThread,
  insertBroadcast,
  insertMessage,
  insertThread,
} from '../../support/factories/messages';

const THREAD_READERS = [...GROUP_STAFF, 'guardian'];

function createThreadCase(route, allowed, sendRequest) {
  async function prepare(fixture) {
    const thread = await insertThread(fixture);
    const photo = await insertPhoto(fixture.guardian);
    const message = await insertMessage(fixture.guardian, thread, { attachmentIds: [photo.id] });
    return { send: actor => sendRequest(actor, { thread, message, photo }) };
  }
  return { route, allowed, prepare };
}

function createListCase(path, allowed, insertRecord) {
  async function prepare(fixture) {
    const record = await insertRecord(fixture);
    return { secret: record.id, send: actor => actor.get(path) };
  }
  return { route: `GET ${path}`, allowed, prepare };
}

function createBroadcastCase(method, suffix, allowed) {
  async function prepare(fixture) {
    const { id } = await insertBroadcast(fixture);
    return { send: actor => actor[method](`/broadcasts/${id}${suffix}`) };
  }
  return { route: `${method.toUpperCase()} /broadcasts/{id}${suffix}`, allowed, prepare };
}

export const CASES = [
  createListCase('/threads', THREAD_READERS, insertThread),
  createListCase('/threads', ['teacher', 'guardian'], fixture =>
    insertThread(fixture, { groupId: undefined, participantIds: [fixture.teacher.id] })
  ),
  createListCase('/threads', [...GROUP_STAFF, ...CHILD_GUARDIANS], fixture =>
    insertThread(fixture, { participantIds: [fixture.coGuardian.id] })
  ),
  createListCase('/threads', ['schoolTeacher', 'student'], fixture => {
    const { student, schoolTeacher } = fixture;
    const fields = { childId: student.id, groupId: undefined, participantIds: [schoolTeacher.id] };
    return insertThread(fixture, fields, student);
  }),
  createListCase('/feed', GROUP_STAFF, fixture => insertThread(fixture, { body: 'Hej' })),
  createListCase('/feed', GROUP_STAFF, insertBroadcast),
  createListCase('/broadcasts', GROUP_STAFF, insertBroadcast),
  {
    route: 'GET /message-contacts',
    allowed: [...GROUP_STAFF, ...CHILD_GUARDIANS],
    prepare: ({ child }) => ({
      send: actor => actor.get('/message-contacts', { childId: child.id }),
    }),
  },
  {
    route: 'POST /threads',
    allowed: [...GROUP_STAFF, ...CHILD_GUARDIANS],
    prepare: fixture => ({ send: actor => actor.post('/threads', buildThread(fixture)) }),
  },
  {
    route: 'POST /broadcasts',
    allowed: GROUP_STAFF,
    prepare: fixture => ({ send: actor => actor.post('/broadcasts', buildBroadcast(fixture)) }),
  },
  createThreadCase('GET /threads/{id}', THREAD_READERS, (actor, { thread }) =>
    actor.get(`/threads/${thread.id}`)
  ),
  ...['read', 'unread', 'archive', 'unarchive'].map(action =>
    createThreadCase(`POST /threads/{id}/${action}`, THREAD_READERS, (actor, { thread }) =>
      actor.post(`/threads/${thread.id}/${action}`)
    )
  ),
  createThreadCase('POST /threads/{id}/confirm', ['guardian'], (actor, { thread }) =>
    actor.post(`/threads/${thread.id}/confirm`)
  ),
  createThreadCase('GET /messages', THREAD_READERS, (actor, { thread }) =>
    actor.get('/messages', { threadId: thread.id })
  ),
  createThreadCase('POST /messages', THREAD_READERS, (actor, { thread }) =>
    actor.post('/messages', buildMessage(thread))
  ),
  createThreadCase('GET /messages/{id}', THREAD_READERS, (actor, { message }) =>
    actor.get(`/messages/${message.id}`)
  ),
  createThreadCase('DELETE /messages/{id}', ['guardian'], (actor, { message }) =>
    actor.delete(`/messages/${message.id}`)
  ),
  createThreadCase('GET /media/{id}', THREAD_READERS, (actor, { photo }) =>
    actor.get(`/media/${photo.id}`)
  ),
  createBroadcastCase('get', '', GROUP_STAFF),
  createBroadcastCase('post', '/remind', GROUP_STAFF),
  createBroadcastCase('delete', '', ['teacher']),
];
