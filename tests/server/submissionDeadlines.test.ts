import { randomUUID } from 'node:crypto';

import { toSchoolInstant } from '@kvist/contract/time';
import { beforeEach, describe, expect, test } from 'vitest';

import { getBody } from '../support/actors';
import {
  getInstantInDays,
  insertAssignment,
  insertDraftSubmission,
} from '../support/factories/assignments';
import { createFixture } from '../support/server/fixture';
import { server } from '../support/server/testServer';

let fixture, schoolTeacher, student;

beforeEach(async () => {
  fixture = await createFixture();
  ({ schoolTeacher, student } = fixture);
});

const insertDraft = async assignmentFields =>
  insertDraftSubmission(student, await insertAssignment(fixture, assignmentFields));
const postSubmit = ({ id }, body?) => student.post(`/submissions/${id}/submit`, body);

describe('after dueAt', () => {
  test('returns 409 when allowLate is false', async () => {
    const draft = await insertDraft({ allowLate: false });
    server.clock.advanceDays(2);

    const response = await postSubmit(draft);

    expect([response.status, response.body.code]).toEqual([409, 'past_due']);
  });

  test('sets late when allowLate is true', async () => {
    const draft = await insertDraft({ allowLate: true });
    server.clock.advanceDays(2);

    expect(await getBody(postSubmit(draft))).toMatchObject({ state: 'submitted', late: true });
  });

  test('accepts only the student who has an extension', async () => {
    const assignment = await insertAssignment(fixture);
    const draft = await insertDraftSubmission(student, assignment);
    const otherDraft = await insertDraftSubmission(fixture.classmate, assignment);
    await getBody(
      schoolTeacher.patch(`/assignments/${assignment.id}/students/${student.id}`, {
        dueAt: getInstantInDays(5),
      })
    );
    server.clock.advanceDays(2);

    expect((await postSubmit(draft)).body).toMatchObject({ state: 'submitted', late: false });
    expect((await fixture.classmate.post(`/submissions/${otherDraft.id}/submit`)).status).toBe(409);
  });

  test('accepts work that was returned with a new dueAt', async () => {
    const submission = await getBody(postSubmit(await insertDraft({})));
    server.clock.advanceDays(2);
    await getBody(
      schoolTeacher.post(`/submissions/${submission.id}/return`, {
        comment: 'Utveckla.',
        dueAt: getInstantInDays(5),
      })
    );

    expect((await postSubmit(submission)).body).toMatchObject({ state: 'submitted', late: false });
  });
});

describe('a submission retried after a lost response', () => {
  const listVersions = async ({ id }) =>
    (await getBody(student.get(`/submissions/${id}`))).versions;

  test('succeeds once although the deadline has passed in between', async () => {
    const draft = await insertDraft({ allowLate: false });
    const { submittedAt } = await getBody(postSubmit(draft));
    server.clock.advanceDays(2);

    expect(await getBody(postSubmit(draft))).toMatchObject({ submittedAt, late: false });
    expect(await listVersions(draft)).toHaveLength(1);
  });

  test('succeeds once when both requests arrive together', async () => {
    const draft = await insertDraft({});

    await Promise.all([getBody(postSubmit(draft)), getBody(postSubmit(draft))]);

    expect(await listVersions(draft)).toHaveLength(1);
  });

  test('does not submit again what the teacher has returned in between', async () => {
    const draft = await insertDraft({});
    const body = { requestId: randomUUID() };
    await getBody(postSubmit(draft, body));
    await getBody(schoolTeacher.post(`/submissions/${draft.id}/return`, { comment: 'Utveckla.' }));

    expect(await getBody(postSubmit(draft, body))).toMatchObject({ isReturned: true });
  });
});

describe('a deadline at 16:00 in Stockholm on the day of a daylight saving change', () => {
  test.each([
    ['2094-03-28', '2094-03-28T13:59:00Z', false],
    ['2094-03-28', '2094-03-28T14:01:00Z', true],
    ['2094-10-31', '2094-10-31T14:59:00Z', false],
    ['2094-10-31', '2094-10-31T15:01:00Z', true],
  ])('on %s gives a submission at %s late %s', async (date, instant, expectedLate) => {
    const draft = await insertDraft({ dueAt: toSchoolInstant(date, '16:00'), allowLate: true });
    server.clock.setTime(instant);
    await server.db('sessions').where({ userId: student.id }).update({ lastUsedAt: instant });

    expect((await getBody(postSubmit(draft))).late).toBe(expectedLate);
  });
});

test('refuses a return without a new dueAt that the student could not submit again', async () => {
  const { id } = await getBody(postSubmit(await insertDraft({ allowLate: false })));
  server.clock.advanceDays(2);

  const response = await schoolTeacher.post(`/submissions/${id}/return`, { comment: 'Utveckla.' });

  expect([response.status, response.body.code]).toEqual([409, 'deadline_required']);
});
