import { screen } from '@testing-library/react-native';

import { createFixture } from '../../support/app/appServer';
import { openAssignment } from '../../support/app/assignmentActions';
import { addGalleryPhotos, startPost, waitForPosts } from '../../support/app/blogActions';
import { openTab, pressControl, renderSignedInApp } from '../../support/app/renderApp';
import { insertAssignment } from '../../support/factories/assignments';

let fixture;

beforeEach(async () => {
  fixture = await createFixture({
    teacher: { group: ['group', 'departmentGroup'] },
    schoolTeacher: { group: ['class', 'otherClass'] },
  });
});

test("asks about the active group's children when its photos go to another group", async () => {
  const device = await renderSignedInApp(fixture.teacher);
  await startPost('Besök');
  await addGalleryPhotos();
  await pressControl(/^Group/);
  await pressControl('Ugglan', 'radio');

  await pressControl('Publish');

  await waitForPosts(fixture.departmentGuardian, 1);
  expect(device.dialogs.confirm).toHaveBeenCalledWith(
    expect.objectContaining({ message: expect.stringMatching(/Alva.*Elsa/) })
  );
});

test('closes the submission table when the teacher switches group', async () => {
  await insertAssignment(fixture, { groupId: fixture.groupIds.otherClass });
  await renderSignedInApp(fixture.schoolTeacher);
  await openAssignment();
  await openTab('Home');

  await pressControl(/4A/);
  await pressControl('6B', 'radio');
  await openTab('Assignments');

  expect(await screen.findByText('No assignments yet')).toBeVisible();
});
