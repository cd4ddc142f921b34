import { screen } from '@testing-library/react-native';

import { getBody } from '../../support/actors';
import { createFixture, runServerCommand } from '../../support/app/appServer';
import { openAssignment } from '../../support/app/assignmentActions';
import { capturePhotos } from '../../support/app/blogActions';
import { pressControl, renderSignedInApp } from '../../support/app/renderApp';
import { getInstantInDays, insertAssignment } from '../../support/factories/assignments';
import { deliverAppServerPushes, registerDevice } from '../../support/factories/notifications';

test('submits a camera photo on time and notifies the teacher', async () => {
  const fixture = await createFixture();
  const { schoolTeacher, student } = fixture;
  await insertAssignment(fixture, { dueAt: getInstantInDays(1) });
  await registerDevice(schoolTeacher);
  await renderSignedInApp(student);
  await openAssignment();
  await pressControl('Hand in');
  await pressControl('Take photo');
  await capturePhotos(1);
  await pressControl('Done');

  await pressControl('Hand in');

  await screen.findByText('Your teacher has your work');
  expect((await getBody(schoolTeacher.get('/submissions'))).items).toMatchObject([
    { state: 'submitted', late: false, media: [{ kind: 'image' }] },
  ]);
  expect(await deliverAppServerPushes(runServerCommand, schoolTeacher)).toMatchObject([
    { data: { kind: 'submission' } },
  ]);
});
