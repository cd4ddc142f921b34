import { act, screen, waitFor } from '@testing-library/react-native';

import { getBody } from '../../support/actors';
import { createFixture, runServerCommand } from '../../support/app/appServer';
import { createFakeDevice } from '../../support/app/fakeDevice';
import {
  enterPin,
  openTab,
  pressControl,
  renderApp,
  renderSignedInApp,
  setSwitch,
  submitSignInForm,
} from '../../support/app/renderApp';
import { insertThread } from '../../support/factories/messages';
import { deliverAppServerPushes, registerDevice } from '../../support/factories/notifications';

/** Starts a thread and returns the data of the push that `recipient` gets for it. */
async function getThreadPushData(fixture, { recipient, sender, ...fields }) {
  await registerDevice(recipient);
  await insertThread(fixture, { body: 'Hej', ...fields }, sender);
  const [push] = await deliverAppServerPushes(runServerCommand, recipient);
  return push.data;
}

function findThreadHeader(childName) {
  return screen.findByText(new RegExp(`^About ${childName} · can be read by`));
}

test('registers the device at sign-in', async () => {
  const fixture = await createFixture();
  const device = await renderSignedInApp(fixture.teacher);

  await waitFor(async () => {
    await insertThread(fixture, { body: 'Hej' });
    await runServerCommand('runJobs');
    expect(
      await runServerCommand('callDependency', 'pushSender', 'listPushes', device.push.token)
    ).not.toEqual([]);
  });
});

test('switches to the sibling whom a tapped push is about', async () => {
  const fixture = await createFixture({ guardian: { guardianOf: ['child', 'otherChild'] } });
  const { guardian, teacher, otherChild } = fixture;
  const data = await getThreadPushData(fixture, {
    recipient: guardian,
    sender: teacher,
    childId: otherChild.id,
  });
  const device = await renderSignedInApp(guardian, { size: 'tablet' });
  await openTab('Messages');

  device.push.tapPush(data);

  expect(await findThreadHeader('Nora')).toBeVisible();
  expect(screen.getByRole('radio', { name: /Nora/ })).toBeChecked();
});

test('opens a thread in another school after a cold start and sign-in', async () => {
  const fixture = await createFixture({ guardian: { guardianOf: ['child', 'student'] } });
  const { guardian, schoolTeacher, student, groupIds } = fixture;
  const device = createFakeDevice();
  device.push.tapPush(
    await getThreadPushData(fixture, {
      recipient: guardian,
      sender: schoolTeacher,
      childId: student.id,
      groupId: groupIds.class,
    })
  );

  renderApp({ device });
  await submitSignInForm(guardian);
  await pressControl(/Förskolan Ängen/, 'radio');

  expect(await findThreadHeader('Hugo')).toBeVisible();
});

test("does not open another account's push", async () => {
  const fixture = await createFixture();
  const data = await getThreadPushData(fixture, {
    recipient: fixture.teacher,
    sender: fixture.guardian,
  });
  const device = await renderSignedInApp(fixture.colleague);

  device.push.tapPush(data);

  expect(await screen.findByText('The notification is for another account.')).toBeVisible();
});

test('holds a tap until the app is in the foreground', async () => {
  const fixture = await createFixture();
  const data = await getThreadPushData(fixture, {
    recipient: fixture.guardian,
    sender: fixture.teacher,
  });
  const device = await renderSignedInApp(fixture.guardian);
  await act(async () => device.setForeground(false));
  await act(async () => device.push.tapPush(data));
  expect(device.push.getLastTap()).toBe(data);

  device.setForeground(true);

  expect(await findThreadHeader('Elsa')).toBeVisible();
});

test("opens a colleague's push on a shared tablet after their PIN", async () => {
  const fixture = await createFixture();
  const data = await getThreadPushData(fixture, {
    recipient: fixture.teacher,
    sender: fixture.guardian,
  });
  const device = await renderSignedInApp(fixture.teacher);
  await pressControl('Settings');
  await setSwitch('Shared tablet', true);
  await enterPin('12341234');
  await pressControl('Switch user');
  await pressControl('Sign in with a password or e-ID');
  await submitSignInForm(fixture.colleague);
  await enterPin('56785678');
  await screen.findByText('1 unread message');

  device.push.tapPush(data);
  await pressControl('Sara Lind');
  await enterPin('1234');

  expect(await findThreadHeader('Elsa')).toBeVisible();
});

test('saves notification types and quiet hours', async () => {
  const { guardian } = await createFixture();
  await renderSignedInApp(guardian);
  await pressControl('Settings');
  await pressControl(/^Notifications/);

  await setSwitch('Quiet hours', true);
  await screen.findByText('21:00');
  await setSwitch('The blog', false);

  await waitFor(async () =>
    expect(await getBody(guardian.get('/notification-settings'))).toEqual({
      disabledCategories: ['blog'],
      quietHours: { start: '21:00', end: '07:00' },
    })
  );
});

test('says when the device has notifications turned off', async () => {
  const device = await renderSignedInApp((await createFixture()).guardian);
  device.push.hasPermission = async () => false;

  await pressControl('Settings');
  await pressControl(/^Notifications/);

  expect(await screen.findByText(/turned off on this device/)).toBeVisible();
});
