import { MAX_ATTACHMENT_BYTES } from '@kvist/contract/limits';
import { act, screen } from '@testing-library/react-native';

import { createFixture } from '../../support/app/appServer';
import { createFakeDevice } from '../../support/app/fakeDevice';
import { startChildMode, waitForLogEntries } from '../../support/app/logActions';
import {
  expectText,
  pressControl,
  renderApp,
  renderSignedInApp,
  restartApp,
  signIn,
  submitSignInForm,
} from '../../support/app/renderApp';
import { SHARED_PDF, shareItems, sharePdf } from '../../support/app/shareActions';

let fixture;

beforeEach(async () => {
  fixture = await createFixture();
});

async function chooseLog() {
  await screen.findByText('Where do you want it?');
  await pressControl(/Learning log/);
}

async function listPublishedFileNames() {
  const [entry] = await waitForLogEntries(fixture.guardian, fixture.child, 1);
  return entry.media.map(media => media.fileName);
}

test('continues a share that started the app after sign-in', async () => {
  const device = createFakeDevice();
  await sharePdf(device);
  renderApp({ device });

  await submitSignInForm(fixture.guardian);

  await expectText('Schema.pdf');
});

test('keeps a file that was shared while signed out through a restart', async () => {
  const device = renderApp();
  await screen.findByLabelText('Username');
  await sharePdf(device);

  restartApp(device);
  await submitSignInForm(fixture.guardian);
  await chooseLog();
  await pressControl('Publish');

  expect(await listPublishedFileNames()).toEqual(['Schema.pdf']);
});

test('reopens the draft, and not the chooser, after a restart', async () => {
  const device = await renderSignedInApp(fixture.guardian);
  await shareItems(device, { files: [SHARED_PDF], texts: ['Vecka 3'] });
  await chooseLog();

  restartApp(device);
  await submitSignInForm(fixture.guardian);
  await screen.findByDisplayValue('Vecka 3');
  await pressControl('Publish');

  expect(await listPublishedFileNames()).toEqual(['Schema.pdf']);
});

test('sends what was shared offline when the connection returns', async () => {
  const device = await renderSignedInApp(fixture.guardian);
  act(() => device.setOnline(false));
  await sharePdf(device);
  await chooseLog();
  await pressControl('Publish');

  act(() => device.setOnline(true));

  expect(await listPublishedFileNames()).toEqual(['Schema.pdf']);
});

test.each([
  [
    'Stor.pdf',
    { ...SHARED_PDF, content: Buffer.alloc(MAX_ATTACHMENT_BYTES + 1) },
    'The file is larger than 25 MB.',
  ],
  ['Film.mp4', { mime: 'video/mp4' }, 'This kind of file cannot be attached.'],
])('names %s as refused and keeps the other file', async (fileName, file, reason) => {
  const device = await renderSignedInApp(fixture.guardian);

  await shareItems(device, { files: [{ ...file, fileName }, SHARED_PDF] });

  await expectText(`${fileName}: ${reason}`);
  await chooseLog();
  await pressControl('Publish');
  expect(await listPublishedFileNames()).toEqual(['Schema.pdf']);
});

test('imports a share once when it also brings the app to the foreground', async () => {
  const device = await renderSignedInApp(fixture.guardian);
  const file = await device.createPickedFile(SHARED_PDF);
  act(() => device.setForeground(false));

  await act(async () => {
    device.shares.sendShare({ files: [file] });
    device.setForeground(true);
  });

  expect(await screen.findAllByText('Schema.pdf')).toHaveLength(1);
});

test("does not offer one user's share to the next user", async () => {
  const device = await renderSignedInApp(fixture.guardian);
  await sharePdf(device);
  await screen.findByText('Schema.pdf');

  restartApp(device);
  await signIn(fixture.otherGuardian);
  await shareItems(device, { texts: ['Vecka 3'] });

  await expectText('Vecka 3');
  expect(screen.queryByText('Schema.pdf')).not.toBeOnTheScreen();
});

test('stays in child mode', async () => {
  const device = await startChildMode(fixture);

  await sharePdf(device);

  expect(screen.getByLabelText('Take a photo')).toBeOnTheScreen();
  expect(screen.queryByText('Schema.pdf')).not.toBeOnTheScreen();
});

test('deletes the copies when the chooser is closed', async () => {
  const device = await renderSignedInApp(fixture.guardian);
  await sharePdf(device);
  await screen.findByText('Schema.pdf');

  await pressControl('Close');

  expect(device.files.contents.size).toBe(0);
});
