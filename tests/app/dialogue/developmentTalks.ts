import { screen, waitFor } from '@testing-library/react-native';

import { getBody, listIds } from '../../support/actors';
import { createFixture } from '../../support/app/appServer';
import {
  expectText,
  fillField,
  pressControl,
  renderSignedInApp,
  restartApp,
  setSwitch,
  signIn,
  waitUntilTextIsGone,
} from '../../support/app/renderApp';
import { ANSWER_LABEL, openTalkAs } from '../../support/app/talkActions';
import {
  getTalk,
  holdTalk,
  insertTalk,
  insertTimeSlots,
  putAnswer,
  putBooking,
  updateTalk,
} from '../../support/factories/developmentTalks';
import { insertLogEntry } from '../../support/factories/learningLog';

let fixture, teacher, guardian, talk;

beforeEach(async () => {
  fixture = await createFixture();
  ({ teacher, guardian } = fixture);
  talk = await insertTalk(teacher, fixture.child);
});

function waitForTalk(expectedFields) {
  return waitFor(async () => expect(await getTalk(guardian, talk)).toMatchObject(expectedFields));
}

describe('a guardian', () => {
  test('has an answer saved as they type', async () => {
    await openTalkAs(guardian);

    for (const text of ['H', 'Hon', 'Hon trivs.']) await fillField(ANSWER_LABEL, text);

    await expectText('Saved');
    await waitForTalk({ answers: [{ text: 'Hon trivs.' }] });
  });

  test('has an answer sent after a restart that interrupted the typing', async () => {
    const device = await openTalkAs(guardian);
    await fillField(ANSWER_LABEL, 'Hon trivs.');

    restartApp(device);
    await signIn(guardian);

    await waitForTalk({ answers: [{ text: 'Hon trivs.' }] });
  });

  test('can still read an offline answer that arrives after held and is refused', async () => {
    const device = await openTalkAs(guardian);
    device.setOnline(false);
    await fillField(ANSWER_LABEL, 'Skrivet på bussen.');
    await holdTalk(teacher, talk);

    device.setOnline(true);

    await expectText(/was not sent before the talk/);
    expect(screen.getByText('Skrivet på bussen.')).toBeOnTheScreen();
    expect((await getTalk(teacher, talk)).answers).toEqual([]);
  });

  test('books a time and adds it to the calendar', async () => {
    await insertTimeSlots(fixture, ['15:00']);
    const device = await openTalkAs(guardian);

    await pressControl('Book a time');
    await pressControl(/15:00–15:30/, 'radio');
    await pressControl('Book this time');
    await pressControl('Add to calendar');

    await waitFor(() =>
      expect(device.documents.shareTextFile).toHaveBeenCalledWith({
        fileName: 'Development talk.ics',
        mime: 'text/calendar',
        text: expect.stringContaining('BEGIN:VEVENT'),
      })
    );
  });

  test('is told when the time was taken a moment ago', async () => {
    const [timeSlot] = await insertTimeSlots(fixture, ['15:00', '15:30']);
    await openTalkAs(guardian);
    await pressControl('Book a time');
    await pressControl(/15:00–15:30/, 'radio');
    await putBooking(fixture.coGuardian, talk, timeSlot);

    await pressControl('Book this time');

    await expectText(/That time is no longer free/);
    await waitUntilTextIsGone('15:00–15:30');
  });
});

describe('a teacher', () => {
  test('creates talks for everyone without one, from edited default questions', async () => {
    await fixture.changeRoster({ departmentChild: { group: 'group' } });
    await renderSignedInApp(teacher);
    await pressControl('Talks');
    await pressControl('New development talk');
    await pressControl('Everyone without a talk');
    await pressControl('Remove: Question 1');
    await fillField('Question 4', 'Hur sover barnet?');

    await pressControl('Create 2 talks');

    await screen.findByText('Nora Ek');
    const [id] = await listIds(fixture.otherGuardian.get('/development-talks'));
    const { questions } = await getTalk(teacher, { id });
    expect(questions).toMatchObject([
      { text: expect.stringContaining('curious') },
      {},
      {},
      { text: 'Hur sover barnet?' },
    ]);
  });

  test('offers time slots', async () => {
    await renderSignedInApp(teacher);
    await pressControl('Talks');
    await pressControl(/Bookable times/);
    await pressControl('Offer times');

    await pressControl('Offer 4 times');

    await expectText('15:30–16:00 · Free');
    expect((await getBody(guardian.get('/time-slots'))).items).toHaveLength(4);
  });

  test('sets a time', async () => {
    await openTalkAs(teacher);
    await pressControl('Set a time');
    await fillField('Location', 'Ateljén');

    await pressControl('Save');

    expect(await screen.findByLabelText('Status: Scheduled')).toBeOnTheScreen();
    await waitForTalk({ appointments: [{ location: 'Ateljén' }] });
  });

  test('keeps the answers of a reworded question', async () => {
    await putAnswer(guardian, talk, 'Bra');
    await openTalkAs(teacher);
    await pressControl('Actions for Elsa Berg');
    await pressControl('Edit the questions');
    await fillField('Question 1', 'Hur trivs Elsa?');

    await pressControl('Save');

    await waitForTalk({ questions: [{ text: 'Hur trivs Elsa?' }], answers: [{ text: 'Bra' }] });
  });

  test('selects a log entry to show', async () => {
    const entry = await insertLogEntry(teacher, fixture.child, { title: 'Högsta tornet' });
    await openTalkAs(teacher);
    await pressControl('Choose');
    await pressControl(/Högsta tornet/, 'checkbox');

    await pressControl('Save');

    await screen.findByText('The talk was updated');
    expect(await listIds(guardian.get(`/development-talks/${talk.id}/log-entries`))).toEqual([
      entry.id,
    ]);
  });

  test('holds, summarizes and closes a talk', async () => {
    await openTalkAs(teacher);
    await pressControl('Mark as held');
    await screen.findByLabelText('Status: Held');
    await pressControl('Write the summary');
    await fillField('Summary', 'Elsa trivs.');
    await pressControl('Add a goal');
    await fillField('Goal 1', 'Mer bygglek');
    await pressControl('Save');

    await pressControl('Close the talk');

    await waitForTalk({ status: 'closed', summary: 'Elsa trivs.', goals: ['Mer bygglek'] });
  });

  test('saves a summary that was started before the talk was marked as held', async () => {
    await openTalkAs(teacher);
    await pressControl('Write the summary');
    await fillField('Summary', 'Elsa trivs.');
    await pressControl('Close');
    await pressControl('Mark as held');
    await screen.findByLabelText('Status: Held');

    await pressControl('Write the summary');
    await pressControl('Save');

    await waitForTalk({ summary: 'Elsa trivs.' });
  });

  test("hides a guardian's answer while the screen is shown to the family", async () => {
    await putAnswer(guardian, talk, 'Hon trivs.');
    await openTalkAs(teacher);
    await screen.findByText('Hon trivs.');

    await setSwitch('Show the screen to the family', true);

    await waitUntilTextIsGone('Hon trivs.');
  });

  test("hides the other children's talks while a tablet is shown to the family", async () => {
    await insertTalk(teacher, fixture.otherChild);
    await renderSignedInApp(teacher, { size: 'tablet' });
    await pressControl('Talks');
    await pressControl(/Elsa Berg/);
    await expectText('Nora Ek');

    await setSwitch('Show the screen to the family', true);

    await waitUntilTextIsGone('Nora Ek');
  });

  test("offers no picker of the staff's log entries while the family is looking", async () => {
    const entry = await insertLogEntry(teacher, fixture.child, { title: 'Tornet' });
    await updateTalk(teacher, talk, { logEntryIds: [entry.id] });
    await openTalkAs(teacher);
    await expectText('Tornet');

    await setSwitch('Show the screen to the family', true);

    await waitUntilTextIsGone('Choose');
  });

  test('says who already has an upcoming talk before creating another', async () => {
    await renderSignedInApp(teacher);
    await pressControl('Talks');
    await pressControl('New development talk');

    await pressControl('Choose');
    await pressControl('Select all');
    await pressControl('Done');

    await expectText('There is already an upcoming talk for Elsa.');
  });

  test('opens a chosen log entry without its staff note', async () => {
    const entry = await insertLogEntry(teacher, fixture.child, {
      title: 'Tornet',
      staffNote: 'Internt',
    });
    await updateTalk(teacher, talk, { logEntryIds: [entry.id] });
    await openTalkAs(teacher);

    await pressControl(/Tornet/);

    await screen.findByRole('heading', { name: 'Tornet' });
    expect(screen.queryByText(/Internt/)).not.toBeOnTheScreen();
  });

  test('shares the summary as a PDF', async () => {
    await holdTalk(teacher, talk, { summary: 'Elsa trivs.' });
    const device = await openTalkAs(teacher);

    await pressControl('Print or share');
    await pressControl('Share as PDF');

    await waitFor(() =>
      expect(device.printer.sharePdf).toHaveBeenCalledWith(
        expect.stringContaining('Elsa trivs.'),
        'Development talk, Elsa Berg'
      )
    );
  });
});
