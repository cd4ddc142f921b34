import { screen, waitFor } from '@testing-library/react-native';

import { createFixture } from '../../support/app/appServer';
import { startPost, waitForPosts } from '../../support/app/blogActions';
import {
  expectText,
  fillField,
  pressControl,
  renderSignedInApp,
} from '../../support/app/renderApp';
import { connectDrive } from '../../support/authorization';

let fixture, device;

beforeEach(async () => {
  fixture = await createFixture();
  await connectDrive(fixture.teacher, 'google');
  device = await renderSignedInApp(fixture.teacher);
});

async function openDriveInEditor(driveName) {
  await startPost('Utflykt');
  await pressControl('Add');
  await pressControl(driveName);
}

/** After this the server answers reconnect_required, as it does for a dead grant. */
const removeGrant = () => fixture.teacher.delete('/drives/google/connection');

test('connects a drive in Settings', async () => {
  await pressControl('Settings');

  await pressControl(/OneDrive/);

  await screen.findByText('OneDrive is connected');
  await waitFor(() => expect(screen.getAllByText('Connected')).toHaveLength(2));
});

test('disconnects a drive in Settings', async () => {
  await pressControl('Settings');

  await pressControl('Disconnect');

  await waitFor(() => expect(screen.getAllByText('Not connected')).toHaveLength(2));
});

test('connects a drive from the editor', async () => {
  await openDriveInEditor('OneDrive');

  await pressControl('Connect');

  await expectText('Matsedel.xlsx');
});

test('publishes copies of files from two directories', async () => {
  await openDriveInEditor('Google Drive');
  await pressControl(/Matsedel.xlsx/, 'checkbox');
  await pressControl('Bilder från skogen');
  await pressControl(/Snigeln.jpg/, 'checkbox');
  await pressControl('Add (2)');
  await screen.findByLabelText('Edit photo 1');

  await pressControl('Publish');

  const [post] = await waitForPosts(fixture.guardian, 1);
  expect(post.media.map(({ fileName }) => fileName)).toEqual(['Matsedel.xlsx', 'Snigeln.jpg']);
});

test('searches the whole drive', async () => {
  await openDriveInEditor('Google Drive');

  await fillField('Search your files', 'spår');

  await expectText('Spår i snön.jpg');
});

test('stores no drive listing on the device', async () => {
  await openDriveInEditor('Google Drive');
  await pressControl('Bilder från skogen');
  await screen.findByText('Snigeln.jpg');

  expect([...device.storage.values.values()].join()).not.toContain('Matsedel');
});

describe('when the grant dies while browsing', () => {
  beforeEach(async () => {
    await openDriveInEditor('Google Drive');
    await screen.findByText('Bilder från skogen');
    await removeGrant();
    await pressControl('Bilder från skogen');
    await screen.findByText('Reconnect Google Drive');
  });

  test('continues in the same directory after a reconnect', async () => {
    await pressControl('Reconnect');

    await expectText('Snigeln.jpg');
  });

  test('keeps the cached documents', () => {
    expect(device.documents.clearCache).not.toHaveBeenCalled();
  });
});

test('keeps the draft and attaches the file after a reconnect', async () => {
  await openDriveInEditor('Google Drive');
  await pressControl(/Matsedel.xlsx/, 'checkbox');
  await removeGrant();
  await pressControl('Add (1)');

  await pressControl('Reconnect Google Drive');

  expect(await screen.findByLabelText('Remove Matsedel.xlsx')).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Utflykt');
});
