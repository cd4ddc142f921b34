import { screen } from '@testing-library/react-native';

import { createFixture } from '../../support/app/appServer';
import { openAssignment, waitForItems } from '../../support/app/assignmentActions';
import { openTab, pressControl, renderSignedInApp } from '../../support/app/renderApp';
import { insertMatrix } from '../../support/factories/assessments';
import { insertAssignment, insertSubmittedSubmission } from '../../support/factories/assignments';

test("shows the approved levels on the student's Progress screen", async () => {
  const fixture = await createFixture();
  const { schoolTeacher, student } = fixture;
  const assignment = await insertAssignment(fixture, {
    matrixId: (await insertMatrix(fixture)).id,
  });
  await insertSubmittedSubmission(student, assignment);
  await renderSignedInApp(schoolTeacher);
  await openAssignment();
  await pressControl(/Hugo Dahl/);
  await pressControl(/^Begrepp, Level 2/, 'checkbox');
  await pressControl(/^Samband, Level 3/, 'checkbox');

  await pressControl('Approve');

  await waitForItems(student, '/submissions', [{ state: 'assessed' }]);
  screen.unmount();
  await renderSignedInApp(student);
  await openTab('Progress');
  // Once in the subject's card and once in the timeline.
  expect(await screen.findAllByText('Level 2 of 3: Begrepp 2')).toHaveLength(2);
  expect(screen.getAllByText('Level 3 of 3: Samband 3')).toHaveLength(2);
});
