import { createFixture } from '../../support/app/appServer';
import { openAssignment, waitForItems } from '../../support/app/assignmentActions';
import {
  expectText,
  fillField,
  openTab,
  pressControl,
  renderSignedInApp,
} from '../../support/app/renderApp';
import { insertAssignment } from '../../support/factories/assignments';
import { insertPhoto } from '../../support/factories/media';

let fixture;

beforeEach(async () => {
  fixture = await createFixture();
});

async function publishWithDueDate(date) {
  await renderSignedInApp(fixture.schoolTeacher);
  await openTab('Assignments');
  await pressControl('Create assignment');
  await fillField('Title', 'Vasatiden');
  await pressControl(/^Due date/);
  await fillField('Due date', date);
  await pressControl('Publish');
}

async function chooseMenuAction(name) {
  await renderSignedInApp(fixture.schoolTeacher);
  await openAssignment();
  await pressControl('Actions for Vattnets kretslopp');
  await pressControl(name);
}

test('shows an error beside a past deadline', async () => {
  await publishWithDueDate('2020-01-15');

  await expectText('Choose a time in the future.');
});

test('copies an assignment with its attachments', async () => {
  const mediaIds = [(await insertPhoto(fixture.schoolTeacher)).id];
  await insertAssignment(fixture, { mediaIds });
  await chooseMenuAction('Copy');
  await fillField('Title', 'Kopia');

  await pressControl('Publish');

  await waitForItems(fixture.student, '/assignments', [
    { title: 'Kopia', mediaIds },
    { title: 'Vattnets kretslopp' },
  ]);
});

test('closes an assignment', async () => {
  await insertAssignment(fixture);

  await chooseMenuAction(/^Close the assignment/);

  await waitForItems(fixture.student, '/assignments', [{ status: 'closed' }]);
});
