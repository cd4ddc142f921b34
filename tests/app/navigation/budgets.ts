import { screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { createFixture } from '../../support/app/appServer';
import { addGalleryPhotos, startPost } from '../../support/app/blogActions';
import { interceptResponses } from '../../support/app/interceptResponses';
import {
  fillField,
  openTab,
  renderSignedInApp,
  restartApp,
  signIn,
} from '../../support/app/renderApp';
import { insertBlogPost, insertPhotoPost } from '../../support/factories/blog';

// Home preloads goals and plans after a few seconds, so that editors have them offline.
const HOME_PATHS = ['/config', '/me', '/children', '/groups', '/feed', '/goals', '/plans'];

test('shows the cached Home before any read has been answered', async () => {
  const fixture = await createFixture();
  await insertBlogPost(fixture, { title: 'Utflykt' });
  const device = await renderSignedInApp(fixture.guardian, { rememberMe: true });
  await screen.findByText('Utflykt');
  await waitFor(async () => expect((await device.storage.listKeys('')).join()).toContain('/feed'));
  interceptResponses(({ method }) => method === 'get' && new Promise(() => {}));

  restartApp(device);
  await signIn(fixture.guardian);

  expect(await screen.findByText('Utflykt')).toBeVisible();
});

test.each([
  ['Blog', 'guardian', '/blog-posts'],
  ['Learning log', 'guardian', '/log-entries'],
  ['Messages', 'guardian', '/threads'],
  ['Assignments', 'student', '/assignments'],
])('opens %s with one request', async (tabName, actorName, path) => {
  const paths = [];
  interceptResponses(({ method, url }) => method === 'get' && paths.push(url));
  await renderSignedInApp((await createFixture())[actorName]);

  await openTab(tabName);
  await screen.findByText(/^No .* yet$/);

  expect(paths.filter(sentPath => !HOME_PATHS.includes(sentPath))).toEqual([path]);
});

test('shows only thumbnails in a list', async () => {
  const fixture = await createFixture();
  await insertPhotoPost(fixture, [], { title: 'Utflykt' });
  await renderSignedInApp(fixture.guardian);

  await openTab('Blog');
  await screen.findByText('Utflykt');

  const uris = screen.UNSAFE_getAllByType(Image).map(image => image.props.source.uri);
  expect(uris).toEqual(expect.arrayContaining([expect.stringContaining('/content/thumbnail')]));
  expect(uris.join()).not.toContain('/content/full');
});

test('renders no photo again for a keystroke in an editor', async () => {
  const fixture = await createFixture();
  await insertPhotoPost(fixture);
  await renderSignedInApp(fixture.teacher);
  await startPost('Utflyk');
  await addGalleryPhotos();
  const renderImage = jest.spyOn(Image.prototype, 'render');

  await fillField('Text', 'Hej');
  await fillField('Title', 'Utflykt');

  await screen.findByDisplayValue('Utflykt');
  expect(renderImage).not.toHaveBeenCalled();
});
