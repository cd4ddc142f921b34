import { randomUUID } from 'node:crypto';

import { CHILD_GUARDIANS, GROUP_ADULTS, GROUP_STAFF } from './actorGroups';
import { buildComment } from '../../support/factories/blog';
import {
  buildLogBatch,
  buildLogEntry,
  findGoal,
  insertGoal,
  insertLogEntry,
  insertUnapprovedEntry,
} from '../../support/factories/learningLog';

const LOG_ADULTS = [...GROUP_STAFF, ...CHILD_GUARDIANS];
const LOG_READERS = [...LOG_ADULTS, 'childMode'];
const STUDENT_LOG_READERS = ['schoolTeacher', 'student', 'studentGuardian'];
const OTHER_PRESCHOOL_STAFF = ['departmentTeacher', 'otherDepartmentTeacher'];
const ALL_STAFF = [
  ...GROUP_STAFF,
  ...OTHER_PRESCHOOL_STAFF,
  'otherSchoolTeacher',
  'schoolTeacher',
  'otherClassTeacher',
];

const insertStaffEntry = ({ teacher, child }) => insertLogEntry(teacher, child);
const insertStaffDraft = ({ teacher, child }) =>
  insertLogEntry(teacher, child, { status: 'draft' });
const insertGuardianEntry = ({ guardian, child }) => insertLogEntry(guardian, child);
const insertStudentEntry = ({ student }) => insertLogEntry(student, student);
const insertStudentDraft = ({ student }) => insertLogEntry(student, student, { status: 'draft' });

async function insertDeletedEntry(fixture) {
  const entry = await insertStaffEntry(fixture);
  await fixture.teacher.delete(`/log-entries/${entry.id}`);
  return entry;
}

const ENTRY_REQUESTS = {
  'GET /log-entries/{id}': (actor, { id }) => actor.get(`/log-entries/${id}`),
  'PATCH /log-entries/{id}': (actor, { id }) =>
    actor.patch(`/log-entries/${id}`, { version: 1, title: 'Ny' }),
  'DELETE /log-entries/{id}': (actor, { id }) => actor.delete(`/log-entries/${id}`),
  'POST /log-entries/{id}/restore': (actor, { id }) => actor.post(`/log-entries/${id}/restore`),
  'GET /comments': (actor, { id }) => actor.get('/comments', { parentType: 'log', parentId: id }),
  'POST /comments': (actor, entry) =>
    actor.post('/comments', buildComment(entry, { parentType: 'log' })),
  'GET /media/{id}': (actor, { mediaIds }) => actor.get(`/media/${mediaIds[0]}`),
};

function createEntryCase(route, allowed, insertEntry) {
  async function prepare(fixture) {
    const entry = await insertEntry(fixture);
    return { send: actor => ENTRY_REQUESTS[route](actor, entry) };
  }
  return { route, allowed, prepare };
}

function createListCase(path, allowed, insertEntry, buildQuery = () => ({})) {
  async function prepare(fixture) {
    const entry = await insertEntry(fixture);
    return { secret: entry.id, send: actor => actor.get(path, buildQuery(entry, fixture)) };
  }
  return { route: `GET ${path}`, allowed, prepare };
}

function createPostCase(path, allowed, buildBody) {
  const prepare = fixture => ({ send: actor => actor.post(path, buildBody(fixture)) });
  return { route: `POST ${path}`, allowed, prepare };
}

const buildOwnerQuery = ({ ownerUserId }) => ({ ownerUserId });
const buildGoal = () => ({ id: randomUUID(), label: 'Knyta skorna' });

export const CASES = [
  createListCase('/log-entries', LOG_READERS, insertStaffEntry),
  createListCase('/log-entries', STUDENT_LOG_READERS, insertStudentEntry, buildOwnerQuery),
  createListCase('/log-entries', GROUP_STAFF, insertStaffDraft),
  createListCase('/log-entries', ['student'], insertStudentDraft),
  createListCase('/log-entries', [...GROUP_STAFF, 'childMode'], insertUnapprovedEntry),
  createListCase('/log-entries', GROUP_STAFF, insertDeletedEntry, () => ({ status: 'deleted' })),
  createListCase('/feed', CHILD_GUARDIANS, insertStaffEntry),
  createListCase('/portfolio', LOG_ADULTS, insertStaffEntry, buildOwnerQuery),
  createListCase('/portfolio', STUDENT_LOG_READERS, insertStudentEntry, buildOwnerQuery),
  createListCase(
    '/log-overview/records',
    GROUP_STAFF,
    async ({ teacher, child }) =>
      insertLogEntry(teacher, child, { goalIds: [(await findGoal(teacher, 'Språk')).id] }),
    (entry, { groupIds }) => ({
      groupId: groupIds.group,
      area: 'Språk',
      month: entry.occurredOn.slice(0, 7),
    })
  ),
  {
    route: 'GET /log-overview',
    allowed: GROUP_STAFF,
    prepare: ({ groupIds }) => ({
      send: actor => actor.get('/log-overview', { groupId: groupIds.group }),
    }),
  },
  createPostCase('/log-entries', LOG_READERS, ({ child }) => buildLogEntry(child)),
  createPostCase('/log-entries/batch', GROUP_STAFF, buildLogBatch),
  createEntryCase('GET /log-entries/{id}', LOG_READERS, insertGuardianEntry),
  createEntryCase('PATCH /log-entries/{id}', GROUP_STAFF, insertStaffEntry),
  createEntryCase('PATCH /log-entries/{id}', ['guardian'], insertGuardianEntry),
  createEntryCase('PATCH /log-entries/{id}', ['student'], insertStudentEntry),
  createEntryCase('DELETE /log-entries/{id}', [...GROUP_STAFF, 'guardian'], insertGuardianEntry),
  createEntryCase('POST /log-entries/{id}/restore', GROUP_STAFF, insertDeletedEntry),
  createEntryCase('GET /comments', LOG_ADULTS, insertStaffEntry),
  createEntryCase('POST /comments', STUDENT_LOG_READERS, insertStudentEntry),
  createEntryCase('GET /media/{id}', [...GROUP_STAFF, 'childMode'], insertUnapprovedEntry),
  createPostCase('/goals', ALL_STAFF, buildGoal),
  createPostCase('/goals/batch', ALL_STAFF, () => ({ id: randomUUID(), goals: [buildGoal()] })),
  {
    route: 'GET /goals',
    allowed: [
      ...GROUP_ADULTS,
      ...OTHER_PRESCHOOL_STAFF,
      'departmentGuardian',
      'otherDepartmentGuardian',
    ],
    async prepare({ teacher }) {
      const goal = await insertGoal(teacher);
      return { secret: goal.id, send: actor => actor.get('/goals') };
    },
  },
  {
    route: 'DELETE /goals/{id}',
    allowed: ['teacher'],
    async prepare({ teacher }) {
      const goal = await insertGoal(teacher);
      return { send: actor => actor.delete(`/goals/${goal.id}`) };
    },
  },
];
