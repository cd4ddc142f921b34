import { extractPlainText } from '@kvist/contract/richText';
import { screen, waitFor } from '@testing-library/react-native';

import { getBody, listIds } from '../../support/actors';
import { createFixture } from '../../support/app/appServer';
import { waitForItems } from '../../support/app/assignmentActions';
import { fillField, pressControl, renderSignedInApp, setSwitch } from '../../support/app/renderApp';
import { insertPhotoPost } from '../../support/factories/blog';
import { getRelativeWeek, insertWeeklyLetter } from '../../support/factories/weeklyLetters';

let fixture;

beforeEach(async () => {
  fixture = await createFixture();
});

async function startLetter(text) {
  await renderSignedInApp(fixture.teacher);
  await pressControl('Letters');
  await pressControl('New weekly letter');
  await fillField('Text', text);
}

function waitForLetter(actor) {
  return waitFor(async () => {
    const { items } = await getBody(actor.get('/weekly-letters'));
    expect(items).toHaveLength(1);
    return items[0];
  });
}

test('publishes a letter for next week with a reminder', async () => {
  const nextWeek = getRelativeWeek(1);
  await startLetter('Hej alla!');
  await pressControl(/^Week \d+ ·/);
  await pressControl(new RegExp(`^Week ${nextWeek.week} ·`), 'radio');
  await pressControl('Add a reminder');
  await fillField('Reminder 1', 'Matsäck');

  await pressControl('Publish');

  expect(await waitForLetter(fixture.guardian)).toMatchObject({
    ...nextWeek,
    reminders: ['Matsäck'],
  });
});

test("appends this week's posts to what is already written", async () => {
  const { photo } = await insertPhotoPost(fixture, [], { title: 'Skogsdag' });
  await startLetter('Hej alla!');

  await pressControl('The week in brief');
  await pressControl('Publish');

  const letter = await waitForLetter(fixture.guardian);
  expect(extractPlainText(letter.body)).toBe('Hej alla!\nSkogsdag\nVi var i skogen.');
  expect(letter.mediaIds).toEqual([photo.id]);
});

test('schedules a letter', async () => {
  await startLetter('Hej alla!');
  await setSwitch('Publish later', true);

  await pressControl('Schedule');

  expect((await waitForLetter(fixture.teacher)).isScheduled).toBe(true);
  expect(await listIds(fixture.guardian.get('/weekly-letters'))).toEqual([]);
});

test('marks a letter read when a guardian opens it', async () => {
  await insertWeeklyLetter(fixture, { title: 'Snövecka' });
  await renderSignedInApp(fixture.guardian);

  await pressControl(/Snövecka/);

  await waitFor(async () =>
    expect((await waitForLetter(fixture.teacher)).readBy).toEqual([fixture.guardian.id])
  );
});

test('prints a letter with its reminders', async () => {
  await insertWeeklyLetter(fixture, { title: 'Snövecka', reminders: ['Pulka & hjälm'] });
  const device = await renderSignedInApp(fixture.guardian);
  await pressControl(/Snövecka/);

  await pressControl('Print or share');
  await pressControl('Print');

  await waitFor(() =>
    expect(device.printer.printHtml).toHaveBeenCalledWith(
      expect.stringContaining('<li>Pulka &amp; hjälm</li>')
    )
  );
});

test('marks a letter that was opened and closed offline as read on reconnect', async () => {
  await insertWeeklyLetter(fixture, { title: 'Skogsvecka' });
  const device = await renderSignedInApp(fixture.guardian);
  await pressControl('Letters');
  await screen.findByText('Unread');
  device.setOnline(false);
  await pressControl(/Skogsvecka/);
  await pressControl('Back');

  device.setOnline(true);

  await waitForItems(fixture.guardian, '/weekly-letters', [{ isUnread: false }]);
});
