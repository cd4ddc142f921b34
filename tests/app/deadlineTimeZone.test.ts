/**
 * @jest-environment <rootDir>/tests/support/app/timeZoneEnvironment.cjs
 * @jest-environment-options {"timeZone": "Pacific/Auckland"}
 */
import { screen } from '@testing-library/react-native';

import { createFixture } from '../support/app/appServer';
import { openAssignment, waitForItems } from '../support/app/assignmentActions';
import {
  expectText,
  fillField,
  openTab,
  pressControl,
  renderSignedInApp,
} from '../support/app/renderApp';
import { insertAssignment } from '../support/factories/assignments';

beforeAll(() => {
  expect(new Date('2094-01-01T00:00:00Z').getHours()).toBe(13);
});

test('shows deadlines in Stockholm time on both sides of the end of daylight saving', async () => {
  const fixture = await createFixture();
  await insertAssignment(fixture, { dueAt: '2094-10-30T14:00:00Z' });
  await insertAssignment(fixture, { dueAt: '2094-10-31T15:00:00Z' });
  await renderSignedInApp(fixture.student);

  await openTab('Assignments');

  await expectText('30 Oct 2094 16:00');
  expect(screen.getByText('31 Oct 2094 16:00')).toBeOnTheScreen();
});

test('keeps 16:00 in Stockholm when a deadline moves across the start of daylight saving', async () => {
  const fixture = await createFixture();
  await insertAssignment(fixture, { dueAt: '2094-03-27T15:00:00Z' });
  await renderSignedInApp(fixture.schoolTeacher);
  await openAssignment();
  await pressControl('Actions for Vattnets kretslopp');
  await pressControl('Edit');
  await pressControl(/^Due date/);
  await fillField('Due date', '2094-03-28');

  await pressControl('Save changes');

  await waitForItems(fixture.student, '/assignments', [{ dueAt: '2094-03-28T14:00:00.000Z' }]);
});
