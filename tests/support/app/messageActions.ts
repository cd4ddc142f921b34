import { screen, waitFor } from '@testing-library/react-native';

import { createFixture } from './appServer';
import { trackSocket } from './liveUpdates';
import { fillField, openTab, pressControl, renderSignedInApp } from './renderApp';
import { insertThread } from '../factories/messages';

export async function openThread(subject) {
  await openTab('Messages');
  await pressControl(new RegExp(`, ${subject},`));
}

export async function sendMessage(text) {
  await fillField('Write a message', text);
  await pressControl('Send');
  await waitFor(() => expect(screen.getByLabelText('Write a message')).toHaveDisplayValue(''));
}

/** Fills in and sends a new thread or broadcast. */
export async function submitEditor(subject, body) {
  await fillField('Subject', subject);
  await fillField('Message', body);
  await pressControl('Send');
}

export async function renderGuardianThread() {
  const fixture = await createFixture();
  const thread = await insertThread(fixture, { body: 'Hej' });
  const waitForSocket = trackSocket();
  const device = await renderSignedInApp(fixture.guardian);
  await openThread(thread.subject);
  await screen.findByText('Hej');
  await waitForSocket();
  return { ...fixture, thread, device };
}
