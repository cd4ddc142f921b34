import { screen } from '@testing-library/react-native';

import { getBody, listIds } from '../../support/actors';
import { createFixture } from '../../support/app/appServer';
import { fillField, pressControl, renderSignedInApp } from '../../support/app/renderApp';
import { buildPeriod } from '../../support/dates';
import { insertNotice, PICKUP } from '../../support/factories/attendance';

test("reports today's absence in two taps from Home", async () => {
  const { guardian, teacher, child } = await createFixture();
  await renderSignedInApp(guardian);

  await pressControl('Absence');
  await pressControl('Report Elsa absent today');

  await screen.findByText('The absence is reported');
  expect(await getBody(teacher.get('/feed'))).toMatchObject({
    todayAttendanceNotices: [{ kind: 'absence', childId: child.id }],
  });
});

test('explains a last day before the first', async () => {
  await renderSignedInApp((await createFixture()).guardian);
  await pressControl('Absence');
  await pressControl('Other days');
  await pressControl(/Last day/);
  await fillField('Last day', buildPeriod(-1).endDate);

  await pressControl('Report absence');

  expect(await screen.findByText('The last day cannot be before the first.')).toBeVisible();
});

test('changes a pickup time', async () => {
  const fixture = await createFixture();
  await insertNotice(fixture, PICKUP);
  await renderSignedInApp(fixture.guardian);
  await pressControl(/Mormor Inga/);

  await pressControl(/^Time/);
  await fillField('Time', '16:15');
  await pressControl('Save changes');

  expect(await screen.findByText('Mormor Inga picks up at 16:15')).toBeVisible();
});

test('cancels a notice', async () => {
  const fixture = await createFixture();
  await insertNotice(fixture);
  await renderSignedInApp(fixture.guardian);
  await pressControl(/^Absent/);

  await pressControl('Remove the notice');

  await screen.findByText('The notice was removed');
  expect(await listIds(fixture.teacher.get('/attendance-notices'))).toEqual([]);
});

test('counts a child whom both guardians reported once on Home', async () => {
  const fixture = await createFixture();
  await insertNotice(fixture);
  await insertNotice(fixture, {}, fixture.coGuardian);
  await insertNotice(fixture, { ...PICKUP, childId: fixture.otherChild.id }, fixture.otherGuardian);

  await renderSignedInApp(fixture.teacher);

  expect(await screen.findByText('1 absent, 1 pickup')).toBeVisible();
  expect(screen.getByText('Elsa · Nora 15:00')).toBeVisible();
});

test('lets staff record an absence for a child in another group', async () => {
  const { departmentTeacher, guardian } = await createFixture();
  await renderSignedInApp(departmentTeacher);
  await pressControl('Absence');
  await pressControl('New absence');
  await pressControl('Child');
  await pressControl(/Elsa Berg/, 'radio');

  await pressControl('Report absence');

  await screen.findByText('The absence is reported');
  expect(await listIds(guardian.get('/attendance-notices'))).toHaveLength(1);
});
