import { screen, waitFor } from '@testing-library/react-native';

import { createFixture } from '../../support/app/appServer';
import { waitForItems } from '../../support/app/assignmentActions';
import {
  openThread,
  renderGuardianThread,
  sendMessage,
  submitEditor,
} from '../../support/app/messageActions';
import {
  expectText,
  fillField,
  openTab,
  pressControl,
  renderSignedInApp,
  restartApp,
  setSwitch,
  signIn,
} from '../../support/app/renderApp';
import {
  getUnreadCount,
  insertMessage,
  insertThread,
  listMessages,
  listThreads,
} from '../../support/factories/messages';

test('lets a guardian write to one teacher, and says who can read the thread', async () => {
  const { guardian } = await createFixture();
  await renderSignedInApp(guardian);
  await openTab('Messages');
  await pressControl('Compose');
  await pressControl(/The staff of Ekorren/);
  await pressControl(/Sara Lind/, 'radio');

  await submitEditor('Samtalet', 'Kan vi byta tid?');

  await openThread('Samtalet');
  expect(await screen.findByText('About Elsa · can be read by you and Sara Lind')).toBeVisible();
});

test('lets a student write to a teacher', async () => {
  const { student, schoolTeacher } = await createFixture();
  await renderSignedInApp(student);
  await openTab('Messages');
  await pressControl('Compose');
  await pressControl('To');
  await pressControl(/Johan Eriksson/, 'radio');

  await submitEditor('Läxan', 'Vilka sidor?');

  await waitFor(async () => expect(await getUnreadCount(schoolTeacher)).toBe(1));
});

test('lets staff write to both guardians in separate threads', async () => {
  const { teacher, coGuardian } = await createFixture();
  await renderSignedInApp(teacher);
  await openTab('Messages');
  await pressControl('New message');
  await pressControl('Child');
  await pressControl('Elsa Berg', 'radio');

  await submitEditor('Kläder', 'Ta med extra vantar.');

  expect(await screen.findByText('Maria Berg · Elsa')).toBeVisible();
  expect(await listThreads(coGuardian)).toMatchObject([{ participantIds: [coGuardian.id] }]);
});

test('lets staff open one thread that both guardians share', async () => {
  await renderSignedInApp((await createFixture()).teacher);
  await openTab('Messages');
  await pressControl('New message');
  await pressControl('Child');
  await pressControl('Elsa Berg', 'radio');
  await setSwitch('Separate conversations', false);

  await submitEditor('Kläder', 'Ta med extra vantar.');

  expect(await screen.findByText('Anders Berg and Maria Berg · Elsa')).toBeVisible();
});

test('shows a message that arrives while the thread is open, and marks it read', async () => {
  const { teacher, guardian, thread } = await renderGuardianThread();

  await insertMessage(teacher, thread, { body: 'Det går bra.' });

  expect(await screen.findByText('Det går bra.')).toBeVisible();
  await waitFor(async () => expect(await getUnreadCount(guardian)).toBe(0));
});

test('leaves a message unread while its thread is open in a hidden tab', async () => {
  const { teacher, thread } = await renderGuardianThread();
  await openTab('Home');

  await insertMessage(teacher, thread);

  expect(await screen.findByRole('tab', { name: 'Messages, 1 unread' })).toBeVisible();
});

test('marks a thread unread from its menu', async () => {
  const { thread } = await renderGuardianThread();

  await pressControl(`Actions for ${thread.subject}`);
  await pressControl('Mark as unread');

  expect(await screen.findByRole('button', { name: /Hämtning, 1 unread/ })).toBeVisible();
});

test('sends messages written offline in order, even when the first has a photo', async () => {
  const { teacher, thread, device } = await renderGuardianThread();
  device.setOnline(false);
  await pressControl('Attach');
  await pressControl('Choose from the gallery');
  await screen.findByLabelText('Edit photo 1');
  await sendMessage('Ett');
  await sendMessage('Två');

  device.setOnline(true);

  await waitFor(async () =>
    expect(await listMessages(teacher, thread)).toMatchObject([
      { body: 'Två' },
      { body: 'Ett', media: [{ kind: 'image' }] },
      { body: 'Hej' },
    ])
  );
});

test('keeps a message over 5,000 characters and names the limit', async () => {
  await renderGuardianThread();
  const text = 'a'.repeat(5001);

  await fillField('Write a message', text);
  await pressControl('Send');

  expect(await screen.findByText(/5000 characters/)).toBeVisible();
  expect(screen.getByDisplayValue(text)).toBeVisible();
});

test('reopens an unsent message after a restart', async () => {
  const { guardian, device } = await renderGuardianThread();
  await fillField('Write a message', 'Halvfärdigt');

  restartApp(device);
  await signIn(guardian);

  expect(await screen.findByDisplayValue('Halvfärdigt')).toBeVisible();
});

test('starts on Home after a restart when the unsent message had been left', async () => {
  const { guardian, device } = await renderGuardianThread();
  await fillField('Write a message', 'Halvfärdigt');
  await openTab('Home');

  restartApp(device);
  await signIn(guardian);

  await expectText('1 draft has not been sent');
});

test('keeps no draft of a reply that was erased', async () => {
  const { thread, device } = await renderGuardianThread();
  await fillField('Write a message', 'Halvfärdigt');
  await openThread(thread.subject);
  await fillField('Write a message', '');

  await pressControl('Back');

  expect(await device.storage.listKeys('')).not.toContainEqual(expect.stringContaining('draft'));
});

test('puts a queued message in the composer on Edit, ahead of another draft', async () => {
  const { device } = await renderGuardianThread();
  device.setOnline(false);
  await sendMessage('Ett');
  await fillField('Write a message', 'Två');

  await pressControl('Actions for Ett');
  await pressControl('Edit');

  expect(await screen.findByDisplayValue('Ett')).toBeVisible();
});

test('lets the sender withdraw a message', async () => {
  await renderGuardianThread();

  await pressControl('Actions for Your message');
  await pressControl('Withdraw');

  expect(await screen.findByText('The message was withdrawn')).toBeVisible();
});

test('sends an important broadcast and reminds those who have not read it', async () => {
  const { teacher, guardian } = await createFixture();
  await renderSignedInApp(teacher);
  await openTab('Messages');
  await pressControl('Compose');
  await pressControl(/New broadcast/);
  await setSwitch('Important', true);
  await submitEditor('Utflykt', 'Vi går 08:45.');

  await openThread('Utflykt');
  await pressControl('Remind 3 guardians');

  expect(await screen.findByText('3 reminders were sent')).toBeVisible();
  expect(await listThreads(guardian)).toMatchObject([{ needsConfirmation: true }]);
});

test('opens a web address in a message, without the full stop after it', async () => {
  const fixture = await createFixture();
  const thread = await insertThread(fixture, { body: 'Läs https://example.se/info.' });
  const device = await renderSignedInApp(fixture.teacher);
  await openThread(thread.subject);

  await pressControl(/example/, 'link');

  expect(device.system.openUrl).toHaveBeenCalledWith('https://example.se/info');
});

test('refuses a broadcast to a group without children', async () => {
  const { teacher } = await createFixture({
    child: { group: 'departmentGroup' },
    otherChild: { group: 'departmentGroup' },
  });
  await renderSignedInApp(teacher, { size: 'tablet' });
  await pressControl('Create');
  await pressControl('New broadcast');

  await submitEditor('Utflykt', 'Ta med matsäck.');

  await expectText('The group is empty, so there is nobody to send to.');
});

test('sends a new message in a tab whose draft was sent from a search result', async () => {
  const { guardian, thread } = await renderGuardianThread();
  await fillField('Write a message', 'Ett');
  await openTab('Home');
  await pressControl('Search');
  await fillField('Search Kvist', 'hej');
  await pressControl(new RegExp(`^${thread.subject}`));
  await sendMessage('Ett svar');
  await pressControl('Back');
  await pressControl('Back');
  await openTab('Messages');

  await sendMessage('Två');

  await waitForItems(guardian, `/messages?threadId=${thread.id}`, [
    { body: 'Två' },
    { body: 'Ett svar' },
    { body: 'Hej' },
  ]);
});

test('shows all of a reply that is refused because the child has changed group', async () => {
  const { changeRoster } = await renderGuardianThread();
  const longText = 'Elsa var förkyld. '.repeat(20).trim();
  await fillField('Write a message', longText);
  await changeRoster({ child: { group: 'departmentGroup' } });

  await pressControl('Send');

  await expectText('This has not been sent');
  expect(screen.getByText(longText)).toBeOnTheScreen();
});
