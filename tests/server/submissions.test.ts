import { beforeEach, describe, expect, test } from 'vitest';

import { getBody, listIds } from '../support/actors';
import { buildMarks, insertMatrix } from '../support/factories/assessments';
import {
  getInstantInDays,
  buildSubmission,
  insertAssignment,
  insertDraftSubmission,
  insertSubmittedSubmission,
} from '../support/factories/assignments';
import { insertPhoto } from '../support/factories/media';
import { createFixture } from '../support/server/fixture';
import { server } from '../support/server/testServer';

let fixture, schoolTeacher, student, matrix, assignment;

beforeEach(async () => {
  fixture = await createFixture();
  ({ schoolTeacher, student } = fixture);
  matrix = await insertMatrix(fixture);
  assignment = await insertAssignment(fixture, { matrixId: matrix.id });
});

const getSubmission = (actor, { id }) => getBody(actor.get(`/submissions/${id}`));
const patchSubmission = ({ id, version }, fields) =>
  student.patch(`/submissions/${id}`, { version, ...fields });
const returnSubmission = ({ id }) =>
  getBody(schoolTeacher.post(`/submissions/${id}/return`, { comment: 'Utveckla.' }));
const saveWorkingCopy = fields =>
  student.patch(`/assignments/${assignment.id}/working-copy`, fields);

describe.each(['schoolTeacher', 'studentGuardian'])('the working copy is hidden from %s', key => {
  const SITUATIONS = {
    'before the first hand-in': content => insertDraftSubmission(student, assignment, content),
    async 'after Return'(content) {
      const returned = await returnSubmission(await insertSubmittedSubmission(student, assignment));
      return getBody(patchSubmission(returned, content));
    },
    async 'after a paper hand-in'(content) {
      await insertDraftSubmission(student, assignment, content);
      return getBody(
        schoolTeacher.post(`/assignments/${assignment.id}/students/${student.id}/paper-submission`)
      );
    },
  };

  test.each(Object.entries(SITUATIONS))('%s', async (_, insertWorkingCopy) => {
    const photo = await insertPhoto(student);
    const submission = await insertWorkingCopy({
      text: 'Privat utkast',
      attachmentIds: [photo.id],
    });

    const bodies = [
      await getSubmission(fixture[key], submission),
      await getBody(fixture[key].get('/submissions')),
    ];

    expect(JSON.stringify(bodies)).not.toMatch(new RegExp(`Privat utkast|${photo.id}`));
    expect((await fixture[key].get(`/media/${photo.id}`)).status).toBe(404);
  });
});

describe('saving', () => {
  test('writes an audit event for each save', async () => {
    const submission = await insertDraftSubmission(student, assignment);
    await getBody(patchSubmission(submission, { text: 'Ny' }));

    const actions = await server
      .db('auditEvents')
      .where({ targetId: submission.id })
      .orderBy('createdAt')
      .pluck('action');

    expect(actions).toEqual(['submission.create', 'submission.update']);
  });

  test('refuses a second submission for the same assignment', async () => {
    await insertDraftSubmission(student, assignment);

    expect((await student.post('/submissions', buildSubmission(assignment))).status).toBe(409);
  });

  test('reports a version conflict when two devices start at once', async () => {
    const responses = await Promise.all(
      ['Telefon', 'Platta'].map(text => saveWorkingCopy({ version: 0, text }))
    );

    expect(responses.map(({ body }) => body.code ?? body.state).sort()).toEqual([
      'draft',
      'version_conflict',
    ]);
  });

  test("refuses another user's media", async () => {
    const photo = await insertPhoto(fixture.classmate);

    expect((await saveWorkingCopy({ version: 0, attachmentIds: [photo.id] })).status).toBe(404);
  });
});

test('refuses an empty submission and keeps the draft', async () => {
  const submission = await insertDraftSubmission(student, assignment, { text: ' ' });

  const response = await student.post(`/submissions/${submission.id}/submit`);

  expect([response.status, response.body.code]).toEqual([400, 'empty_submission']);
  expect((await getSubmission(student, submission)).state).toBe('draft');
});

describe('Return', () => {
  let photo, returned;

  beforeEach(async () => {
    photo = await insertPhoto(student);
    returned = await returnSubmission(
      await insertSubmittedSubmission(student, assignment, {
        text: 'Ett',
        attachmentIds: [photo.id],
      })
    );
  });

  test('gives the student a draft with the submitted content and the comment', async () => {
    expect(await getSubmission(student, returned)).toMatchObject({
      state: 'draft',
      isReturned: true,
      text: 'Ett',
      attachmentIds: [photo.id],
      events: [{ type: 'returned', comment: 'Utveckla.' }, { type: 'submitted' }],
    });
  });

  test('keeps the earlier version after the next submission', async () => {
    await getBody(patchSubmission(returned, { text: 'Två', attachmentIds: [] }));
    await getBody(student.post(`/submissions/${returned.id}/submit`));

    expect((await getSubmission(schoolTeacher, returned)).versions).toMatchObject([
      { text: 'Två', media: [] },
      { text: 'Ett', media: [{ id: photo.id }] },
    ]);
  });

  test('is unread for each user until they open it', async () => {
    const hasUnreadFeedback = async actor =>
      (await getBody(actor.get(`/assignments/${assignment.id}`))).studentStatuses[0]
        .hasUnreadFeedback;

    await getBody(student.post(`/submissions/${returned.id}/read`));

    expect(await hasUnreadFeedback(student)).toBe(false);
    expect(await hasUnreadFeedback(fixture.studentGuardian)).toBe(true);
  });
});

describe('Approve', () => {
  let submission;
  const approveLevels = levelIndexes =>
    schoolTeacher.post(`/submissions/${submission.id}/approve`, {
      marks: buildMarks(matrix, levelIndexes),
    });

  beforeEach(async () => {
    submission = await insertSubmittedSubmission(student, assignment);
  });

  test('refuses a mark outside the matrix and leaves the state', async () => {
    expect((await approveLevels([3])).body.code).toBe('mark_outside_matrix');
    expect((await getSubmission(student, submission)).state).toBe('submitted');
  });

  test('creates one assessment when it is retried', async () => {
    await getBody(approveLevels([1, 2]));

    await getBody(approveLevels([1, 2]));

    expect(await listIds(student.get('/assessments'))).toHaveLength(1);
  });

  test('refuses other marks for an assessed submission', async () => {
    await getBody(approveLevels([1]));

    expect((await approveLevels([2])).status).toBe(409);
  });
});

test("lists an older returned assignment on the student's first page only", async () => {
  const pagedFixture = await createFixture();
  const older = await insertAssignment(pagedFixture);
  const newer = await insertAssignment(pagedFixture, { dueAt: getInstantInDays(2) });
  const { id } = await insertSubmittedSubmission(pagedFixture.student, older);
  await getBody(pagedFixture.schoolTeacher.post(`/submissions/${id}/return`, { comment: 'Mer.' }));

  const getPage = cursor => getBody(pagedFixture.student.get('/assignments', { limit: 1, cursor }));
  const firstPage = await getPage();

  expect(firstPage.items).toMatchObject([{ id: newer.id }, { id: older.id }]);
  expect((await getPage(firstPage.nextCursor)).items).toEqual([]);
});
