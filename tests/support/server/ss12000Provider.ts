import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';

export const PROVIDER_TOKEN = 'provider-token';

const PAGE_SIZE = 3;
const startDate = '2025-08-15';

export function createRecord(fields) {
  const meta = { created: '2025-08-01T08:00:00Z', modified: '2025-08-01T08:00:00Z' };
  return { id: randomUUID(), meta, ...fields };
}

export function toReference({ id }) {
  return { id };
}

function createPerson(givenName, familyName, fields = {}) {
  return createRecord({ givenName, familyName, securityMarking: 'Ingen', ...fields });
}

/** A preschool and a school. `collections` holds the named records, so a test can change them. */
export function buildProviderFixture() {
  const preschool = createRecord({
    displayName: 'Förskolan Kotten',
    organisationType: 'Skolenhet',
    schoolTypes: ['FS'],
  });
  const school = createRecord({
    displayName: 'Tallskolan',
    organisationType: 'Skolenhet',
    schoolTypes: ['GR'],
  });

  const guardian = createPerson('Maria', 'Berg', {
    eduPersonPrincipalNames: [`${randomUUID()}@example.se`],
  });
  const otherAdult = createPerson('Gun', 'Berg');
  const responsibles = [
    { person: toReference(guardian), relationType: 'Vårdnadshavare' },
    { person: toReference(otherAdult), relationType: 'Annan ansvarig' },
  ];
  const child = createPerson('Elsa', 'Berg', { birthDate: '2022-05-14', responsibles });
  const student = createPerson('Hugo', 'Berg', {
    civicNo: { value: '20140302TF11' },
    enrolments: [{ enroledAt: toReference(school), schoolType: 'GR', startDate }],
    responsibles,
  });
  const preschoolTeacher = createPerson('Sara', 'Lind');
  const teacher = createPerson('Johan', 'Eriksson');
  const principal = createPerson('Lena', 'Åström');

  const department = createRecord({
    displayName: 'Ekorren',
    groupType: 'Avdelning',
    organisation: toReference(preschool),
    startDate: '2015-01-01',
  });
  const schoolClass = createRecord({
    displayName: '6B',
    groupType: 'Klass',
    organisation: toReference(school),
    startDate,
    groupMemberships: [{ person: toReference(student), startDate }],
  });
  const placement = createRecord({
    child: toReference(child),
    placedAt: toReference(preschool),
    group: toReference(department),
    owners: [toReference(otherAdult)],
    schoolType: 'FS',
    startDate,
    endDate: '2099-07-31',
  });

  const createDuty = (person, organisation, dutyRole, fields = {}) =>
    createRecord({
      person: toReference(person),
      dutyAt: toReference(organisation),
      dutyRole,
      startDate,
      ...fields,
    });
  const preschoolDuty = createDuty(preschoolTeacher, preschool, 'Förskollärare', {
    assignmentRole: [{ group: toReference(department), assignmentRoleType: 'Förskollärare' }],
  });
  const teacherDuty = createDuty(teacher, school, 'Lärare');
  const activity = createRecord({
    displayName: 'Svenska',
    calendarEventsRequired: false,
    organisation: toReference(school),
    groups: [toReference(schoolClass)],
    teachers: [{ duty: toReference(teacherDuty) }],
    startDate,
    endDate: '2098-06-10',
  });

  const collections = {
    organisations: [preschool, school],
    persons: [guardian, otherAdult, child, student, preschoolTeacher, teacher, principal],
    groups: [department, schoolClass],
    placements: [placement],
    duties: [preschoolDuty, teacherDuty, createDuty(principal, school, 'Rektor')],
    activities: [activity],
  };
  return {
    collections,
    school,
    guardian,
    child,
    student,
    teacher,
    department,
    schoolClass,
    placement,
    preschoolDuty,
    activity,
  };
}

/** Serves `collections` in pages. `overrideResponse(collection, offset)` can return `{ status, body }`. */
export async function startProvider(collections, overrideResponse = () => undefined) {
  function createResponse(request) {
    if (request.headers.authorization !== `Bearer ${PROVIDER_TOKEN}`) {
      return { status: 403, body: { code: '403', message: 'Forbidden' } };
    }
    const { pathname, searchParams } = new URL(request.url, 'http://127.0.0.1');
    const name = pathname.replace('/v2.0/', '');
    const offset = Number(searchParams.get('pageToken'));
    const nextOffset = offset + PAGE_SIZE;
    const pageToken = nextOffset < collections[name].length ? String(nextOffset) : null;
    const body = { data: collections[name].slice(offset, nextOffset), pageToken };
    return overrideResponse(name, offset) ?? { status: 200, body };
  }

  const server = createServer((request, response) => {
    const { status, body } = createResponse(request);
    response.writeHead(status, { 'Content-Type': 'application/json' }).end(JSON.stringify(body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    baseUrl: `http://127.0.0.1:${server.address().port}/v2.0`,
    token: PROVIDER_TOKEN,
    stop: () => once(server.close(), 'close'),
  };
}
