import { MAX_ATTACHMENT_BYTES } from '@kvist/contract/limits';
import { screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { createFixture } from '../../support/app/appServer';
import { waitForItems } from '../../support/app/assignmentActions';
import {
  addGalleryPhotos,
  capturePhotos,
  startPost,
  waitForPosts,
} from '../../support/app/blogActions';
import {
  expectText,
  fillField,
  openTab,
  pressControl,
  renderSignedInApp,
  restartApp,
  setWindowSize,
  submitSignInForm,
} from '../../support/app/renderApp';
import { insertPhotoPost } from '../../support/factories/blog';
import { answerPhotoPermission, PDF_CONTENT } from '../../support/factories/media';

test('publishes three photos in six taps from Home', async () => {
  const { teacher, guardian, child } = await createFixture({
    coGuardian: null,
    otherGuardian: null,
    otherChild: null,
  });
  await answerPhotoPermission(guardian, child, 'group');
  const device = await renderSignedInApp(teacher);

  for (const name of [/Document now/, 'Capture', 'Capture', 'Capture', 'Done', 'Publish'])
    await pressControl(name);

  expect((await waitForPosts(guardian, 1))[0].media).toHaveLength(3);
  expect(device.dialogs.confirm).not.toHaveBeenCalled();
});

test('does not ask again about the photos of a published post', async () => {
  const fixture = await createFixture();
  await insertPhotoPost(fixture, [], { title: 'Skogsdag' });
  const device = await renderSignedInApp(fixture.teacher);
  await openTab('Blog');
  await pressControl('Actions for Skogsdag');
  await pressControl('Edit');
  await fillField('Title', 'Sjödag');

  await pressControl('Save changes');

  await waitForItems(fixture.guardian, '/blog-posts', [{ title: 'Sjödag' }]);
  expect(device.dialogs.confirm).not.toHaveBeenCalled();
});

test.each([
  ['online', true],
  ['offline', false],
])('offers photos saved for later as a source in the editor, %s', async (_, isOnline) => {
  const { teacher } = await createFixture();
  const device = await renderSignedInApp(teacher);
  await pressControl(/Document now/);
  device.setOnline(isOnline);
  await capturePhotos(2);
  await pressControl('Save and write later');

  await startPost('Senare');
  await pressControl('Add');
  await pressControl('Unsorted photos');
  await pressControl('Photo 2', 'checkbox');
  await pressControl('Add (1)');
  await pressControl('Publish');
  device.setOnline(true);

  expect((await waitForPosts(teacher, 1))[0].media).toHaveLength(1);
});

test('does not offer to save only the photos of a post that has text', async () => {
  await renderSignedInApp((await createFixture()).teacher);
  await pressControl(/Document now/);
  await pressControl('Done');
  await fillField('Title', 'Is');

  await pressControl('Take photo');
  await capturePhotos(1);

  await screen.findByText('1 photo');
  expect(screen.queryByText('Save and write later')).not.toBeOnTheScreen();
});

describe('a new post', () => {
  let fixture, device;

  beforeEach(async () => {
    fixture = await createFixture();
    device = await renderSignedInApp(fixture.teacher);
    await startPost('Utflykt');
  });

  test('sends reordered and captioned photos', async () => {
    device.pickers.pickPhotos.mockResolvedValue([
      await device.createPickedFile({ fileName: 'å.jpg' }),
      await device.createPickedFile({ fileName: 'ö.jpg' }),
    ]);
    await addGalleryPhotos();

    await pressControl('Edit photo 2');
    await pressControl('Move earlier');
    await fillField('Caption', 'Först');
    await pressControl('Done');
    await pressControl('Publish');

    expect((await waitForPosts(fixture.guardian, 1))[0].media).toMatchObject([
      { fileName: 'ö.jpg', caption: 'Först' },
      { fileName: 'å.jpg' },
    ]);
  });

  test('keeps the tags of a rotated photo', async () => {
    await addGalleryPhotos();
    await pressControl('Edit photo 1');
    await pressControl(/Nora Ek/, 'checkbox');

    await pressControl('Rotate');
    await pressControl('Done');
    await pressControl('Publish');

    expect(device.images.convertImage).toHaveBeenLastCalledWith(expect.any(String), {
      format: 'jpeg',
      rotationDegrees: 90,
    });
    expect((await waitForPosts(fixture.teacher, 1))[0].media).toMatchObject([
      { taggedChildIds: [fixture.otherChild.id] },
    ]);
  });

  test('hides a restricted photo in the preview', async () => {
    await addGalleryPhotos();
    await pressControl('Edit photo 1');
    await pressControl(/Nora Ek/, 'checkbox');
    await pressControl('Done');

    await pressControl('Preview');

    await expectText(/1 photo is hidden here/);
  });

  test('stays open when a restricted child appears in an untagged photo', async () => {
    await addGalleryPhotos();
    device.dialogs.confirm.mockResolvedValue(false);

    await pressControl('Publish');

    await waitFor(() =>
      expect(device.dialogs.confirm.mock.lastCall[0].message).toContain('Elsa and Nora')
    );
    expect(screen.getByLabelText('Title')).toBeOnTheScreen();
  });

  test('names a file over 25 MB and keeps the others', async () => {
    const mime = 'application/pdf';
    device.pickers.pickDocuments.mockResolvedValue([
      await device.createPickedFile({
        fileName: 'stor.pdf',
        mime,
        content: Buffer.alloc(MAX_ATTACHMENT_BYTES + 1),
      }),
      await device.createPickedFile({ fileName: 'liten.pdf', mime, content: PDF_CONTENT }),
    ]);

    await pressControl('Add');
    await pressControl('Choose a file');

    await expectText('stor.pdf: The file is larger than 25 MB.');
    await expectText('liten.pdf');
  });

  test('refuses a title over 120 characters inline', async () => {
    await fillField('Title', 'a'.repeat(121));

    await pressControl('Publish');

    await expectText('At most 120 characters.');
  });

  test('keeps typed text through rotation', async () => {
    await fillField('Text', 'Vi gick till sjön');

    setWindowSize('tablet');

    expect(await screen.findByLabelText('Text')).toHaveDisplayValue('Vi gick till sjön');
  });

  test('reopens with the picked photo after the app was killed in the picker', async () => {
    device.pickers.pickPhotos.mockReturnValue(new Promise(() => {}));
    await pressControl('Add');
    await pressControl('Choose from the gallery');

    device.pickers.listPendingPhotos.mockResolvedValue([await device.createPickedFile()]);
    restartApp(device);
    await submitSignInForm(fixture.teacher);

    expect(await screen.findByLabelText('Edit photo 1')).toBeOnTheScreen();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Utflykt');
  });

  test('finds its photos after the document directory has changed', async () => {
    await addGalleryPhotos();

    device.files.documentDirectory = 'file:///documents-2/';
    restartApp(device);
    await submitSignInForm(fixture.teacher);

    const photo = (await screen.findByLabelText('Edit photo 1')).findByType(Image);
    expect(photo.props.source.uri).toContain('documents-2');
  });

  test('is not published on reconnect when it was only saved', async () => {
    device.setOnline(false);
    await pressControl('Save draft');
    await startPost('Publicerad');
    await pressControl('Publish');

    device.setOnline(true);

    await waitForPosts(fixture.colleague, 2);
    expect(await waitForPosts(fixture.guardian, 1)).toMatchObject([{ title: 'Publicerad' }]);
  });

  test('is sent once, with its latest text, when edited in the queue', async () => {
    device.setOnline(false);
    await pressControl('Publish');
    await pressControl('Actions for Utflykt');
    await pressControl('Edit');
    await fillField('Title', 'Rättad');
    await pressControl('Publish');

    device.setOnline(true);

    expect(await waitForPosts(fixture.guardian, 1)).toMatchObject([
      { title: 'Rättad', version: 1 },
    ]);
  });

  test('deletes its files when discarded from Drafts', async () => {
    await addGalleryPhotos();
    await pressControl('Close');
    await openTab('Home');
    await pressControl(/1 draft has not been sent/);

    await pressControl('Discard');

    await waitFor(() => expect(device.files.contents.size).toBe(0));
  });
});

test('stays in the editor when a photo fails to be added after Publish was pressed', async () => {
  const { teacher } = await createFixture();
  const device = await renderSignedInApp(teacher);
  let failConversion;
  const conversion = new Promise((_, reject) => (failConversion = reject));
  device.images.convertImage.mockReturnValueOnce(conversion);
  await startPost('Utflykt');
  await pressControl('Add');
  await pressControl('Choose from the gallery');
  await waitFor(() => expect(device.images.convertImage).toHaveBeenCalled());
  await pressControl('Publish');

  failConversion(new Error('Out of memory'));

  await pressControl('Retry');
  await screen.findByLabelText('Edit photo 1');
  await pressControl('Publish');
  expect((await waitForPosts(teacher, 1))[0].media).toHaveLength(1);
});
