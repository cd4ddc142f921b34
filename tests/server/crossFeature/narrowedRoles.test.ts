import { describe, expect, test } from 'vitest';

import { insertChildRecords, listReadableCollections, readPaths } from './familyRecords';
import { getBody } from '../../support/actors';
import { insertAssignment, insertDraftSubmission } from '../../support/factories/assignments';
import { insertBlogPost, insertPhotoPost } from '../../support/factories/blog';
import { insertTalk, putAnswer, updateTalk } from '../../support/factories/developmentTalks';
import { insertLogEntry } from '../../support/factories/learningLog';
import { insertPhoto } from '../../support/factories/media';
import { insertThread } from '../../support/factories/messages';
import { insertPlan, insertReflection } from '../../support/factories/plans';
import { insertWeeklyLetter } from '../../support/factories/weeklyLetters';
import { createFixture } from '../../support/server/fixture';
import { exportPerson } from '../../support/server/privacy';

/** `teacher` and `asGuardian` are one user, who is a guardian of `childKey`. */
async function createTeacherGuardianFixture(childKey) {
  const fixture = await createFixture({ teacher: { guardianOf: [childKey] } });
  return {
    ...fixture,
    teacher: fixture.teacher.withHeaders({ 'X-Role': 'preschoolTeacher' }),
    asGuardian: fixture.teacher.withHeaders({ 'X-Role': 'parent' }),
  };
}

/** Writes "Secret" in everything that is for staff only, and returns the paths that could show it. */
async function insertStaffOnlyRecords(fixture) {
  const { teacher, guardian, child } = fixture;
  const draft = { title: 'Secret', status: 'draft' };
  await insertBlogPost(fixture, draft);
  await insertWeeklyLetter(fixture, draft);
  await insertPlan(fixture, draft);
  await insertLogEntry(teacher, child, draft);
  await insertLogEntry(teacher, child, { staffNote: 'Secret' });
  await insertThread(fixture, { body: 'Secret', participantIds: [guardian.id] }, teacher);
  const plan = await insertPlan(fixture);
  await insertReflection(fixture, plan, { text: 'Secret' });
  const talk = await insertTalk(teacher, child);
  await updateTalk(teacher, talk, { summary: 'Secret' });
  await getBody(putAnswer(guardian, talk, 'Secret'));
  return [
    ...['/feed', '/blog-posts', '/weekly-letters', '/plans', '/log-entries', '/threads'],
    `/plan-reflections?planId=${plan.id}`,
    `/development-talks/${talk.id}`,
    '/search?query=Secret',
  ];
}

describe('a teacher who acts as a guardian', () => {
  test("reads no record about another family's child", async () => {
    const fixture = await createTeacherGuardianFixture('otherChild');

    const records = await insertChildRecords(fixture);

    expect(await listReadableCollections(fixture.asGuardian, records)).toEqual([]);
  });

  test('reads nothing staff-only about their own child', async () => {
    const fixture = await createTeacherGuardianFixture('child');

    const paths = await insertStaffOnlyRecords(fixture);

    expect(await readPaths(fixture.teacher, paths)).toContain('Secret');
    expect(await readPaths(fixture.asGuardian, paths)).not.toContain('Secret');
  });

  test("gets nothing staff-only in their child's export", async () => {
    const fixture = await createTeacherGuardianFixture('child');

    await insertStaffOnlyRecords(fixture);

    expect((await exportPerson(fixture.child, fixture.asGuardian)).text).not.toContain('Secret');
  });

  test('cannot open a restricted photo that they took as staff', async () => {
    const fixture = await createTeacherGuardianFixture('otherChild');

    const { photo } = await insertPhotoPost(fixture, [fixture.child]);

    expect((await fixture.asGuardian.get(`/media/${photo.id}`)).status).toBe(404);
  });
});

describe('child mode', () => {
  test.each(['teacher', 'guardian'])(
    'started by the %s reads only the log and its photos',
    async key => {
      const fixture = await createFixture();
      const childMode = fixture[key].withHeaders({ 'X-Child-Id': fixture.child.id });

      const records = await insertChildRecords(fixture);

      expect(await listReadableCollections(childMode, records)).toEqual(['log-entries', 'media']);
    }
  );

  test('reads nothing staff-only on a staff device', async () => {
    const fixture = await createFixture();

    const paths = await insertStaffOnlyRecords(fixture);

    expect(await readPaths(fixture.childMode, paths)).not.toContain('Secret');
  });

  test("reads none of a sibling's records", async () => {
    const fixture = await createFixture({ guardian: { guardianOf: ['child', 'otherChild'] } });
    const childMode = fixture.guardian.withHeaders({ 'X-Child-Id': fixture.otherChild.id });

    const records = await insertChildRecords(fixture);

    expect(await listReadableCollections(childMode, records)).toEqual([]);
  });
});

test.each(['teacher', 'parent'])(
  "a student's working copy is hidden from their teacher and guardian in the role %s",
  async role => {
    const fixture = await createFixture();
    const { student, schoolTeacher } = fixture;
    const assignment = await insertAssignment(fixture);
    const photo = await insertPhoto(student);
    const submission = await insertDraftSubmission(student, assignment, {
      text: 'Secret',
      attachmentIds: [photo.id],
    });
    await fixture.changeRoster({ schoolTeacher: { guardianOf: ['student'] } });
    const paths = [
      '/feed',
      `/submissions?assignmentId=${assignment.id}`,
      `/submissions/${submission.id}`,
      `/assignments/${assignment.id}/working-copy`,
      `/media/${photo.id}`,
    ];

    const pattern = /Secret|foto\.jpg/;
    expect(await readPaths(student, paths)).toMatch(pattern);
    expect(await readPaths(schoolTeacher.withHeaders({ 'X-Role': role }), paths)).not.toMatch(
      pattern
    );
  }
);
