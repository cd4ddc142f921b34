import { screen } from '@testing-library/react-native';

import { createFixture } from '../../support/app/appServer';
import { capturePhotos, waitForPosts } from '../../support/app/blogActions';
import { pressControl, renderSignedInApp } from '../../support/app/renderApp';

test('queues a post with three photos offline and publishes it on reconnect without a tap', async () => {
  const { teacher, guardian } = await createFixture();
  const device = await renderSignedInApp(teacher);
  device.setOnline(false);
  await pressControl(/Document now/);
  await capturePhotos(3);
  await pressControl('Done');
  await pressControl('Publish');
  await screen.findByText('3 photos · will be sent when you are online');

  device.setOnline(true);

  const [post] = await waitForPosts(guardian, 1);
  expect(post.media).toHaveLength(3);
});
