import { screen } from '@testing-library/react-native';

import { getBody } from '../../support/actors';
import { createFixture, runServerCommand } from '../../support/app/appServer';
import { openAssignment, waitForItems } from '../../support/app/assignmentActions';
import {
  expectText,
  fillField,
  pressControl,
  renderSignedInApp,
  setSwitch,
  waitUntilTextIsGone,
} from '../../support/app/renderApp';
import { buildMarks, insertMatrix } from '../../support/factories/assessments';
import {
  getInstantInDays,
  insertAssignment,
  insertSubmittedSubmission,
} from '../../support/factories/assignments';

let fixture, matrix;

beforeEach(async () => {
  fixture = await createFixture({
    missingStudent: { name: 'Tim Öst', role: 'student', group: 'class' },
  });
  matrix = await insertMatrix(fixture);
  const assignment = await insertAssignment(fixture, { matrixId: matrix.id });
  await insertSubmittedSubmission(fixture.student, assignment, { text: 'Hugos svar' });
  await insertSubmittedSubmission(fixture.classmate, assignment, { text: 'Sagas svar' });
});

async function openReview(studentName) {
  const device = await renderSignedInApp(fixture.schoolTeacher, { size: 'tablet' });
  await openAssignment();
  await pressControl(new RegExp(studentName));
  return device;
}

const waitForStatus = (student, status) =>
  waitForItems(student, '/assignments', [{ studentStatuses: [status] }]);

test('assesses three criteria and opens the next student in 4 taps', async () => {
  await openReview('Hugo Dahl');

  await pressControl(/^Begrepp, Level 1/, 'checkbox');
  await pressControl(/^Samband, Level 2/, 'checkbox');
  await pressControl(/^Dokumentation, Level 3/, 'checkbox');
  await pressControl('Approve and go to next');

  await expectText('Sagas svar');
  await waitForItems(fixture.student, '/assessments', [{ marks: buildMarks(matrix, [0, 1, 2]) }]);
});

test('asks before approving without a level', async () => {
  const device = await openReview('Hugo Dahl');

  await pressControl('Approve and go to next');

  await expectText('Sagas svar');
  expect(device.dialogs.confirm.mock.lastCall[0].title).toBe('Approve without levels?');
});

test('keeps marks in progress with their own student', async () => {
  await openReview('Hugo Dahl');
  await pressControl(/^Samband, Level 2/, 'checkbox');

  await pressControl('Next student');
  await screen.findByText('Sagas svar');
  expect(screen.queryByRole('checkbox', { checked: true })).not.toBeOnTheScreen();
  await pressControl('Previous student');

  expect(await screen.findByRole('checkbox', { name: /^Samband, Level 2/ })).toBeChecked();
});

test('keeps the marks of returned work for its next review', async () => {
  await openReview('Hugo Dahl');
  await pressControl(/^Samband, Level 2/, 'checkbox');
  await fillField('Feedback to the student', 'Utveckla.');
  await pressControl('Return');
  await screen.findByText('Sagas svar');
  const [{ id }] = await waitForItems(fixture.student, '/submissions', [{ state: 'draft' }]);
  await fixture.student.post(`/submissions/${id}/submit`);

  await pressControl(/^Approve/);
  await pressControl(/Hugo Dahl/);

  expect(await screen.findByRole('checkbox', { name: /^Samband, Level 2/ })).toBeChecked();
});

test('asks for a new deadline when work is returned after dueAt', async () => {
  await runServerCommand('setTime', getInstantInDays(2));
  await openReview('Hugo Dahl');
  await fillField('Feedback to the student', 'Utveckla.');
  await pressControl('Return');
  await screen.findByText('New deadline for Hugo');

  await pressControl('Return');

  await waitForStatus(fixture.student, { isReturned: true, isExtended: true, isPastDue: false });
});

test('filters the table to the missing students', async () => {
  await renderSignedInApp(fixture.schoolTeacher);
  await openAssignment();
  await screen.findByText('Hugo Dahl');

  await pressControl('Missing', 'radio');

  await waitUntilTextIsGone('Hugo Dahl');
  expect(screen.getByText('Tim Öst')).toBeOnTheScreen();
});

test('approves a paper submission', async () => {
  await openReview('Tim Öst');

  await pressControl('Record a paper hand-in');
  await pressControl('Approve and go to next');

  await waitForStatus(fixture.missingStudent, { state: 'assessed' });
});

test('excuses a student', async () => {
  await openReview('Tim Öst');

  await setSwitch('Excuse from the assignment', true);

  await waitForStatus(fixture.missingStudent, { isExcused: true });
});

test('asks for a new deadline when dueAt passes during the review', async () => {
  await openReview('Hugo Dahl');
  await fillField('Feedback to the student', 'Utveckla.');
  await runServerCommand('setTime', getInstantInDays(2));

  await pressControl('Return');

  await expectText('New deadline for Hugo');
});

test('approves only after a second look when the matrix changed during the review', async () => {
  await openReview('Hugo Dahl');
  await pressControl(/^Begrepp, Level 1/, 'checkbox');
  const criteria = [{ ...matrix.criteria[0], text: 'Termer' }];
  await getBody(fixture.schoolTeacher.patch(`/matrices/${matrix.id}`, { version: 1, criteria }));

  await pressControl('Approve and go to next');

  await expectText(/The matrix has changed/);
  expect(await screen.findByRole('checkbox', { name: /^Termer, Level 1/ })).toBeChecked();
});
