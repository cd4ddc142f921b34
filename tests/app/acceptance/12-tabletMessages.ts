import { screen } from '@testing-library/react-native';

import { createFixture } from '../../support/app/appServer';
import { openThread } from '../../support/app/messageActions';
import { fillField, renderSignedInApp, setWindowSize } from '../../support/app/renderApp';
import { insertThread } from '../../support/factories/messages';

beforeEach(async () => {
  const fixture = await createFixture();
  await insertThread(fixture, { subject: 'Vantar', body: 'Har ni sett en vante?' });
  await insertThread(fixture, { subject: 'Hämtning', body: 'Mormor hämtar.' });
  await renderSignedInApp(fixture.guardian, { size: 'tablet' });
  await openThread('Hämtning');
});

test('shows the thread list and the open thread side by side on a tablet', async () => {
  expect(await screen.findByText('Mormor hämtar.')).toBeVisible();
  expect(screen.getByRole('button', { name: /, Vantar,/ })).toBeVisible();
});

test('keeps the thread and the typed text when the window narrows', async () => {
  await fillField('Write a message', 'Klockan tre');

  setWindowSize('phone');

  expect(screen.getByDisplayValue('Klockan tre')).toBeVisible();
  expect(screen.queryByRole('button', { name: /, Vantar,/ })).not.toBeOnTheScreen();
});
