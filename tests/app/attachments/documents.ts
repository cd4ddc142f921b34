import { screen, waitFor } from '@testing-library/react-native';

import { createFixture } from '../../support/app/appServer';
import { startPost } from '../../support/app/blogActions';
import { openDocumentPost, renderDocumentPost } from '../../support/app/documentActions';
import {
  expectText,
  pressControl,
  renderSignedInApp,
  restartApp,
  signOut,
} from '../../support/app/renderApp';
import { startUnreachableServer } from '../../support/app/unreachableServer';
import { PDF_CONTENT } from '../../support/factories/media';

async function reopenPostOffline(device) {
  device.setOnline(false);
  restartApp(device, { apiUrl: await startUnreachableServer() });
  await pressControl('Sign in');
  await openDocumentPost();
}

test('opens a document offline after it has been opened once', async () => {
  const { device } = await renderDocumentPost('Schema.pdf', PDF_CONTENT, { rememberMe: true });
  await pressControl(/Schema.pdf/);
  await screen.findByText(/%PDF/);

  await reopenPostOffline(device);
  await pressControl(/Schema.pdf/);

  await expectText(/%PDF/);
});

test('explains that a document that was never opened needs a connection', async () => {
  const { device } = await renderDocumentPost('Schema.pdf', PDF_CONTENT, { rememberMe: true });
  await screen.findByText('Schema.pdf');

  await reopenPostOffline(device);
  await pressControl(/Schema.pdf/);

  await expectText(/This is not saved on the device/);
});

test('deletes an opened document on sign-out', async () => {
  const { device, media } = await renderDocumentPost('Schema.pdf', PDF_CONTENT);
  await pressControl(/Schema.pdf/);
  await screen.findByText(/%PDF/);
  await pressControl('Back');
  await pressControl('Back');

  await signOut();

  await waitFor(async () =>
    expect(await device.documents.findCachedDocument(media)).toBeUndefined()
  );
});

test('does not open a document of a post that has been deleted', async () => {
  const { fixture, post } = await renderDocumentPost('Schema.pdf', PDF_CONTENT);
  await expectText('Nobody has commented yet.');
  await fixture.teacher.delete(`/blog-posts/${post.id}`);

  await pressControl(/Schema.pdf/);

  await expectText('Not available');
});

test('prints an office file as the HTML that was rendered', async () => {
  const { device } = await renderDocumentPost('Lista.docx', Buffer.from('Packlista'));
  await pressControl(/Lista.docx/);

  await pressControl('Print');

  expect(device.printer.printHtml).toHaveBeenCalledWith('<p>Packlista</p>');
});

test.each([
  ['Brev.odt', 'This type of file cannot be shown here'],
  ['Trasig.pdf', 'The file seems to be damaged'],
])('offers another app for %s', async (fileName, expectedMessage) => {
  const { device } = await renderDocumentPost(fileName, Buffer.from('text'));
  await pressControl(new RegExp(fileName));
  await screen.findByText(expectedMessage);

  await pressControl('Open in another app');

  expect(device.documents.openInAnotherApp).toHaveBeenCalledWith(
    expect.objectContaining({ fileName })
  );
});

test("opens a draft's document before it is uploaded", async () => {
  const device = await renderSignedInApp((await createFixture()).teacher);
  const file = { fileName: 'Schema.pdf', mime: 'application/pdf', content: PDF_CONTENT };
  device.pickers.pickDocuments.mockResolvedValue([await device.createPickedFile(file)]);
  await startPost('Utflykt');
  await pressControl('Add');
  await pressControl('Choose a file');

  await pressControl(/^Schema.pdf/);

  await expectText(/%PDF/);
});
