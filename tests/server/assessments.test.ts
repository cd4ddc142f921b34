import { randomUUID } from 'node:crypto';

import { beforeEach, describe, expect, test } from 'vitest';

import { getBody, listIds } from '../support/actors';
import {
  buildAssessment,
  buildCriterion,
  buildMarks,
  buildMatrix,
  insertAssessment,
  insertMatrix,
} from '../support/factories/assessments';
import { createFixture } from '../support/server/fixture';
import { server } from '../support/server/testServer';

let fixture, schoolTeacher, student, matrix;

beforeEach(async () => {
  fixture = await createFixture();
  ({ schoolTeacher, student } = fixture);
  matrix = await insertMatrix(fixture);
});

const assessLevels = levelIndexes =>
  insertAssessment(fixture, matrix, { marks: buildMarks(matrix, levelIndexes) });
const getProgress = () => getBody(student.get('/progress', { studentId: student.id }));
const getMatrixProgress = async () => (await getProgress()).subjects[0].matrices[0];
const replaceCriteria = criteria =>
  getBody(schoolTeacher.patch(`/matrices/${matrix.id}`, { version: 1, criteria }));

describe('matrices', () => {
  test.each([
    [2, 400],
    [3, 201],
    [5, 201],
    [6, 400],
  ])('answers %i levels with status %i', async (levelCount, expectedStatus) => {
    const input = buildMatrix({ criteria: [buildCriterion('Begrepp', levelCount)] });

    expect((await schoolTeacher.post('/matrices', input)).status).toBe(expectedStatus);
  });

  test('leaves progress unchanged when the matrix is edited', async () => {
    await assessLevels([2, 1, 0]);
    const expectedProgress = await getProgress();

    await replaceCriteria([{ ...buildCriterion('Ändrat', 5), id: matrix.criteria[0].id }]);

    expect(await getProgress()).toEqual(expectedProgress);
  });

  test('leaves progress unchanged when the matrix is deleted', async () => {
    await assessLevels([2]);
    const expectedProgress = await getProgress();

    await getBody(schoolTeacher.delete(`/matrices/${matrix.id}`));

    expect(await getProgress()).toEqual(expectedProgress);
  });
});

describe('invalid assessments', () => {
  test.each([
    [
      'a level index past the last level',
      () => ({ marks: buildMarks(matrix, [3]) }),
      'mark_outside_matrix',
    ],
    ['an unknown criterion', () => ({ marks: { [randomUUID()]: 0 } }), 'mark_outside_matrix'],
    ['no mark and no comment', () => ({ marks: {}, comment: ' ' }), 'empty_assessment'],
  ])('refuses %s and stores nothing', async (_, buildFields, expectedCode) => {
    const response = await schoolTeacher.post(
      '/assessments',
      buildAssessment(fixture, matrix, buildFields())
    );

    expect([response.status, response.body.code]).toEqual([400, expectedCode]);
    expect(await listIds(student.get('/assessments'))).toEqual([]);
  });

  test('refuses an assessment of a preschool child', async () => {
    const input = buildAssessment(fixture, matrix, { studentId: fixture.child.id });

    const response = await fixture.teacher.post('/assessments', input);

    expect([response.status, response.body.code]).toEqual([403, 'preschool_assessment']);
  });
});

test("leaves a classmate's assessments out of an unfiltered list", async () => {
  await assessLevels([1]);

  expect(await listIds(fixture.classmateGuardian.get('/assessments'))).toEqual([]);
});

describe('progress', () => {
  test('holds the latest and the previous level of each criterion', async () => {
    await assessLevels([0, 1]);
    await assessLevels([2]);

    const { marks, previousMarks } = await getMatrixProgress();

    expect(marks).toEqual(buildMarks(matrix, [2, 1]));
    expect(previousMarks).toEqual(buildMarks(matrix, [0]));
  });

  test('follows a correction of an earlier assessment', async () => {
    const { id } = await assessLevels([0]);
    await assessLevels([2]);

    await getBody(
      schoolTeacher.patch(`/assessments/${id}`, { version: 1, marks: buildMarks(matrix, [1]) })
    );

    expect((await getMatrixProgress()).previousMarks).toEqual(buildMarks(matrix, [1]));
  });

  test('falls back to the earlier level when the latest assessment is deleted', async () => {
    await assessLevels([0]);
    const { id } = await assessLevels([2]);

    await getBody(schoolTeacher.delete(`/assessments/${id}`));

    expect((await getMatrixProgress()).marks).toEqual(buildMarks(matrix, [0]));
  });

  test('reports no previous level after the level count has changed', async () => {
    await assessLevels([2]);
    await replaceCriteria([{ ...buildCriterion('Begrepp', 5), id: matrix.criteria[0].id }]);
    await assessLevels([3]);

    expect((await getMatrixProgress()).previousMarks).toEqual({});
  });

  test.each([
    ['/progress', 'progress.read'],
    ['/assessments', 'assessment.read'],
  ])('audits a read of %s', async (path, action) => {
    await assessLevels([1]);

    await getBody(fixture.studentGuardian.get(path, { studentId: student.id }));

    const events = await server.db('auditEvents').where({ action, targetId: student.id });
    expect(events).toMatchObject([{ actorUserId: fixture.studentGuardian.id }]);
  });
});

describe('one criterion across the class', () => {
  const buildBatch = levelIndexes => ({
    id: randomUUID(),
    matrixId: matrix.id,
    criterionId: matrix.criteria[0].id,
    levelIndexes,
  });

  test('appears in the class overview', async () => {
    await getBody(
      schoolTeacher.post(
        '/assessments/batch',
        buildBatch({ [student.id]: 2, [fixture.classmate.id]: 0 })
      )
    );

    const { items } = await getBody(
      schoolTeacher.get(`/matrices/${matrix.id}/class-overview`, {
        groupId: fixture.groupIds.class,
      })
    );

    expect(items.map(row => row.marks)).toEqual([buildMarks(matrix, [2]), buildMarks(matrix, [0])]);
  });

  test('creates no second assessment when the batch is retried', async () => {
    const batch = buildBatch({ [student.id]: 2 });
    await getBody(schoolTeacher.post('/assessments/batch', batch));

    await getBody(schoolTeacher.post('/assessments/batch', batch));

    expect(await listIds(student.get('/assessments'))).toHaveLength(1);
  });

  test('stores nothing when one student is out of scope', async () => {
    const response = await schoolTeacher.post(
      '/assessments/batch',
      buildBatch({ [student.id]: 2, [fixture.child.id]: 0 })
    );

    expect(response.status).toBe(404);
    expect(await listIds(student.get('/assessments'))).toEqual([]);
  });
});

describe('after an edit of the matrix', () => {
  test('refuses marks that were set in the earlier version', async () => {
    await replaceCriteria(matrix.criteria.slice(0, 2));

    const input = buildAssessment(fixture, matrix, { matrixVersion: matrix.version });
    const response = await schoolTeacher.post('/assessments', input);

    expect([response.status, response.body.code]).toEqual([409, 'matrix_changed']);
  });

  test.each([
    ['keeps a mark whose level was reworded', ([first, , third]) => [first, 'Ny', third], [1]],
    ['omits a mark whose level has moved', ([, second, third]) => [second, third, 'Ny'], []],
  ])('the class overview %s', async (_, changeLevels, expectedLevelIndexes) => {
    await assessLevels([1]);
    const [criterion] = matrix.criteria;

    await replaceCriteria([{ ...criterion, levels: changeLevels(criterion.levels) }]);

    const query = { groupId: fixture.groupIds.class };
    const { items } = await getBody(
      schoolTeacher.get(`/matrices/${matrix.id}/class-overview`, query)
    );
    expect(items[0].marks).toEqual(buildMarks(matrix, expectedLevelIndexes));
  });
});
