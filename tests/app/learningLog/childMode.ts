import { NavigationContainer } from '@react-navigation/native';
import { screen } from '@testing-library/react-native';

import { createFixture } from '../../support/app/appServer';
import { PIN, startChildMode, waitForLogEntries } from '../../support/app/logActions';
import {
  enterPin,
  expectText,
  fillField,
  pressControl,
  restartApp,
} from '../../support/app/renderApp';
import { insertPhotoPost } from '../../support/factories/blog';

test('saves a photo in three taps offline, and sends it as the child for approval', async () => {
  const fixture = await createFixture();
  const device = await startChildMode(fixture, { isOnline: false });

  await pressControl('Take a photo');
  await pressControl('Capture');
  await pressControl('Save');

  await screen.findByLabelText('Photo 1');
  device.setOnline(true);
  expect(await waitForLogEntries(fixture.teacher, fixture.child, 1)).toMatchObject([
    { authorId: fixture.child.id, isAwaitingApproval: true },
  ]);
});

test('saves a text post', async () => {
  const fixture = await createFixture();
  await startChildMode(fixture);
  await pressControl('ABC, write');
  await fillField('Write here', 'MAMMA');

  await pressControl('Save');

  const [entry] = await waitForLogEntries(fixture.guardian, fixture.child, 1);
  expect(JSON.stringify(entry.body)).toContain('MAMMA');
});

test("shows the group's photos, but not another child's restricted one", async () => {
  const fixture = await createFixture();
  await insertPhotoPost(fixture, [], { title: 'Skogen' });
  await insertPhotoPost(fixture, [fixture.otherChild], { title: 'Nora' });
  await startChildMode(fixture);

  await pressControl('Our photos', 'radio');

  await screen.findByLabelText('Skogen');
  expect(screen.queryByLabelText('Nora')).not.toBeOnTheScreen();
});

test('mounts no navigator that a link, share or notification could open', async () => {
  await startChildMode(await createFixture());

  expect(screen.UNSAFE_queryAllByType(NavigationContainer)).toHaveLength(0);
});

test("returns to the adult's app with the PIN", async () => {
  await startChildMode(await createFixture());
  await pressControl('Leave child mode');

  await enterPin(PIN);

  await screen.findAllByRole('tab');
  expect(screen.UNSAFE_queryAllByType(NavigationContainer)).toHaveLength(1);
});

test('refuses the right PIN directly after five wrong ones', async () => {
  await startChildMode(await createFixture());
  await pressControl('Leave child mode');
  for (const digit of '13579') {
    await enterPin(digit.repeat(4));
  }

  await enterPin(PIN);

  await expectText(/Too many attempts/);
});

test('asks for the PIN before the sign-in screen after a restart', async () => {
  const device = await startChildMode(await createFixture(), { rememberMe: true });

  restartApp(device);

  await screen.findByText('Enter your PIN.');
  expect(screen.queryByLabelText('Username')).not.toBeOnTheScreen();
  await enterPin(PIN);
  expect(await screen.findByLabelText('Username')).toBeOnTheScreen();
});

test('forgets the saved credentials when the PIN is forgotten after a restart', async () => {
  restartApp(await startChildMode(await createFixture(), { rememberMe: true }));

  await pressControl('I have forgotten the PIN');

  expect(await screen.findByLabelText('Password')).toHaveDisplayValue('');
});

test('offers no link to the settings when the camera is denied', async () => {
  const device = await startChildMode(await createFixture());
  device.camera.requestPermission.mockResolvedValue(false);

  await pressControl('Take a photo');

  await screen.findByText('Ask an adult to allow the camera.');
  expect(screen.queryByRole('button', { name: /settings/i })).not.toBeOnTheScreen();
});
