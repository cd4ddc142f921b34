import { screen } from '@testing-library/react-native';

import { createFixture, runServerCommand } from '../../support/app/appServer';
import { openAssignment } from '../../support/app/assignmentActions';
import { expectText, pressControl, renderSignedInApp } from '../../support/app/renderApp';
import {
  getInstantInDays,
  insertAssignment,
  insertDraftSubmission,
} from '../../support/factories/assignments';

let student, assignment;

// Only the server's clock passes the deadline, so the device's clock cannot be what decides.
beforeEach(async () => {
  const fixture = await createFixture();
  student = fixture.student;
  assignment = await insertAssignment(fixture, { dueAt: getInstantInDays(1), allowLate: false });
  await runServerCommand('setTime', getInstantInDays(2));
});

test('disables Hand in and says why', async () => {
  await renderSignedInApp(student);

  await openAssignment();

  await expectText(/The deadline has passed/);
  expect(screen.getByRole('button', { name: 'Hand in' })).toBeDisabled();
});

test('disables Hand in for work that is already started', async () => {
  await insertDraftSubmission(student, assignment, { text: 'Nästan klar' });
  await renderSignedInApp(student);
  await openAssignment();

  await pressControl('Continue your answer');

  await screen.findByDisplayValue('Nästan klar');
  expect(screen.getByText(/The deadline has passed/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Hand in' })).toBeDisabled();
});
