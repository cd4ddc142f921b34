import { screen } from '@testing-library/react-native';

import { pressControl, renderSignedInApp } from './renderApp';

export const ANSWER_LABEL = 'Your answer: Hur går det?';

/** Signs in and opens the account's only talk. Returns the fake device. */
export async function openTalkAs(account) {
  const device = await renderSignedInApp(account);
  await pressControl('Talks');
  await pressControl(/Preparing|Scheduled|Held/);
  await screen.findByLabelText(/^Status: /);
  return device;
}
