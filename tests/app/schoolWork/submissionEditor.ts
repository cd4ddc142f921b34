import { screen } from '@testing-library/react-native';

import { getBody } from '../../support/actors';
import { createFixture, runServerCommand } from '../../support/app/appServer';
import { openAssignment, waitForItems } from '../../support/app/assignmentActions';
import {
  expectText,
  fillField,
  openTab,
  pressControl,
  renderSignedInApp,
} from '../../support/app/renderApp';
import {
  getInstantInDays,
  insertAssignment,
  insertDraftSubmission,
} from '../../support/factories/assignments';

let student, schoolTeacher, assignment, device;

beforeEach(async () => {
  const fixture = await createFixture();
  ({ student, schoolTeacher } = fixture);
  assignment = await insertAssignment(fixture);
  device = await renderSignedInApp(student);
  await openAssignment();
  await pressControl('Hand in');
  await fillField('Your answer', 'Mitt svar');
});

test('disables Hand in while offline and says why', async () => {
  device.setOnline(false);

  await screen.findByText(/You need a connection to hand in/);
  expect(screen.getByRole('button', { name: 'Hand in' })).toBeDisabled();
});

test('sends a draft saved offline on reconnect, without submitting it', async () => {
  device.setOnline(false);
  await pressControl('Save draft');
  await screen.findByText('will be sent when you are online');

  device.setOnline(true);

  await waitForItems(student, '/submissions', [{ state: 'draft', text: 'Mitt svar' }]);
});

test('makes the submission a draft when the editor is closed', async () => {
  await screen.findByText('Saved on the device');

  await pressControl('Close');

  await waitForItems(student, '/submissions', [{ state: 'draft', text: 'Mitt svar' }]);
});

test('submits an edit of a saved draft', async () => {
  await pressControl('Save draft');
  await waitForItems(student, '/submissions', [{ state: 'draft' }]);
  await pressControl('Continue your answer');
  await fillField('Your answer', 'Mitt färdiga svar');

  await pressControl('Hand in');

  await waitForItems(student, '/submissions', [{ state: 'submitted', text: 'Mitt färdiga svar' }]);
});

test('keeps the work when the deadline passes while the editor is open', async () => {
  await runServerCommand('setTime', getInstantInDays(2));

  await pressControl('Hand in');

  await screen.findByText(/The deadline has passed.*Your work is kept/);
  await waitForItems(student, '/submissions', [{ state: 'draft', text: 'Mitt svar' }]);
});

test('offers both versions when another device has saved first', async () => {
  await insertDraftSubmission(student, assignment, { text: 'Från plattan' });
  await pressControl('Save draft');

  await pressControl('Compare the versions');

  await expectText('Från plattan');
  expect(screen.getByText('Mitt svar')).toBeOnTheScreen();
});

test('keeps the chosen version when the other one is opened and closed', async () => {
  await insertDraftSubmission(student, assignment, { text: 'Från plattan' });
  await pressControl('Save draft');
  await pressControl('Compare the versions');
  await pressControl('Keep the saved one');
  await pressControl('Continue your answer');

  await pressControl('Close');

  await expectText('Saved under Drafts');
  await waitForItems(student, '/submissions', [{ text: 'Från plattan' }]);
});

test('shows the unsent answer after the assignment has been deleted', async () => {
  await getBody(schoolTeacher.delete(`/assignments/${assignment.id}`));
  await pressControl('Save draft');
  await openTab('Home');
  await pressControl(/1 draft has not been sent/);

  await pressControl('Edit');

  await expectText('This has not been sent');
  expect(screen.getByText('Mitt svar')).toBeOnTheScreen();
});
