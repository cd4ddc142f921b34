import { screen, waitFor } from '@testing-library/react-native';

import { getBody, TEST_PASSWORD } from '../../support/actors';
import { createFixture } from '../../support/app/appServer';
import { startPost, waitForPosts } from '../../support/app/blogActions';
import {
  enterPin,
  expectText,
  fillField,
  openTab,
  pressControl,
  renderApp,
  renderAppAndSignIn,
  restartApp,
  setSwitch,
  signIn,
  signOut,
  submitSignInForm,
} from '../../support/app/renderApp';
import { startUnreachableServer } from '../../support/app/unreachableServer';
import { insertBlogPost, insertPhotoPost } from '../../support/factories/blog';

const getStoredText = storage => [...storage.values.values()].join();

async function queuePostOffline(device) {
  device.setOnline(false);
  await startPost('Saras inlägg');
  await pressControl('Publish');
  await screen.findByText('will be sent when you are online');
}

test('shows a wrong password inline', async () => {
  const { teacher } = await createFixture();
  renderApp();

  await submitSignInForm(teacher, 'wrong');

  await expectText('Wrong username or password.');
});

test('offers Retry when the server is unreachable', async () => {
  renderApp({ apiUrl: await startUnreachableServer() });

  await submitSignInForm({ username: 'sara' });

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

test('stores nothing in the keystore without Remember me', async () => {
  const device = await renderAppAndSignIn((await createFixture()).teacher);

  expect(device.keystore.values.size).toBe(0);
});

test('signs in with an activation code', async () => {
  const { teacher, guardian } = await createFixture();
  const { code } = await getBody(teacher.post(`/users/${guardian.id}/activation-code`));
  renderApp();

  await pressControl('I have an activation code');
  await fillField('Activation code', code);
  await fillField('Username', guardian.username);
  await fillField('New password', 'blåbärssoppa');
  await pressControl('Save and sign in');

  await expectText('About Elsa');
});

test('opens the role chosen in the school picker', async () => {
  const { teacher } = await createFixture({ teacher: { guardianOf: ['departmentChild'] } });
  renderApp();
  await submitSignInForm(teacher);

  await pressControl(/Guardian/, 'radio');

  await expectText('About Alva');
});

test('opens a cached post and its photo after a restart without a network', async () => {
  const fixture = await createFixture();
  await insertPhotoPost(fixture, [], { title: 'Skogsdag' });
  const device = await renderAppAndSignIn(fixture.guardian, { rememberMe: true });
  await waitFor(() => expect(getStoredText(device.storage)).toContain('Skogsdag'));

  device.setOnline(false);
  restartApp(device, { apiUrl: await startUnreachableServer() });
  await pressControl('Sign in');
  await pressControl(/Skogsdag/);

  expect(await screen.findByLabelText('Photo 1')).toBeOnTheScreen();
});

test('clears cached records and images on sign-out', async () => {
  const fixture = await createFixture();
  await insertBlogPost(fixture, { title: 'Skogsdag' });
  const device = await renderAppAndSignIn(fixture.guardian);
  await screen.findByText('Skogsdag');

  await signOut();

  await waitFor(() => expect(device.images.clearCache).toHaveBeenCalled());
  expect(getStoredText(device.storage)).not.toContain('Skogsdag');
});

test('forgets the saved credentials when asked to at sign-out', async () => {
  await renderAppAndSignIn((await createFixture()).teacher, { rememberMe: true });

  await pressControl('Settings');
  await pressControl('Sign out');
  await setSwitch('Forget my sign-in details', true);
  await pressControl('Yes, sign out');

  expect(await screen.findByLabelText('Username')).toHaveDisplayValue('');
});

test("keeps a queued post from the next user, and sends it at its author's next sign-in", async () => {
  const { teacher, colleague } = await createFixture();
  const device = await renderAppAndSignIn(teacher);
  await queuePostOffline(device);
  await signOut();
  device.setOnline(true);

  await signIn(colleague);
  await openTab('Blog');
  await screen.findByText('No posts yet');
  await signOut();
  await signIn(teacher);

  expect(await waitForPosts(colleague, 1)).toMatchObject([{ authorId: teacher.id }]);
});

test('sends a post that met a revoked token after the next sign-in', async () => {
  const { teacher } = await createFixture();
  const device = await renderAppAndSignIn(teacher);
  await queuePostOffline(device);
  await getBody(
    teacher.put('/me/password', { currentPassword: TEST_PASSWORD, newPassword: TEST_PASSWORD })
  );
  device.setOnline(true);

  await screen.findByText(/You have been signed out/);
  await signIn(teacher);

  expect(await waitForPosts(teacher, 1)).toMatchObject([{ title: 'Saras inlägg' }]);
});

test('switches the language in Settings', async () => {
  await renderAppAndSignIn((await createFixture()).teacher);

  await pressControl('Settings');
  await pressControl(/Language/);
  await pressControl('Svenska', 'radio');

  await expectText('Inställningar');
});

test('follows a system language that changed while the app was in the background', async () => {
  const device = renderApp();
  await screen.findByLabelText('Username');
  device.setForeground(false);

  device.system.listLanguageCodes = () => ['sv'];
  device.setForeground(true);

  expect(await screen.findByLabelText('Användarnamn')).toBeOnTheScreen();
});

describe('shared tablet', () => {
  let fixture, device;

  beforeEach(async () => {
    fixture = await createFixture();
    device = await renderAppAndSignIn(fixture.teacher, { rememberMe: true });
    await pressControl('Settings');
    await setSwitch('Shared tablet', true);
    await enterPin('12341234');
    await screen.findByText('Switch user');
    await pressControl('Back');
  });

  test('removes the password from the keystore', () => {
    expect(getStoredText(device.keystore)).not.toContain(TEST_PASSWORD);
  });

  test('unlocks with the PIN after a restart without a network', async () => {
    device.setOnline(false);
    restartApp(device, { apiUrl: await startUnreachableServer() });

    await pressControl('Sara Lind');
    await enterPin('1234');

    await expectText('Document now');
  });

  test('locks after five minutes in the background', async () => {
    device.setForeground(false);
    const dateSpy = jest.spyOn(Date, 'now').mockReturnValue(new Date().getTime() + 5 * 60_000);
    device.setForeground(true);
    dateSpy.mockRestore();

    await expectText('Who are you?');
  });

  test('signs the user out after five wrong PINs and keeps their queue', async () => {
    await queuePostOffline(device);
    restartApp(device);

    await pressControl('Sara Lind');
    await enterPin('0000'.repeat(5));

    await expectText(/Wrong PIN five times/);
    expect(getStoredText(device.storage)).toContain('Saras inlägg');
  });

  test("neither shows nor sends a colleague's queued post", async () => {
    await queuePostOffline(device);
    await pressControl('Settings');
    await pressControl('Switch user');
    await pressControl('Sign in with a password or e-ID');
    device.setOnline(true);

    await submitSignInForm(fixture.colleague);
    await enterPin('56785678');
    await openTab('Blog');

    await expectText('No posts yet');
  });
});
