import { screen } from '@testing-library/react-native';

import { createFixture } from '../../support/app/appServer';
import { openAssignment, waitForItems } from '../../support/app/assignmentActions';
import { fillField, openTab, pressControl, renderSignedInApp } from '../../support/app/renderApp';
import { insertAssessment, insertMatrix } from '../../support/factories/assessments';
import { insertAssignment } from '../../support/factories/assignments';
import { insertSchoolPlan } from '../../support/factories/plans';

let fixture, matrix, plan;

beforeEach(async () => {
  fixture = await createFixture();
  matrix = await insertMatrix(fixture);
  plan = await insertSchoolPlan(fixture, { matrixId: matrix.id });
});

test("shows a student's mark in the plan's matrix", async () => {
  await insertAssessment(fixture, matrix);
  await renderSignedInApp(fixture.student);

  await pressControl('Planning');
  await pressControl(/^Vatten/);

  expect(await screen.findByRole('checkbox', { checked: true })).toHaveAccessibleName(
    /^Begrepp, Level 2/
  );
});

test('creates an assignment with the plan and its matrix', async () => {
  await renderSignedInApp(fixture.schoolTeacher);
  await openTab('Planning');
  await pressControl(/^Vatten/);

  await pressControl('New assignment');
  await fillField('Title', 'Moln');
  await pressControl('Publish');

  await waitForItems(fixture.student, '/assignments', [{ planId: plan.id, matrixId: matrix.id }]);
});

test("shows in a student's editor what they typed in a second one, opened through the plan", async () => {
  await insertAssignment(fixture, { planId: plan.id });
  await renderSignedInApp(fixture.student);
  await openAssignment();
  await pressControl('Hand in');
  await pressControl(new RegExp(`^${plan.title}\\b`));
  await pressControl(/^Vattnets kretslopp/);
  await pressControl('Hand in');
  await fillField('Your answer', 'Solen värmer.');

  await pressControl('Close');
  await pressControl('Back');
  await pressControl('Back');

  expect(await screen.findByLabelText('Your answer')).toHaveDisplayValue('Solen värmer.');
});
