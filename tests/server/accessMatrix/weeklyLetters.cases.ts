import { GROUP_ADULTS, GROUP_GUARDIANS, GROUP_STAFF } from './actorGroups';
import { insertPhoto } from '../../support/factories/media';
import {
  buildWeeklyLetter,
  getRelativeWeek,
  insertWeeklyLetter,
} from '../../support/factories/weeklyLetters';

function createLetterCase(method, suffix, allowed, body?) {
  async function prepare(fixture) {
    const { id } = await insertWeeklyLetter(fixture);
    return { send: actor => actor[method](`/weekly-letters/${id}${suffix}`, body) };
  }
  return { route: `${method.toUpperCase()} /weekly-letters/{id}${suffix}`, allowed, prepare };
}

function createListCase(path, allowed, insertLetter, query = {}) {
  async function prepare(fixture) {
    const { id } = await insertLetter(fixture);
    return { secret: id, send: actor => actor.get(path, query) };
  }
  return { route: `GET ${path}`, allowed, prepare };
}

const insertDraft = fixture => insertWeeklyLetter(fixture, { status: 'draft' });
const insertScheduled = fixture =>
  insertWeeklyLetter(fixture, { publishAt: '2100-01-01T00:00:00Z' });
const insertForClass = fixture =>
  insertWeeklyLetter(fixture, { groupId: fixture.groupIds.class }, fixture.schoolTeacher);

async function insertDeleted(fixture) {
  const letter = await insertWeeklyLetter(fixture);
  await fixture.teacher.delete(`/weekly-letters/${letter.id}`);
  return letter;
}

export const CASES = [
  createListCase('/feed', GROUP_ADULTS, insertWeeklyLetter),
  createListCase('/weekly-letters', GROUP_ADULTS, insertWeeklyLetter),
  createListCase('/weekly-letters', GROUP_STAFF, insertDraft),
  createListCase('/weekly-letters', GROUP_STAFF, insertScheduled),
  createListCase('/weekly-letters', GROUP_STAFF, insertDeleted, { status: 'deleted' }),
  createListCase(
    '/weekly-letters',
    ['schoolTeacher', 'student', 'studentGuardian', 'classmate', 'classmateGuardian'],
    insertForClass
  ),
  {
    route: 'POST /weekly-letters',
    allowed: GROUP_STAFF,
    prepare: fixture => ({
      send: actor => actor.post('/weekly-letters', buildWeeklyLetter(fixture)),
    }),
  },
  {
    route: 'GET /weekly-letter-templates',
    allowed: GROUP_STAFF,
    prepare: ({ groupIds }) => ({
      send: actor =>
        actor.get('/weekly-letter-templates', { groupId: groupIds.group, ...getRelativeWeek(0) }),
    }),
  },
  {
    route: 'GET /media/{id}',
    allowed: GROUP_ADULTS,
    async prepare(fixture) {
      const photo = await insertPhoto(fixture.teacher);
      await insertWeeklyLetter(fixture, { mediaIds: [photo.id] });
      return { send: actor => actor.get(`/media/${photo.id}`) };
    },
  },
  createLetterCase('get', '', GROUP_ADULTS),
  createLetterCase('get', '/export', GROUP_ADULTS),
  createLetterCase('patch', '', GROUP_STAFF, { version: 1, title: 'Ny' }),
  createLetterCase('delete', '', GROUP_STAFF),
  createLetterCase('post', '/restore', GROUP_STAFF),
  createLetterCase('post', '/read', GROUP_GUARDIANS),
  createLetterCase('get', '/read-receipts', GROUP_STAFF),
];
