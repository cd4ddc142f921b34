import { screen, waitFor } from '@testing-library/react-native';
import { noop } from 'es-toolkit';

import { createFixture } from '../../support/app/appServer';
import { startPost } from '../../support/app/blogActions';
import { failFirstRequest } from '../../support/app/interceptResponses';
import { openChildLog, waitForLogEntries } from '../../support/app/logActions';
import {
  expectText,
  fillField,
  openTab,
  pressControl,
  renderSignedInApp,
  restartApp,
  setSwitch,
  submitSignInForm,
  waitUntilTextIsGone,
} from '../../support/app/renderApp';
import { insertBlogPost } from '../../support/factories/blog';
import {
  findGoal,
  insertLogBatch,
  insertLogEntry,
  insertUnapprovedEntry,
  listLogEntries,
} from '../../support/factories/learningLog';
import { insertPhoto } from '../../support/factories/media';

async function startGroupEntry(title) {
  await openTab('Learning log');
  await pressControl('New log entry');
  await pressControl('Choose');
  await pressControl('Select all');
  await pressControl('Done');
  await fillField('Title', title);
}

describe('writing', () => {
  test('sends a group entry written offline to each child, with their personal line', async () => {
    const { teacher, child, otherChild } = await createFixture();
    const device = await renderSignedInApp(teacher);
    device.setOnline(false);
    await startGroupEntry('Bak');
    await pressControl('Write personal lines');
    await fillField('Personal line for Nora Ek', 'Knådade');
    await pressControl('Publish');

    device.setOnline(true);

    expect(await waitForLogEntries(teacher, child, 1)).toMatchObject([
      { title: 'Bak', perChildNote: '' },
    ]);
    expect(await listLogEntries(teacher, otherChild)).toMatchObject([
      { title: 'Bak', perChildNote: 'Knådade' },
    ]);
  });

  test.each([
    ['at once', noop],
    ['on the second attempt', () => failFirstRequest('/goals/batch')],
  ])('links a goal that was pasted while offline and is sent %s', async (_, injectFault) => {
    injectFault();
    const { teacher, child } = await createFixture();
    const device = await renderSignedInApp(teacher);
    await startGroupEntry('Lunch');
    await pressControl('Choose goals');
    await screen.findByText(/short summaries of Lpfö 18/);
    device.setOnline(false);
    await pressControl('Add your own goals');
    await fillField('Area or subject', 'Måltid');
    await fillField('Goals, one per line', '- Duka\n- Diska');
    await pressControl('Save the goals');
    await pressControl('Choose goals');
    await fillField('Search the goals', 'diska');
    await pressControl(/Diska/, 'checkbox');
    await pressControl('Done');
    await pressControl('Publish');
    await waitUntilTextIsGone('Publish');

    device.setOnline(true);

    expect(await waitForLogEntries(teacher, child, 1)).toMatchObject([
      { goals: [{ area: 'Måltid', label: 'Diska' }] },
    ]);
  });

  test('keeps a group entry that the server refuses because a child has moved', async () => {
    const { teacher, child, changeRoster } = await createFixture();
    await renderSignedInApp(teacher);
    await startGroupEntry('Bak');
    await changeRoster({ otherChild: { group: 'departmentGroup' } });
    await pressControl('Publish');

    await openChildLog(child);

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
    expect(screen.getByText('Bak')).toBeOnTheScreen();
    expect(await listLogEntries(teacher, child)).toEqual([]);
  });

  test('asks about untagged photos when one copy of a draft is published', async () => {
    const fixture = await createFixture();
    const { id } = await insertPhoto(fixture.teacher);
    await insertLogBatch(fixture, { title: 'Bak', status: 'draft', mediaIds: [id] });
    const device = await renderSignedInApp(fixture.teacher);
    await openChildLog(fixture.child);
    await pressControl(/Bak/);
    await pressControl('Actions for Bak');
    await pressControl('Edit');

    await pressControl('Publish');

    await waitForLogEntries(fixture.guardian, fixture.child, 1);
    expect(device.dialogs.confirm).toHaveBeenCalledTimes(1);
  });

  test('says why an empty entry is not sent', async () => {
    const { teacher } = await createFixture();
    await renderSignedInApp(teacher);
    await startGroupEntry('');

    await pressControl('Publish');

    await expectText(/Write something/);
  });

  test('copies a post to the logs with one switch', async () => {
    const { teacher, guardian, child } = await createFixture();
    await renderSignedInApp(teacher);
    await startPost('Skogen');
    await setSwitch('Also add to the learning logs', true);

    await pressControl('Publish');

    expect(await waitForLogEntries(guardian, child, 1)).toMatchObject([{ title: 'Skogen' }]);
  });

  test('applies an edit to every copy', async () => {
    const fixture = await createFixture();
    await insertLogBatch(fixture, { title: 'Bak' });
    await renderSignedInApp(fixture.teacher);
    await openChildLog(fixture.child);
    await pressControl(/Bak/);
    await pressControl('Actions for Bak');
    await pressControl('Edit');
    await fillField('Title', 'Bröd');
    await setSwitch('Change it in all 2 logs', true);

    await pressControl('Save changes');

    await waitFor(async () =>
      expect(await listLogEntries(fixture.teacher, fixture.otherChild)).toMatchObject([
        { title: 'Bröd' },
      ])
    );
  });

  test.each([
    ['student', 'student', 'owner'],
    ['guardian', 'child', 'guardian'],
  ])('lets a %s write an entry', async (authorKey, ownerKey, authorKind) => {
    const fixture = await createFixture();
    await renderSignedInApp(fixture[authorKey]);
    await openTab('Learning log');
    await pressControl('Write an entry');
    await fillField('Title', 'I helgen');

    await pressControl('Publish');

    expect(await waitForLogEntries(fixture[authorKey], fixture[ownerKey], 1)).toMatchObject([
      { authorKind },
    ]);
  });

  test("approves a child's photo from Home", async () => {
    const fixture = await createFixture();
    const { id } = await insertUnapprovedEntry(fixture);
    await renderSignedInApp(fixture.teacher);
    await pressControl(/Elsa has taken 1 photo/);

    await pressControl('Approve');

    expect(await waitForLogEntries(fixture.guardian, fixture.child, 1)).toMatchObject([{ id }]);
  });

  test("deletes a child's photo instead of approving it", async () => {
    const fixture = await createFixture();
    await insertUnapprovedEntry(fixture);
    await renderSignedInApp(fixture.teacher);
    await pressControl(/Elsa has taken 1 photo/);

    await pressControl('Delete the photo');

    expect(await waitForLogEntries(fixture.teacher, fixture.child, 0)).toEqual([]);
  });

  test('restores the log copies that were deleted with a post', async () => {
    const fixture = await createFixture();
    const { teacher, child } = fixture;
    const { id, title } = await insertBlogPost(fixture, { copyToLogs: true, childIds: [child.id] });
    await teacher.delete(`/blog-posts/${id}?applyToCopies=true`);
    await renderSignedInApp(teacher);
    await openTab('Blog');
    await pressControl('Browse the blog');
    await pressControl('Recently deleted', 'radio');

    await pressControl('Restore');

    expect(await waitForLogEntries(teacher, child, 1)).toMatchObject([{ title }]);
  });
});

describe('reading', () => {
  test('filters the timeline by area', async () => {
    const { teacher, child } = await createFixture();
    await insertLogEntry(teacher, child, {
      title: 'Rim',
      goalIds: [(await findGoal(teacher, 'Språk')).id],
    });
    await insertLogEntry(teacher, child, { title: 'Torn' });
    await renderSignedInApp(teacher);
    await openChildLog(child);
    await screen.findByText('Torn');

    await pressControl('Language', 'checkbox');

    await waitUntilTextIsGone('Torn');
    await expectText('Rim');
  });

  test("stores no staff note in a guardian's cache", async () => {
    const { teacher, guardian, child } = await createFixture();
    await insertLogEntry(teacher, child, { title: 'Torn', staffNote: 'Hemlig' });
    const device = await renderSignedInApp(guardian);
    const readStorage = () => [...device.storage.values.values()].join();

    await openTab('Learning log');
    await pressControl(/Torn/);

    await waitFor(() => expect(readStorage()).toContain('/log-entries/'));
    expect(readStorage()).not.toContain('Hemlig');
  });

  test('prints a portfolio with goals and thumbnails, and without the staff note', async () => {
    const { teacher, child } = await createFixture();
    const [photo, goal] = [await insertPhoto(teacher), await findGoal(teacher, 'Språk')];
    await insertLogEntry(teacher, child, {
      staffNote: 'Hemlig',
      mediaIds: [photo.id],
      goalIds: [goal.id],
    });
    const { printer, documents } = await renderSignedInApp(teacher);
    await openChildLog(child);
    await pressControl('Print the log');

    await pressControl('Share as PDF');

    await waitFor(() => expect(printer.sharePdf).toHaveBeenCalled());
    const [[markup]] = printer.sharePdf.mock.calls;
    expect(markup).toContain(goal.labelEn);
    expect(markup).not.toContain('Hemlig');
    expect(documents.readPhotoDataUri.mock.calls).toEqual([
      [{ id: photo.id, url: expect.stringContaining('/thumbnail') }],
    ]);
  });
});

test("keeps a moved child's copy when another child is added to the post", async () => {
  const fixture = await createFixture({ teacher: { group: ['group', 'departmentGroup'] } });
  const { teacher, child, otherChild } = fixture;
  await insertBlogPost(fixture, { title: 'Skogen', childIds: [child.id], copyToLogs: true });
  await fixture.changeRoster({ child: { group: 'departmentGroup' } });
  await renderSignedInApp(teacher);
  await openTab('Blog');
  await pressControl('Actions for Skogen');
  await pressControl('Edit');

  await pressControl('Choose');
  await pressControl(/Nora Ek/, 'checkbox');
  await pressControl('Done');
  await pressControl('Save changes');

  await waitForLogEntries(teacher, otherChild, 1);
  expect(await listLogEntries(teacher, child)).toHaveLength(1);
});

test('reopens the entry after a restart, although the goal editor was opened above it', async () => {
  const { teacher } = await createFixture();
  const device = await renderSignedInApp(teacher);
  await startGroupEntry('Lunch');
  await pressControl('Choose goals');
  await pressControl('Add your own goals');
  await screen.findByLabelText('Area or subject');
  await pressControl('Close');
  await waitUntilTextIsGone('Save the goals');

  restartApp(device);
  await submitSignInForm(teacher);

  expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Lunch');
});
