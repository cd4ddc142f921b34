import { screen, waitFor } from '@testing-library/react-native';

import { createFixture } from '../../support/app/appServer';
import { interceptResponses } from '../../support/app/interceptResponses';
import {
  pressControl,
  renderApp,
  renderSignedInApp,
  restartApp,
  signIn,
  submitSignInForm,
  waitUntilTextIsGone,
} from '../../support/app/renderApp';
import { insertBroadcast, insertThread, listThreads } from '../../support/factories/messages';

const SIBLINGS = { guardian: { guardianOf: ['child', 'otherChild'] } };

test('keeps an important broadcast on Home until the guardian confirms it', async () => {
  const fixture = await createFixture();
  const broadcast = await insertBroadcast(fixture, { isImportant: true });
  await renderSignedInApp(fixture.guardian);
  await screen.findByText(broadcast.body);

  await pressControl('I have read this');

  await waitUntilTextIsGone(broadcast.body);
  expect(await listThreads(fixture.guardian)).toMatchObject([{ needsConfirmation: false }]);
});

test("shows a sibling's unread count in the child switcher", async () => {
  const fixture = await createFixture(SIBLINGS);
  await insertThread(fixture, { childId: fixture.otherChild.id, body: 'Hej' }, fixture.teacher);

  await renderSignedInApp(fixture.guardian);

  expect(await screen.findByRole('radio', { name: /Nora/ })).toContainElement(
    screen.getByLabelText('1 unread')
  );
});

test('never shows a delayed response for one sibling under the other', async () => {
  const fixture = await createFixture(SIBLINGS);
  const { teacher, child, otherChild } = fixture;
  await insertThread(fixture, { subject: 'Elsas vante', body: 'Hej' }, teacher);
  await insertThread(
    fixture,
    { childId: otherChild.id, subject: 'Noras mössa', body: 'Hej' },
    teacher
  );
  const releaseFunctions = [];
  interceptResponses(
    ({ params }) =>
      params?.childId === child.id && new Promise(resolve => releaseFunctions.push(resolve))
  );
  const device = await renderSignedInApp(fixture.guardian);
  await waitFor(() => expect(releaseFunctions).toHaveLength(1));
  await pressControl(/Nora/, 'radio');
  await screen.findByText('Noras mössa');

  releaseFunctions[0]();

  await waitFor(() => expect([...device.storage.values.values()].join()).toContain('Elsas vante'));
  expect(screen.queryByText('Elsas vante')).not.toBeOnTheScreen();
});

test('reads the config for sign-in and three resources for Home', async () => {
  const fixture = await createFixture();
  // With another locale the app updates the account, and the restart can interrupt that.
  await fixture.guardian.patch('/me', { locale: 'en' }).expect(200);
  await insertThread(fixture, { body: 'Hej' }, fixture.teacher);
  const device = await renderSignedInApp(fixture.guardian);
  await screen.findByText('1 unread message');
  const requests = [];
  interceptResponses(({ method, url }) => requests.push(`${method} ${url}`));

  restartApp(device);
  await signIn(fixture.guardian);

  await waitFor(() =>
    expect(requests.sort()).toEqual([
      'get /children',
      'get /config',
      'get /feed',
      'get /me',
      'post /auth/password',
      'put /devices',
    ])
  );
});

test('tells a guardian without children whom to contact', async () => {
  const fixture = await createFixture();
  await fixture.changeRoster({ guardian: null });
  renderApp();

  await submitSignInForm(fixture.guardian);

  expect(await screen.findByText(/not linked to a child/)).toBeVisible();
});
