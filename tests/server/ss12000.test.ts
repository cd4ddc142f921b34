import { exportRoster } from '@kvist/server/modules/roster/exportRoster';
import { importRoster } from '@kvist/server/modules/roster/importRoster';
import { readProviderRoster } from '@kvist/server/modules/roster/ss12000/readProviderRoster';
import { afterEach, beforeEach, describe, expect, onTestFinished, test, vi } from 'vitest';

import { runCli } from '../support/server/cli';
import {
  buildProviderFixture,
  createRecord,
  PROVIDER_TOKEN,
  startProvider,
  toReference,
} from '../support/server/ss12000Provider';
import { server } from '../support/server/testServer';

let fixture;

beforeEach(() => {
  fixture = buildProviderFixture();
  vi.stubEnv('SS12000_TOKEN', PROVIDER_TOKEN);
});

afterEach(() => vi.unstubAllEnvs());

async function serveFixture(overrideResponse?) {
  const provider = await startProvider(fixture.collections, overrideResponse);
  onTestFinished(provider.stop);
  return provider;
}

async function readRoster(overrideResponse?) {
  return readProviderRoster(await serveFixture(overrideResponse), server.clock);
}

async function listEntries({ id }) {
  return (await readRoster()).entries.filter(entry => entry.personId === id);
}

describe('import-ss12000', () => {
  test('imports every page of a provider', async () => {
    const { child, student, collections } = fixture;

    await runCli('import-ss12000', (await serveFixture()).baseUrl);

    const rows = (await exportRoster(server.db)).split('\n').map(line => line.split(','));
    const importedRows = rows
      .filter(([id]) => collections.persons.some(person => person.id === id))
      .map(cells => [cells[1], ...cells.slice(3, 10), ...cells.slice(13)].filter(Boolean).join());
    expect(new Set(importedRows)).toEqual(
      new Set([
        'Elsa Berg,2022-05-14,child,Förskolan Kotten,preschool,Ekorren,2025-08-15,2099-07-31',
        'Hugo Berg,2014-03-02,student,Tallskolan,school,6B,2025-08-15',
        'Sara Lind,preschoolTeacher,Förskolan Kotten,preschool,Ekorren,2025-08-15',
        'Johan Eriksson,teacher,Tallskolan,school,6B,2025-08-15,2098-06-10',
        'Lena Åström,admin,Tallskolan,school,2025-08-15',
        `Maria Berg,parent,${child.id}`,
        `Maria Berg,parent,${student.id}`,
      ])
    );
  });

  test('names a failed page and changes nothing', async () => {
    const { baseUrl } = await serveFixture((collection, offset) =>
      collection === 'persons' && offset > 0 ? { status: 500, body: {} } : undefined
    );
    const previousRoster = await exportRoster(server.db);

    const result = await runCli('import-ss12000', baseUrl);

    expect(result).toMatchObject({
      exitCode: 1,
      stderr: expect.stringContaining('/persons, page 2: HTTP 500'),
    });
    expect(await exportRoster(server.db)).toBe(previousRoster);
  });

  test('changes nothing the second time', async () => {
    await importRoster(server, await readRoster());

    const summary = await importRoster(server, await readRoster());

    expect(new Set(Object.values(summary).flatMap(Object.values))).toEqual(new Set([0]));
  });
});

describe('errors', () => {
  test('names the record and field of a dangling reference', async () => {
    fixture.placement.group = { id: 'missing' };

    await expect(readRoster()).rejects.toThrow(
      `placements/${fixture.placement.id}, field group: missing is not in /groups`
    );
  });

  test('names the record and field of an invalid value', async () => {
    fixture.child.birthDate = '14/5';

    await expect(readRoster()).rejects.toThrow(`persons/${fixture.child.id}, field birthDate`);
  });

  test('reports a refused token', async () => {
    const provider = { ...(await serveFixture()), token: 'expired' };

    await expect(readProviderRoster(provider, server.clock)).rejects.toThrow('HTTP 403');
  });

  test('stops when a pageToken repeats', async () => {
    const response = { status: 200, body: { data: [], pageToken: '3' } };

    await expect(readRoster(() => response)).rejects.toThrow('pageToken repeats');
  });

  test('refuses an empty provider', async () => {
    await expect(readRoster(() => ({ status: 200, body: { data: [] } }))).rejects.toThrow(
      'no class or department'
    );
  });

  test('warns about an invalid personal number without quoting it', async () => {
    fixture.guardian.civicNo = { value: '198001139290' };

    expect((await readRoster()).warnings).toEqual([
      `persons/${fixture.guardian.id}: civicNo is not a valid personal number and was ignored`,
    ]);
  });

  test('warns about a child without a group', async () => {
    fixture.placement.group = null;

    expect((await readRoster()).warnings).toEqual([expect.stringContaining(fixture.placement.id)]);
  });
});

describe('mapping', () => {
  test.each([
    ['Sekretessmarkering', true],
    ['Skyddad folkbokföring', true],
    ['INGEN', false],
    [undefined, undefined],
  ])('maps securityMarking %s to isProtected %s', async (securityMarking, isProtected) => {
    fixture.child.securityMarking = securityMarking;

    expect(await listEntries(fixture.child)).toMatchObject([{ person: { isProtected } }]);
  });

  test('protects a person who is marked only on a reference', async () => {
    fixture.placement.child.securityMarking = 'Sekretessmarkering';

    expect(await listEntries(fixture.child)).toMatchObject([{ person: { isProtected: true } }]);
  });

  test("does not give an undated member the group's past start date", async () => {
    delete fixture.schoolClass.groupMemberships[0].startDate;

    expect(await listEntries(fixture.student)).toMatchObject([{ startDate: undefined }]);
  });

  test('ends a class membership with the enrolment', async () => {
    fixture.student.enrolments[0].endDate = '2026-01-31';

    expect(await listEntries(fixture.student)).toMatchObject([{ endDate: '2026-01-31' }]);
  });

  test('omits a student whose enrolment is cancelled without a date', async () => {
    fixture.student.enrolments[0].cancelled = true;

    expect(await listEntries(fixture.student)).toEqual([]);
  });

  test("merges a teacher's overlapping activities in one class", async () => {
    const { groups, teachers, startDate } = fixture.activity;
    fixture.collections.activities.push(
      createRecord({ groups, teachers, startDate, endDate: '2099-06-10' })
    );

    expect(await listEntries(fixture.teacher)).toMatchObject([{ endDate: '2099-06-10' }]);
  });

  test('gives a scheduler no access to the assigned group', async () => {
    fixture.preschoolDuty.assignmentRole[0].assignmentRoleType = 'Schemaläggare';

    const entries = await listEntries(fixture.preschoolDuty.person);

    expect(entries.map(entry => entry.group)).toEqual([undefined]);
  });

  test('omits a deceased guardian', async () => {
    fixture.guardian.personStatus = 'Avliden';

    expect(await listEntries(fixture.guardian)).toEqual([]);
  });

  test('splits an organisation that runs a preschool and a school', async () => {
    fixture.department.organisation = toReference(fixture.school);

    expect((await importRoster(server, await readRoster())).schools.added).toBe(2);
  });
});

describe('a placement that changes group and keeps its start date', () => {
  let newGroup;

  beforeEach(async () => {
    const earlierPeriod = createRecord({ startDate: '2024-08-15', endDate: '2025-06-30' });
    fixture.collections.placements.push({ ...fixture.placement, ...earlierPeriod });
    await importRoster(server, await readRoster());
    newGroup = { ...fixture.department, ...createRecord({ displayName: 'Ugglan' }) };
    fixture.collections.groups.push(newGroup);
    fixture.placement.group = toReference(newGroup);
  });

  test.each([1, 2])('starts at the move after %i imports', async importCount => {
    const movedAt = server.clock.getCurrentTime().getTime();

    for (let index = 0; index < importCount; index += 1) {
      await importRoster(server, await readRoster(), { allowRemovals: true });
    }

    const { startsAt } = await server
      .db('memberships')
      .whereIn('groupId', server.db('groups').where({ rosterId: newGroup.id }).select('id'))
      .first();
    expect(Date.parse(startsAt)).toBeGreaterThanOrEqual(movedAt);
  });
});

test.each([
  ['none for an open enrolment', undefined, []],
  ["the enrolment's end", '2098-06-10', [{ leavingDate: '2098-06-10' }]],
])('gives a student whose class ends a leaving date of %s', async (_, endDate, expectedRows) => {
  fixture.schoolClass.endDate = '2097-06-10';
  fixture.student.enrolments[0].endDate = endDate;

  await importRoster(server, await readRoster());

  const rows = await server.db
    .fromRaw('leaving_dates(now())')
    .whereIn('childId', server.db('users').where({ rosterId: fixture.student.id }).select('id'))
    .select('leavingDate');
  expect(rows).toEqual(expectedRows);
});
