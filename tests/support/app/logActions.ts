import { screen, waitFor } from '@testing-library/react-native';

import { enterPin, openTab, pressControl, renderSignedInApp } from './renderApp';
import { listLogEntries } from '../factories/learningLog';

export const PIN = '2468';

export async function startChildMode({ teacher }, { isOnline = true, rememberMe = false } = {}) {
  const device = await renderSignedInApp(teacher, { rememberMe });
  device.setOnline(isOnline);
  await pressControl('Child mode');
  await pressControl(/Elsa Berg/);
  await enterPin(PIN);
  await enterPin(PIN);
  await screen.findByLabelText('Take a photo');
  return device;
}

export async function openChildLog(child) {
  await openTab('Learning log');
  await pressControl(new RegExp(child.displayName));
}

/** Waits until `actor` can read exactly `count` entries in the log of `owner`, and returns them. */
export function waitForLogEntries(actor, owner, count) {
  return waitFor(async () => {
    const entries = await listLogEntries(actor, owner);
    expect(entries).toHaveLength(count);
    return entries;
  });
}
