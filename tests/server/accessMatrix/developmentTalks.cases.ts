import { randomUUID } from 'node:crypto';

import { CHILD_GUARDIANS, GROUP_ADULTS, GROUP_STAFF } from './actorGroups';
import { getBody, listIds } from '../../support/actors';
import {
  buildTalk,
  buildTimeSlotBatch,
  getFutureTime,
  insertTalk,
  insertTimeSlots,
  putAnswer,
  putBooking,
  updateTalk,
} from '../../support/factories/developmentTalks';

const PARTICIPANTS = [...GROUP_STAFF, ...CHILD_GUARDIANS];
const SCHOOL_FAMILY = ['student', 'studentGuardian'];

async function insertScheduledTalk({ teacher, child }) {
  const talk = await insertTalk(teacher, child);
  return updateTalk(teacher, talk, { scheduledAt: getFutureTime('08:00') });
}

const insertSchoolTalk = ({ schoolTeacher, student }) => insertTalk(schoolTeacher, student);

/** A case prepares several times in one fixture, and time slots must not overlap. */
async function getUnusedTime({ teacher }) {
  return `${10 + (await listIds(teacher.get('/time-slots'))).length}:00`;
}

async function insertFreeTimeSlot(fixture) {
  return (await insertTimeSlots(fixture, [await getUnusedTime(fixture)]))[0];
}

async function insertBookedTimeSlot(fixture) {
  const timeSlot = await insertFreeTimeSlot(fixture);
  await getBody(putBooking(fixture.guardian, await insertScheduledTalk(fixture), timeSlot));
  return timeSlot;
}

/** A path without `{id}` is a list, which must hold the record only for the allowed actors. */
function createCase(method, path, allowed, insertRecord, body?) {
  async function prepare(fixture) {
    const { id } = await insertRecord(fixture);
    const secret = path.includes('{id}') ? undefined : id;
    return { secret, send: actor => actor[method](path.replace('{id}', id), body) };
  }
  return { route: `${method.toUpperCase()} ${path}`, allowed, prepare };
}

function createPostCase(path, buildBody) {
  const prepare = fixture => ({ send: async actor => actor.post(path, await buildBody(fixture)) });
  return { route: `POST ${path}`, allowed: GROUP_STAFF, prepare };
}

function createAnswerCase(allowed, insertRecord) {
  async function prepare(fixture) {
    const talk = await insertRecord(fixture);
    return { send: actor => putAnswer(actor, talk, 'Bra') };
  }
  return { route: 'PUT /development-talks/{id}/answers/{questionId}', allowed, prepare };
}

export const CASES = [
  createCase('get', '/feed', PARTICIPANTS, insertScheduledTalk),
  createCase('get', '/development-talks', PARTICIPANTS, insertScheduledTalk),
  createCase(
    'get',
    '/development-talks/{id}',
    ['schoolTeacher', ...SCHOOL_FAMILY],
    insertSchoolTalk
  ),
  ...['', '/export', '/log-entries', '/calendar'].map(suffix =>
    createCase('get', `/development-talks/{id}${suffix}`, PARTICIPANTS, insertScheduledTalk)
  ),
  createCase('patch', '/development-talks/{id}', GROUP_STAFF, insertScheduledTalk, {
    version: 2,
    summary: 'Bra',
  }),
  createCase('delete', '/development-talks/{id}', GROUP_STAFF, insertScheduledTalk),
  createPostCase('/development-talks', ({ child }) => buildTalk(child)),
  createPostCase('/development-talks/batch', ({ child }) => ({
    id: randomUUID(),
    studentIds: [child.id],
    questions: [],
  })),
  createAnswerCase(CHILD_GUARDIANS, insertScheduledTalk),
  createAnswerCase(SCHOOL_FAMILY, insertSchoolTalk),

  createCase('get', '/time-slots', GROUP_ADULTS, insertFreeTimeSlot),
  createCase('get', '/time-slots', GROUP_STAFF, insertBookedTimeSlot),
  createCase('delete', '/time-slots/{id}', GROUP_STAFF, insertFreeTimeSlot),
  createCase(
    'delete',
    '/time-slots/{id}/booking',
    [...GROUP_STAFF, 'guardian'],
    insertBookedTimeSlot
  ),
  createPostCase('/time-slots/batch', async fixture =>
    buildTimeSlotBatch(fixture.groupIds.group, [await getUnusedTime(fixture)])
  ),
  {
    route: 'PUT /development-talks/{id}/booking',
    allowed: CHILD_GUARDIANS,
    async prepare(fixture) {
      const [talk, timeSlot] = [
        await insertScheduledTalk(fixture),
        await insertFreeTimeSlot(fixture),
      ];
      return { send: actor => putBooking(actor, talk, timeSlot) };
    },
  },
];
