import { addDays } from 'date-fns/addDays';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { getBody } from '../support/actors';
import { buildMarks, insertMatrix } from '../support/factories/assessments';
import { insertAssignment } from '../support/factories/assignments';
import { createFixture } from '../support/server/fixture';
import { server } from '../support/server/testServer';

/** The only state changes that the rules allow, as "from action to". */
const ALLOWED_TRANSITIONS = [
  'notStarted saveText draft',
  'notStarted clearText draft',
  'notStarted recordPaper submitted',
  'draft recordPaper submitted',
  'draft submit submitted',
  'submitted return draft',
  'submitted approve assessed',
];

function saveText({ student, path, submission }, text) {
  return student.patch(`${path}/working-copy`, { version: submission?.version ?? 0, text });
}

function setStatus({ schoolTeacher, path, assignment }, status) {
  return schoolTeacher.patch(path, { version: assignment.version, status });
}

/** Before a submission exists, the request goes to an id that is not one. */
function postAction(actor, { submission, assignment }, action, body?) {
  return actor.post(`/submissions/${(submission ?? assignment).id}/${action}`, body);
}

const ACTIONS = {
  saveText: step => saveText(step, `Text ${step.index}`),
  clearText: step => saveText(step, ''),
  submit: step => postAction(step.student, step, 'submit'),
  return: step =>
    postAction(step.schoolTeacher, step, 'return', { comment: `Retur ${step.index}` }),
  approve: step =>
    postAction(step.schoolTeacher, step, 'approve', {
      marks: buildMarks(step.matrix, [step.index % 4]),
    }),
  approveAsStudent: step => postAction(step.student, step, 'approve'),
  recordPaper: ({ schoolTeacher, student, path }) =>
    schoolTeacher.post(`${path}/students/${student.id}/paper-submission`),
  extend: ({ schoolTeacher, student, path }) =>
    schoolTeacher.patch(`${path}/students/${student.id}`, {
      dueAt: addDays(server.clock.getCurrentTime(), 1),
    }),
  close: step => setStatus(step, 'closed'),
  reopen: step => setStatus(step, 'published'),
  passDeadline: ({ status }) =>
    server.clock.setTime(Math.max(Date.parse(status.dueAt), server.clock.getCurrentTime()) + 1000),
};

// The actions of the main path are repeated, so that long sequences reach every state.
const actionArbitrary = fc.constantFrom(
  ...Object.keys(ACTIONS),
  ...['saveText', 'saveText', 'submit', 'submit', 'submit', 'return']
);

async function loadSnapshot(student, path) {
  const assignment = await getBody(student.get(path));
  const [status] = assignment.studentStatuses;
  const submission =
    status.submissionId && (await getBody(student.get(`/submissions/${status.submissionId}`)));
  return { assignment, status, submission, versions: submission?.versions ?? [] };
}

function expectValidSubmit(before, after) {
  const [{ text, submittedAt, late }] = after.versions;
  expect(before.assignment.status).toBe('published');
  expect(text).not.toBe('');
  expect(late).toBe(new Date(submittedAt) > new Date(before.status.dueAt));
  expect(late && !before.assignment.allowLate).toBe(false);
}

function expectValidStep(before, action, after) {
  const hasSubmitted = before.status.state !== 'submitted' && after.status.state === 'submitted';
  expect(after.versions.slice(hasSubmitted ? 1 : 0)).toEqual(before.versions);
  expect(Boolean(after.submission?.assessment)).toBe(after.status.state === 'assessed');
  if (hasSubmitted && action === 'submit') expectValidSubmit(before, after);
}

test('no sequence of actions reaches a forbidden state', { timeout: 180_000 }, async () => {
  const fixture = await createFixture();
  const matrix = await insertMatrix(fixture);
  const startTime = addDays(new Date(), 1);
  const observedTransitions = new Set();

  async function runSequence(allowLate, actions) {
    server.clock.setTime(startTime);
    const { id } = await insertAssignment(fixture, {
      allowLate,
      matrixId: matrix.id,
      dueAt: addDays(startTime, 1),
    });
    const path = `/assignments/${id}`;
    let before = await loadSnapshot(fixture.student, path);
    for (const [index, action] of actions.entries()) {
      const response = await ACTIONS[action]({ ...fixture, ...before, matrix, path, index });
      const after = await loadSnapshot(fixture.student, path);
      if (response && !response.ok) {
        expect(response.status).toBeLessThan(500);
        expect(after).toEqual(before);
      }
      if (after.status.state !== before.status.state) {
        const transition = `${before.status.state} ${action} ${after.status.state}`;
        expect(ALLOWED_TRANSITIONS).toContain(transition);
        observedTransitions.add(transition);
      }
      expectValidStep(before, action, after);
      before = after;
    }
  }

  await fc.assert(
    fc.asyncProperty(
      fc.boolean(),
      fc.array(actionArbitrary, { maxLength: 16, size: 'max' }),
      runSequence
    ),
    {
      seed: 1,
      numRuns: 30,
      examples: [
        [false, ['saveText', 'submit', 'return', 'recordPaper', 'approve']],
        [false, ['clearText', 'submit']],
        [false, ['recordPaper', 'return', 'saveText', 'passDeadline', 'submit']],
      ],
    }
  );

  expect(observedTransitions).toEqual(new Set(ALLOWED_TRANSITIONS));
});
