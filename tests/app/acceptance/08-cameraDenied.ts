import { screen } from '@testing-library/react-native';

import { createFixture } from '../../support/app/appServer';
import { startPost, waitForPosts } from '../../support/app/blogActions';
import { pressControl, renderSignedInApp } from '../../support/app/renderApp';

let fixture, device;

beforeEach(async () => {
  fixture = await createFixture();
  device = await renderSignedInApp(fixture.teacher);
  device.camera.requestPermission.mockResolvedValue(false);
  await startPost('Utflykt');
  await pressControl('Take photo');
});

test('explains the refusal and links to the device settings', async () => {
  await screen.findByText(/may not use the camera/);

  await pressControl('Open settings');

  expect(device.system.openSettings).toHaveBeenCalled();
});

test('still uploads from the gallery', async () => {
  await pressControl('Choose from the gallery');
  await screen.findByLabelText('Edit photo 1');
  await pressControl('Publish');

  const [post] = await waitForPosts(fixture.guardian, 1);
  expect(post.media).toHaveLength(1);
});
