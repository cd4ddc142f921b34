import { beforeEach, describe, expect, test } from 'vitest';

import { getBody, listIds } from '../support/actors';
import {
  buildAssignment,
  getInstantInDays,
  insertAssignment,
  insertDraftSubmission,
  insertSubmittedSubmission,
} from '../support/factories/assignments';
import { createFixture } from '../support/server/fixture';
import { server } from '../support/server/testServer';

let fixture, schoolTeacher, student, classmate;

beforeEach(async () => {
  fixture = await createFixture({
    newcomer: { name: 'Tim Öst', role: 'student', group: 'otherClass' },
  });
  ({ schoolTeacher, student, classmate } = fixture);
});

const patchAssignment = ({ id, version }, fields) =>
  schoolTeacher.patch(`/assignments/${id}`, { version, ...fields });
const listFeedAssignments = async actor => (await getBody(actor.get('/feed'))).assignments;

describe('publishing', () => {
  test('refuses a new assignment with a past dueAt', async () => {
    const response = await schoolTeacher.post(
      '/assignments',
      buildAssignment(fixture, { dueAt: getInstantInDays(-1) })
    );

    expect([response.status, response.body.code]).toEqual([400, 'due_at_in_past']);
  });

  test('refuses a draft whose dueAt has passed', async () => {
    const draft = await insertAssignment(fixture, { status: 'draft', dueAt: getInstantInDays(-1) });

    expect((await patchAssignment(draft, { status: 'published' })).body.code).toBe(
      'due_at_in_past'
    );
  });

  test('accepts an edit after the deadline that leaves dueAt unchanged', async () => {
    const assignment = await insertAssignment(fixture);
    server.clock.advanceDays(2);

    expect(
      (await patchAssignment(assignment, { title: 'Ny', dueAt: assignment.dueAt })).status
    ).toBe(200);
  });

  test('refuses a return to status draft', async () => {
    expect(
      (await patchAssignment(await insertAssignment(fixture), { status: 'draft' })).status
    ).toBe(409);
  });
});

test('refuses to delete an assignment that a student has started', async () => {
  const assignment = await insertAssignment(fixture);
  await insertDraftSubmission(student, assignment);

  expect((await schoolTeacher.delete(`/assignments/${assignment.id}`)).status).toBe(409);
});

describe('submission table', () => {
  test('includes students who have not started, in Swedish name order', async () => {
    const assignment = await insertAssignment(fixture);
    await insertSubmittedSubmission(student, assignment);

    const { items } = await getBody(schoolTeacher.get(`/assignments/${assignment.id}/students`));

    expect(items).toMatchObject([
      { studentName: 'Hugo Dahl', state: 'submitted' },
      { studentName: 'Saga Ågren', state: 'notStarted' },
    ]);
  });

  test.each([
    [false, 1],
    [true, 0],
  ])('with isExcused %s, counts %i missing', async (isExcused, missing) => {
    const assignment = await insertAssignment(fixture);
    await insertSubmittedSubmission(student, assignment);
    await getBody(
      schoolTeacher.patch(`/assignments/${assignment.id}/students/${classmate.id}`, { isExcused })
    );

    const { submissionCounts } = await getBody(schoolTeacher.get(`/assignments/${assignment.id}`));

    expect(submissionCounts).toEqual({ assessed: 0, submitted: 1, missing });
  });

  test('keeps an extension when the student is excused', async () => {
    const path = `/assignments/${(await insertAssignment(fixture)).id}/students`;
    const dueAt = getInstantInDays(5);
    await getBody(schoolTeacher.patch(`${path}/${student.id}`, { dueAt }));

    await getBody(schoolTeacher.patch(`${path}/${student.id}`, { isExcused: true }));

    expect((await getBody(schoolTeacher.get(path))).items[0]).toMatchObject({
      dueAt,
      isExcused: true,
    });
  });
});

describe('a move to another class', () => {
  test('gives the student only the assignments that are not yet due', async () => {
    await insertAssignment(fixture);
    const current = await insertAssignment(fixture, { dueAt: getInstantInDays(9) });
    server.clock.advanceDays(3);

    await fixture.changeRoster({ newcomer: { name: 'Tim Öst', role: 'student', group: 'class' } });

    expect(await listIds(fixture.newcomer.get('/assignments'))).toEqual([current.id]);
  });

  test('lets the former teacher approve what was submitted', async () => {
    const { id } = await insertSubmittedSubmission(student, await insertAssignment(fixture));

    await fixture.changeRoster({ student: { group: 'otherClass' } });

    expect((await schoolTeacher.post(`/submissions/${id}/approve`)).body.state).toBe('assessed');
  });
});

describe('Home', () => {
  test('shows a student what is due within 7 days and not submitted', async () => {
    const dueSoon = await insertAssignment(fixture, { dueAt: getInstantInDays(7) });
    await insertAssignment(fixture, { dueAt: getInstantInDays(8) });
    await insertSubmittedSubmission(student, await insertAssignment(fixture));

    expect(await listFeedAssignments(student)).toMatchObject([{ id: dueSoon.id }]);
  });

  test('shows a student their extended deadline after the original one', async () => {
    const { id } = await insertAssignment(fixture);
    const dueAt = getInstantInDays(5);
    await getBody(schoolTeacher.patch(`/assignments/${id}/students/${student.id}`, { dueAt }));
    server.clock.advanceDays(3);

    expect(await listFeedAssignments(student)).toMatchObject([{ id, dueAt }]);
  });

  test('shows a student returned work that is due later than in 7 days', async () => {
    const assignment = await insertAssignment(fixture, { dueAt: getInstantInDays(20) });
    const { id } = await insertSubmittedSubmission(student, assignment);
    await getBody(schoolTeacher.post(`/submissions/${id}/return`, { comment: 'Utveckla.' }));

    expect(await listFeedAssignments(student)).toMatchObject([{ isReturned: true }]);
  });

  test('shows a teacher the work that waits for review after the deadline', async () => {
    const assignment = await insertAssignment(fixture);
    await insertSubmittedSubmission(student, assignment);
    server.clock.advanceDays(3);

    expect(await listFeedAssignments(schoolTeacher)).toMatchObject([
      { id: assignment.id, reviewCount: 1 },
    ]);
  });
});

test("holds no classmate's id in a guardian's list", async () => {
  await insertSubmittedSubmission(classmate, await insertAssignment(fixture));

  const { items } = await getBody(fixture.studentGuardian.get('/assignments'));

  expect(items[0].studentStatuses).toMatchObject([{ studentId: student.id, state: 'notStarted' }]);
});
