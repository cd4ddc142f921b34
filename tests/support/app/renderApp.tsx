import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { App } from '../../../App';
import { writeSavedSignIn } from '../../../src/services/auth/keystoreEntries';
import { saveCachedProfile } from '../../../src/services/cache/userCache';
import { createSettingsStore } from '../../../src/store/settingsStore';
import { getBody, TEST_PASSWORD } from '../actors';
import { serverUrl } from './appServer';
import { createFakeDevice } from './fakeDevice';

const WINDOW_SIZES = { phone: { width: 390, height: 844 }, tablet: { width: 1180, height: 820 } };

export function setWindowSize(sizeName) {
  const size = { ...WINDOW_SIZES[sizeName], scale: 2, fontScale: 1 };
  act(() => Dimensions.set({ window: size, screen: size }));
}

/** Renders the whole app, in English, against the test server. Returns the fake device. */
export function renderApp({
  device = createFakeDevice(),
  size = 'phone',
  apiUrl = serverUrl,
} = {}) {
  setWindowSize(size);
  render(<App apiUrl={apiUrl} services={device} />);
  return device;
}

export function restartApp(device, options = {}) {
  screen.unmount();
  renderApp({ device, ...options });
}

/** Presses the topmost control with that name, once it is enabled. */
export async function pressControl(name, role = 'button') {
  const controls = await screen.findAllByRole(role, { name, disabled: false });
  await act(async () => void fireEvent.press(controls.at(-1)));
}

export async function fillField(label, text) {
  fireEvent.changeText((await screen.findAllByLabelText(label)).at(-1), text);
}

export async function setSwitch(name, value) {
  fireEvent(await screen.findByLabelText(name), 'valueChange', value);
}

export async function enterPin(pin) {
  for (const digit of pin) await pressControl(digit);
}

export function openTab(label) {
  return pressControl(new RegExp(`^${label}`), 'tab');
}

export async function submitSignInForm({ username }, password = TEST_PASSWORD) {
  await fillField('Username', username);
  await fillField('Password', password);
  await pressControl('Sign in');
}

export async function signIn(account) {
  await submitSignInForm(account);
  await screen.findAllByRole('tab');
}

export async function renderAppAndSignIn(account, { rememberMe = false, ...options } = {}) {
  const device = renderApp(options);
  if (rememberMe) await setSwitch('Remember me', true);
  await signIn(account);
  return device;
}

/** Resumes the account's own session, once: a restart shows the sign-in form. */
async function renderResumedSession(account, { device = createFakeDevice(), ...options }) {
  await saveCachedProfile(device, await getBody(account.patch('/me', { locale: 'en' })));
  (await createSettingsStore(device.storage)).setState({ lastUserId: account.id });
  await writeSavedSignIn(device.keystore, { userId: account.id, token: account.token });
  renderApp({ device, ...options });
  await screen.findAllByRole('tab');
  await writeSavedSignIn(device.keystore, null);
  return device;
}

/** Skips the sign-in form, which is slow, unless it has a password to remember. */
export function renderSignedInApp(account, options = {}) {
  if (options.rememberMe) return renderAppAndSignIn(account, options);
  return renderResumedSession(account, options);
}

export async function signOut() {
  await pressControl('Settings');
  await pressControl('Sign out');
  await pressControl('Yes, sign out');
}

/** Asserts inside `waitFor`, since an element that `findByText` returns can already be replaced. */
export function expectText(text) {
  return waitFor(() => expect(screen.getByText(text)).toBeOnTheScreen());
}

export function waitUntilTextIsGone(text) {
  return waitFor(() => expect(screen.queryByText(text)).not.toBeOnTheScreen());
}
