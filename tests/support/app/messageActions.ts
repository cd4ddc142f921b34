import { screen, waitFor } from '@testing-library/react-native';

import { fillField, openTab, pressControl } from './renderApp';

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
