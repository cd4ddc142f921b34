import { submissionCommented } from '@kvist/server/modules/submissions/notifications';
import { beforeEach, expect, test } from 'vitest';

import { getBody } from '../support/actors';
import { insertAssessment, insertMatrix } from '../support/factories/assessments';
import { insertAssignment, insertSubmittedSubmission } from '../support/factories/assignments';
import { insertComment } from '../support/factories/blog';
import { getPushToken, registerDevice } from '../support/factories/notifications';
import { createFixture } from '../support/server/fixture';
import { server } from '../support/server/testServer';

const FAMILY = ['student', 'studentGuardian'];
const OTHER_FAMILY = ['classmate', 'classmateGuardian'];
const ACTOR_KEYS = ['schoolTeacher', 'otherClassTeacher', ...FAMILY, ...OTHER_FAMILY];

let fixture;

beforeEach(async () => {
  fixture = await createFixture();
  for (const key of ACTOR_KEYS) await registerDevice(fixture[key]);
});

async function listNotifiedKeys(title) {
  await server.runJobs();
  return ACTOR_KEYS.flatMap(key => {
    const pushes = server.pushSender.listPushes(getPushToken(fixture[key]));
    return pushes.filter(push => push.title === title).map(() => key);
  });
}

async function insertSubmission() {
  return insertSubmittedSubmission(fixture.student, await insertAssignment(fixture));
}

test('notifies the class once, when a draft is published', async () => {
  const { id } = await insertAssignment(fixture, { status: 'draft' });
  await getBody(
    fixture.schoolTeacher.patch(`/assignments/${id}`, { version: 1, status: 'published' })
  );
  await getBody(fixture.schoolTeacher.patch(`/assignments/${id}`, { version: 2, title: 'Ny' }));

  expect(await listNotifiedKeys('Ny uppgift')).toEqual([...FAMILY, ...OTHER_FAMILY]);
});

test('notifies the teacher once of a retried submission', async () => {
  const { id } = await insertSubmission();
  await getBody(fixture.student.post(`/submissions/${id}/submit`));

  expect(await listNotifiedKeys('Ny inlämning')).toEqual(['schoolTeacher']);
});

test.each([
  ['return', 'En uppgift har återlämnats'],
  ['approve', 'Ny bedömning'],
])("notifies only the student's family of %s", async (action, title) => {
  const { id } = await insertSubmission();
  await getBody(fixture.schoolTeacher.post(`/submissions/${id}/${action}`, { comment: 'Bra.' }));

  expect(await listNotifiedKeys(title)).toEqual(FAMILY);
});

test("notifies only the student's family of a formative assessment", async () => {
  await insertAssessment(fixture, await insertMatrix(fixture));

  expect(await listNotifiedKeys('Ny bedömning')).toEqual(FAMILY);
});

test.each([
  ['schoolTeacher', FAMILY],
  ['student', ['schoolTeacher']],
])('addresses a comment by %s to %j', async (authorKey, expectedKeys) => {
  const comment = await insertComment(fixture[authorKey], await insertSubmission(), {
    parentType: 'submission',
  });

  const { recipients } = await submissionCommented.findAudience(server, comment.id);

  expect(new Set(recipients.map(({ userId }) => userId))).toEqual(
    new Set(expectedKeys.map(key => fixture[key].id))
  );
});

test('sends one reminder, to those who are missing', async () => {
  const { assignmentId } = await insertSubmission();
  await getBody(fixture.schoolTeacher.post(`/assignments/${assignmentId}/remind`));
  await getBody(fixture.schoolTeacher.post(`/assignments/${assignmentId}/remind`));

  expect(await listNotifiedKeys('Påminnelse om en uppgift')).toEqual(OTHER_FAMILY);
});

// Daylight saving starts on 28 March. The deadline is 23:30 that day, and the extension 00:30 the next.
test.each([
  ['2094-03-27T14:00:00Z', OTHER_FAMILY],
  ['2094-03-28T14:00:00Z', FAMILY],
])(
  'at %s, notifies those whose own deadline is tomorrow in Stockholm',
  async (instant, expectedKeys) => {
    const { id } = await insertAssignment(fixture, { dueAt: '2094-03-28T21:30:00Z' });
    await getBody(
      fixture.schoolTeacher.patch(`/assignments/${id}/students/${fixture.student.id}`, {
        dueAt: '2094-03-28T22:30:00Z',
      })
    );
    server.clock.setTime(instant);
    await server
      .db('sessions')
      .whereIn(
        'userId',
        ACTOR_KEYS.map(key => fixture[key].id)
      )
      .update({ lastUsedAt: instant });

    await server.runJobs('notifyAssignmentsDueTomorrow');

    expect(await listNotifiedKeys('En uppgift ska lämnas in i morgon')).toEqual(expectedKeys);
  }
);
