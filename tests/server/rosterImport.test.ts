import { randomUUID } from 'node:crypto';

import { addDaysToDate, getStartOfSchoolDate, toSchoolDate } from '@kvist/contract/time';
import { exportRoster } from '@kvist/server/modules/roster/exportRoster';
import { importRoster } from '@kvist/server/modules/roster/importRoster';
import { readRosterFile } from '@kvist/server/modules/roster/rosterFile';
import { beforeEach, expect, test } from 'vitest';

import { runCli, writeTemporaryFile } from '../support/server/cli';
import { createFixture } from '../support/server/fixture';
import { server } from '../support/server/testServer';

// Each # becomes a prefix that is unique to the test.
const HEADER = 'id,name,role,school,school_kind,group,guardian_of,protected,birth_date,group_id';
const TEACHER = '#t,Sara Lind,preschoolTeacher,#Ängen,preschool,Ekorren';
const CHILD = '#c,Elsa Berg,child,#Ängen,preschool,Ekorren';
const GUARDIAN = '#g,Maria Berg,parent,,,,#c';
const NO_CHANGES = { added: 0, changed: 0, ended: 0 };

let prefix;

beforeEach(() => {
  prefix = randomUUID();
});

function writeRoster(rows) {
  return writeTemporaryFile([HEADER, ...rows].join('\n').replaceAll('#', prefix));
}

async function importRows(rows, options = {}) {
  return importRoster(server, await readRosterFile(await writeRoster(rows)), options);
}

async function exportRows() {
  const lines = (await exportRoster(server.db)).split('\n');
  return lines.filter(line => line.startsWith(prefix)).map(line => line.replaceAll(prefix, '#'));
}

test('changes nothing when the same roster is imported again', async () => {
  await importRows([TEACHER, CHILD, GUARDIAN]);

  const summary = await importRows([TEACHER, CHILD, GUARDIAN]);

  expect(Object.values(summary)).toEqual(Array(5).fill(NO_CHANGES));
});

test('writes nothing in a dry run', async () => {
  await importRows([TEACHER], { dryRun: true });

  expect(await exportRows()).toEqual([]);
});

test('refuses to end more than 20% of the memberships', async () => {
  await importRows([TEACHER, CHILD, GUARDIAN]);

  await expect(importRows([TEACHER])).rejects.toThrow('1 of 2 memberships');
});

test('ends the missing memberships and links with allowRemovals', async () => {
  await importRows([TEACHER, CHILD, GUARDIAN]);

  const summary = await importRows([TEACHER], { allowRemovals: true });

  expect(summary).toMatchObject({ memberships: { ended: 1 }, guardian_links: { ended: 1 } });
});

test.each([
  ['', true],
  ['nej', false],
])(
  'sets protection from the cell "%s" to %s for a protected child',
  async (cell, expectedIsProtected) => {
    await importRows([`${CHILD},,ja`]);

    await importRows([`${CHILD},,${cell}`]);

    expect(await server.db('users').where({ rosterId: `${prefix}c` })).toMatchObject([
      { isProtected: expectedIsProtected },
    ]);
  }
);

test('refuses an id from another school when the birth date differs', async () => {
  await importRows([`${CHILD},,,2022-05-14`]);

  await expect(
    importRows(['#c,Elsa Berg,child,#Viken,preschool,Måsen,,,2021-01-01'])
  ).rejects.toThrow('belongs to a person in another school');
});

test("keeps a moved child's guardian when the old school drops the child", async () => {
  await importRows([TEACHER, `${CHILD},,,2020-05-14`, GUARDIAN]);
  await importRows(['#c,Elsa Berg,student,#Björkskolan,school,1A,,,2020-05-14', GUARDIAN]);

  const summary = await importRows([TEACHER], { allowRemovals: true });

  expect(summary.guardian_links).toEqual(NO_CHANGES);
});

test('keeps the memberships of a renamed group that has a group_id', async () => {
  await importRows([`${CHILD},,,,g1`]);

  const summary = await importRows([`${CHILD.replace('Ekorren', 'Räven')},,,,g1`]);

  expect(summary).toMatchObject({ groups: { changed: 1 }, memberships: NO_CHANGES });
});

test('refuses one id with two names', async () => {
  await expect(importRows([CHILD, CHILD.replace('Elsa', 'Nora')])).rejects.toThrow(
    'row 3, column name: Differs from row 2'
  );
});

test('exports a name that looks like a formula as text', async () => {
  await importRows([CHILD.replace('Elsa Berg', '=1+1')]);

  expect(await exportRows()).toEqual([expect.stringContaining("#c,'=1+1,")]);
});

test.each([
  [0, 403],
  [2, 200],
  [5, 403],
])('answers a substitute on day %i with %i', async (dayOffset, expectedStatus) => {
  const today = toSchoolDate(new Date());
  const { colleague } = await createFixture({
    colleague: { startDate: addDaysToDate(today, 2), endDate: addDaysToDate(today, 4) },
  });

  server.clock.setTime(getStartOfSchoolDate(addDaysToDate(today, dayOffset)));

  expect((await colleague.get('/groups')).status).toBe(expectedStatus);
});

test('import-roster prints what it added', async () => {
  const result = await runCli('import-roster', await writeRoster([TEACHER, CHILD, GUARDIAN]));

  expect(result).toMatchObject({ exitCode: 0, stdout: expect.stringContaining('People: 3 added') });
});

test('import-roster fails and writes nothing when one row is invalid', async () => {
  const result = await runCli('import-roster', await writeRoster([TEACHER, GUARDIAN]));

  expect(result).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining('row 3, column guardian_of'),
  });
  expect(await exportRows()).toEqual([]);
});

test('create-activation-codes prints the codes as CSV', async () => {
  const { admin } = await createFixture();

  const { stdout } = await runCli('create-activation-codes', admin.username);

  expect(stdout).toMatch(new RegExp(`^username,code\n${admin.username},\\w{4}-\\w{4}-\\w{4}\n$`));
});
