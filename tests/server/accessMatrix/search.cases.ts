import { CHILD_GUARDIANS, GROUP_ADULTS, GROUP_STAFF } from './actorGroups';
import { insertAssignment } from '../../support/factories/assignments';
import { insertBlogPost } from '../../support/factories/blog';
import { insertHomework } from '../../support/factories/homework';
import { insertLogEntry } from '../../support/factories/learningLog';
import { insertBroadcast, insertMessage, insertThread } from '../../support/factories/messages';
import { insertPlan } from '../../support/factories/plans';
import { insertWeeklyLetter } from '../../support/factories/weeklyLetters';

const TEXT = 'Igelkott';
const TITLED = { title: TEXT };
const DRAFT = { title: TEXT, status: 'draft' };
const CLASS_READERS = [
  'schoolTeacher',
  'student',
  'studentGuardian',
  'classmate',
  'classmateGuardian',
];

function createCase(allowed, insertRecord, query = TEXT) {
  async function prepare(fixture) {
    await insertRecord(fixture);
    return { secret: query, send: actor => actor.get('/search', { query }) };
  }
  return { route: 'GET /search', allowed, prepare };
}

export const CASES = [
  createCase(GROUP_ADULTS, fixture => insertBlogPost(fixture, TITLED)),
  createCase(GROUP_STAFF, fixture => insertBlogPost(fixture, DRAFT)),
  createCase([...GROUP_ADULTS, 'departmentTeacher', 'departmentGuardian'], fixture =>
    insertBlogPost(fixture, { ...TITLED, audience: 'department' })
  ),
  createCase([...GROUP_STAFF, ...CHILD_GUARDIANS], ({ teacher, child }) =>
    insertLogEntry(teacher, child, TITLED)
  ),
  createCase(GROUP_STAFF, ({ teacher, child }) => insertLogEntry(teacher, child, DRAFT)),
  createCase(GROUP_STAFF, ({ teacher, child }) =>
    insertLogEntry(teacher, child, { staffNote: TEXT })
  ),
  createCase(['student'], ({ student }) => insertLogEntry(student, student, DRAFT)),
  createCase(GROUP_ADULTS, fixture => insertWeeklyLetter(fixture, TITLED)),
  createCase(GROUP_STAFF, fixture =>
    insertWeeklyLetter(fixture, { ...TITLED, publishAt: '2100-01-01T00:00:00Z' })
  ),
  createCase(GROUP_ADULTS, fixture => insertPlan(fixture, { ...TITLED, status: 'published' })),
  createCase(GROUP_STAFF, fixture => insertPlan(fixture, DRAFT)),
  createCase(CLASS_READERS, fixture => insertAssignment(fixture, TITLED)),
  createCase(['schoolTeacher'], fixture => insertAssignment(fixture, DRAFT)),
  createCase(CLASS_READERS, fixture => insertHomework(fixture, TITLED)),
  createCase([...GROUP_STAFF, 'guardian'], async fixture =>
    insertMessage(fixture.guardian, await insertThread(fixture), { body: TEXT })
  ),
  createCase(['teacher', 'guardian'], async fixture => {
    const thread = await insertThread(fixture, {
      groupId: null,
      participantIds: [fixture.teacher.id],
    });
    await insertMessage(fixture.guardian, thread, { body: TEXT });
  }),
  createCase(GROUP_ADULTS, fixture => insertBroadcast(fixture, { body: TEXT })),
  createCase(GROUP_STAFF, () => {}, 'Karin Ek'),
];
