import { screen, waitFor } from '@testing-library/react-native';

import { FAKE_PERSONAL_NUMBER } from '../../../dev/fakes/eidProvider';
import { createFixture, runServerCommand } from '../../support/app/appServer';
import {
  expectText,
  fillField,
  pressControl,
  renderApp,
  renderAppAndSignIn,
  restartApp,
  setSwitch,
  signOut,
} from '../../support/app/renderApp';
import { startUnreachableServer } from '../../support/app/unreachableServer';
import { followRedirectsToApp } from '../../support/authorization';
import { startLocalHttpServer } from '../../support/server/localHttpServer';

const MINUTE_MS = 60_000;
const findHomeTab = () => screen.findByRole('tab', { name: /^Home/ });

async function renderEidSession({ rememberMe }) {
  const device = renderApp();
  await setSwitch('Remember me', rememberMe);
  await pressControl('Sign in with e-ID');
  await findHomeTab();
  return device;
}

beforeEach(() => runServerCommand('setTime', new Date()));

test('hides the e-ID button when the server has no e-ID settings', async () => {
  const { app, url, stop } = await startLocalHttpServer();
  const device = renderApp({ apiUrl: url });
  await screen.findByText('Sign in with e-ID');

  app.get('/config', (_request, response) =>
    response.json({ eid: false, push: false, drives: [] })
  );
  device.setOnline(false);
  device.setOnline(true);

  await waitFor(() => expect(screen.queryByText('Sign in with e-ID')).not.toBeOnTheScreen());
  stop();
});

test('tells a person who is not on the roster to contact the school', async () => {
  renderApp();

  await pressControl('Sign in with e-ID');

  await expectText(/personal number is not registered/);
  expect(screen.getByRole('button', { name: 'Sign in with e-ID' })).toBeEnabled();
});

describe('a person on the roster', () => {
  let teacher;

  beforeAll(async () => {
    ({ teacher } = await createFixture({ teacher: { personalNumber: FAKE_PERSONAL_NUMBER } }));
  });

  test('can retry after cancelling', async () => {
    const device = renderApp();
    device.authSession.openBrowser.mockResolvedValueOnce({ error: 'authorization_cancelled' });
    await pressControl('Sign in with e-ID');
    await screen.findByText(/sign-in was cancelled/);

    await pressControl('Sign in with e-ID');

    expect(await findHomeTab()).toBeOnTheScreen();
  });

  test('can retry after a timeout', async () => {
    const device = renderApp();
    device.authSession.openBrowser.mockImplementationOnce(async url => {
      await runServerCommand('setTime', Date.now() + 11 * MINUTE_MS);
      return followRedirectsToApp(url);
    });
    await pressControl('Sign in with e-ID');
    await screen.findByText(/sign-in took too long/);

    await pressControl('Sign in with e-ID');

    expect(await findHomeTab()).toBeOnTheScreen();
  });

  test('is signed out after a restart without Remember me', async () => {
    restartApp(await renderEidSession({ rememberMe: false }));

    expect(await screen.findByLabelText('Username')).toHaveDisplayValue('');
  });

  test('has only a token in the keystore with Remember me', async () => {
    const device = await renderEidSession({ rememberMe: true });

    expect([...device.keystore.values.values()].map(json => JSON.parse(json))).toEqual([
      { userId: teacher.id, token: expect.any(String) },
    ]);
  });

  test('reaches Home after a restart with Remember me, also offline', async () => {
    const device = await renderEidSession({ rememberMe: true });
    device.setOnline(false);

    restartApp(device, { apiUrl: await startUnreachableServer() });

    expect(await findHomeTab()).toBeOnTheScreen();
  });

  test('stays signed out after a sign-out and a restart', async () => {
    const device = await renderEidSession({ rememberMe: true });
    await signOut();
    await screen.findByLabelText('Username');

    restartApp(device, { apiUrl: await startUnreachableServer() });

    expect(await screen.findByLabelText('Username')).toBeOnTheScreen();
  });

  test('signs in again when the remembered token has expired', async () => {
    const device = await renderEidSession({ rememberMe: true });
    await runServerCommand('setTime', Date.now() + 31 * 24 * 60 * MINUTE_MS);

    restartApp(device);

    expect(await screen.findByLabelText('Username')).toBeOnTheScreen();
  });

  test('sets a new password without the current one', async () => {
    await renderEidSession({ rememberMe: false });
    await pressControl('Settings');
    await pressControl('Change password');

    await fillField('New password', 'ett nytt lösenord');
    await pressControl('Save');

    await expectText('Password changed');
  });

  test("does not inherit Remember me from another person's saved password", async () => {
    const { student } = await createFixture();
    const device = await renderAppAndSignIn(student, { rememberMe: true });
    restartApp(device);
    await pressControl('Sign in with e-ID');
    await findHomeTab();

    restartApp(device);

    await expectText('Sign in with e-ID');
  });
});
