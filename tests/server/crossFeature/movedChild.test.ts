import { describe, expect, test } from 'vitest';

import { insertChildRecords, insertStudentRecords, listReadableCollections } from './familyRecords';
import { buildPeriod } from '../../support/dates';
import { insertPhotoPost } from '../../support/factories/blog';
import { insertPlan } from '../../support/factories/plans';
import { getRelativeWeek, insertWeeklyLetter } from '../../support/factories/weeklyLetters';
import { createFixture } from '../../support/server/fixture';

const MOVE = { child: { group: 'otherDepartmentGroup' } };

async function insertPastGroupMaterial(fixture) {
  const { post, photo } = await insertPhotoPost(fixture);
  return {
    'blog-posts': post.id,
    media: photo.id,
    plans: (await insertPlan(fixture, buildPeriod(-14, -7))).id,
    'weekly-letters': (await insertWeeklyLetter(fixture, getRelativeWeek(-2))).id,
  };
}

describe('after a move to another group', () => {
  test('the family keeps everything from before it', async () => {
    const fixture = await createFixture();
    const records = {
      ...(await insertChildRecords(fixture)),
      ...(await insertPastGroupMaterial(fixture)),
    };

    await fixture.changeRoster(MOVE);

    expect(await listReadableCollections(fixture.guardian, records)).toEqual(Object.keys(records));
  });

  test('the family gets nothing that the old group publishes later', async () => {
    const fixture = await createFixture();
    await fixture.changeRoster(MOVE);

    const material = await insertPastGroupMaterial(fixture);

    expect(await listReadableCollections(fixture.guardian, material)).toEqual([]);
  });

  test("the family inherits none of the new group's past material", async () => {
    const fixture = await createFixture();
    const material = await insertPastGroupMaterial(fixture);

    await fixture.changeRoster({ otherDepartmentChild: { group: 'group' } });

    expect(await listReadableCollections(fixture.otherDepartmentGuardian, material)).toEqual([]);
  });

  test("the old staff keep only their team's thread and today's notice", async () => {
    const fixture = await createFixture();
    const records = await insertChildRecords(fixture);

    await fixture.changeRoster(MOVE);

    expect(await listReadableCollections(fixture.colleague, records)).toEqual([
      'attendance-notices',
      'messages',
      'threads',
    ]);
  });

  test("the new staff get everything except the old team's thread", async () => {
    const fixture = await createFixture();
    const records = await insertChildRecords(fixture);

    await fixture.changeRoster(MOVE);

    expect(await listReadableCollections(fixture.otherDepartmentTeacher, records)).toEqual([
      'attendance-notices',
      'comments',
      'development-talks',
      'log-entries',
      'media',
    ]);
  });

  test.each(['student', 'studentGuardian'])(
    '%s keeps the school work of the old class',
    async key => {
      const fixture = await createFixture();
      const records = await insertStudentRecords(fixture);

      await fixture.changeRoster({ student: { group: 'otherClass' } });

      expect(await listReadableCollections(fixture[key], records)).toEqual(Object.keys(records));
    }
  );
});

test('no record follows a child to another school', async () => {
  // The import recognizes a person from another school by name and birth date.
  const birthDate = '2023-05-14';
  const fixture = await createFixture({ child: { birthDate } });
  const records = await insertChildRecords(fixture);

  await fixture.changeRoster({ child: { birthDate, group: 'otherSchoolGroup' } });

  expect(await listReadableCollections(fixture.otherSchoolTeacher, records)).toEqual([]);
});
