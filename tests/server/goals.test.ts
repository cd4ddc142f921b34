import { randomUUID } from 'node:crypto';

import { describe, expect, test } from 'vitest';

import { getBody } from '../support/actors';
import {
  findGoal,
  insertGoal,
  insertLogEntry,
  listGoals,
  listLogEntries,
} from '../support/factories/learningLog';
import { runCli, writeTemporaryFile } from '../support/server/cli';
import { createFixture } from '../support/server/fixture';

test('gives a new preschool the 33 goals of Lpfö 18 in both languages', async () => {
  const { teacher } = await createFixture();

  const goals = await listGoals(teacher);

  expect(
    goals.filter(goal => goal.section && goal.areaEn && goal.labelEn && goal.isSummary)
  ).toHaveLength(33);
});

test('gives a school none of the preschool goals', async () => {
  const { schoolTeacher } = await createFixture();

  expect(await findGoal(schoolTeacher, 'Identitet och lek')).toBeUndefined();
});

test('adds a repeated batch once', async () => {
  const { teacher } = await createFixture();
  const goals = ['Duka', 'Torka bord'].map(label => ({ id: randomUUID(), label }));
  const batch = { id: randomUUID(), area: 'Måltid', goals };
  await getBody(teacher.post('/goals/batch', batch));

  await getBody(teacher.post('/goals/batch', batch));

  expect((await listGoals(teacher)).filter(goal => goal.isLocal)).toMatchObject(goals);
});

test('joins an existing area whatever the letter case', async () => {
  const { teacher } = await createFixture();

  expect(await insertGoal(teacher, { area: 'språk' })).toMatchObject({
    area: 'Språk',
    areaEn: 'Language',
  });
});

test('sets lastUsedAt for the user who linked the goal only', async () => {
  const { teacher, colleague, child } = await createFixture();
  await insertLogEntry(teacher, child, { goalIds: [(await findGoal(teacher, 'Språk')).id] });

  expect((await findGoal(teacher, 'Språk')).lastUsedAt).toEqual(expect.any(String));
  expect((await findGoal(colleague, 'Språk')).lastUsedAt).toBeNull();
});

test('keeps a deleted goal on its entries and out of the list', async () => {
  const { teacher, child } = await createFixture();
  const goal = await insertGoal(teacher, { area: 'Måltid' });
  await insertLogEntry(teacher, child, { goalIds: [goal.id] });

  await getBody(teacher.delete(`/goals/${goal.id}`));

  expect(await findGoal(teacher, 'Måltid')).toBeUndefined();
  expect(await listLogEntries(teacher, child)).toMatchObject([{ goalIds: [goal.id] }]);
});

describe('import-goals', () => {
  async function importLines(lines, ...options) {
    return runCli('import-goals', await writeTemporaryFile(lines.join('\n')), ...options);
  }

  function importLocalGoals({ teacher }, ...lines) {
    const schoolRosterId = teacher.rosterId.replace('teacher', 'preschool');
    return importLines(['Skola;Kod;Område;Mål', ...lines.map(line => `${schoolRosterId};${line}`)]);
  }

  test('changes the wording of a goal and keeps its links', async () => {
    const fixture = await createFixture();
    const { teacher, child } = fixture;
    await importLocalGoals(fixture, 'm1;Måltid;Duka');
    await insertLogEntry(teacher, child, { goalIds: [(await findGoal(teacher, 'Måltid')).id] });

    await importLocalGoals(fixture, 'M1;;Duka bordet');

    expect(await listLogEntries(teacher, child)).toMatchObject([
      { goals: [{ area: 'Måltid', label: 'Duka bordet' }] },
    ]);
  });

  test('adds a goal with a school to that school only', async () => {
    const fixture = await createFixture();

    const { stdout } = await importLocalGoals(fixture, 'm1;Måltid;Duka');

    expect(stdout).toContain('1 added');
    expect(await findGoal(fixture.otherSchoolTeacher, 'Måltid')).toBeUndefined();
  });

  test('reports a change to a built-in goal without writing it in a dry run', async () => {
    const { teacher } = await createFixture();

    const { stdout } = await importLines(['code,label', 'lpfo18-2.1-1,Ny lydelse'], '--dry-run');

    expect(stdout).toContain('0 added, 1 changed');
    expect((await listGoals(teacher))[0].isSummary).toBe(true);
  });

  test('lists every error with its row and column, and imports nothing', async () => {
    const fixture = await createFixture();

    const { exitCode, stderr } = await importLocalGoals(
      fixture,
      'm1;Måltid;Duka',
      'm1;Måltid;Diska',
      'm2;;Sopa',
      '1.10;Måltid;Äta'
    );

    expect(exitCode).toBe(1);
    expect(stderr.match(/row \d, column \w+/g)).toEqual([
      'row 3, column code',
      'row 4, column area',
      'row 5, column code',
    ]);
    expect(await findGoal(fixture.teacher, 'Måltid')).toBeUndefined();
  });
});
