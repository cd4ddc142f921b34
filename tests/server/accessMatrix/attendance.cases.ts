import { CHILD_GUARDIANS, GROUP_STAFF } from './actorGroups';
import { buildPeriod } from '../../support/dates';
import { buildNotice, insertNotice, PICKUP } from '../../support/factories/attendance';

const PRESCHOOL_STAFF = [...GROUP_STAFF, 'departmentTeacher', 'otherDepartmentTeacher'];
const ABSENCE_READERS = [...PRESCHOOL_STAFF, ...CHILD_GUARDIANS];
const PICKUP_READERS = [...PRESCHOOL_STAFF, 'guardian'];

function createListCase(path, allowed, insertRecord) {
  async function prepare(fixture) {
    const notice = await insertRecord(fixture);
    return { secret: notice.id, send: actor => actor.get(path) };
  }
  return { route: `GET ${path}`, allowed, prepare };
}

function createPickupCase(method, body?) {
  async function prepare(fixture) {
    const { id } = await insertNotice(fixture, PICKUP);
    return { send: actor => actor[method](`/attendance-notices/${id}`, body) };
  }
  return {
    route: `${method.toUpperCase()} /attendance-notices/{id}`,
    allowed: PICKUP_READERS,
    prepare,
  };
}

export const CASES = [
  createListCase('/attendance-notices', ABSENCE_READERS, insertNotice),
  createListCase('/attendance-notices', PICKUP_READERS, fixture => insertNotice(fixture, PICKUP)),
  createListCase('/attendance-notices', [...GROUP_STAFF, ...CHILD_GUARDIANS], fixture =>
    insertNotice(fixture, buildPeriod(3))
  ),
  createListCase('/attendance-notices', ['schoolTeacher', 'studentGuardian'], fixture =>
    insertNotice(fixture, { childId: fixture.student.id }, fixture.studentGuardian)
  ),
  createListCase('/feed', PICKUP_READERS, fixture => insertNotice(fixture, PICKUP)),
  createListCase('/attendance-children', PRESCHOOL_STAFF, fixture => fixture.child),
  {
    route: 'POST /attendance-notices',
    allowed: ABSENCE_READERS,
    prepare: fixture => ({
      send: actor => actor.post('/attendance-notices', buildNotice(fixture)),
    }),
  },
  createPickupCase('get'),
  createPickupCase('patch', { version: 1, pickupTime: '16:00' }),
  createPickupCase('delete'),
];
