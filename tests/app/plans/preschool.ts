import { createRichText, extractPlainText } from '@kvist/contract/richText';
import { getMondayOfDate } from '@kvist/contract/weeks';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { getBody } from '../../support/actors';
import { createFixture } from '../../support/app/appServer';
import { waitForItems } from '../../support/app/assignmentActions';
import { capturePhotos, startPost, waitForPosts } from '../../support/app/blogActions';
import {
  expectText,
  fillField,
  openTab,
  pressControl,
  renderSignedInApp,
  restartApp,
  submitSignInForm,
} from '../../support/app/renderApp';
import { buildPeriod, getDateInDays } from '../../support/dates';
import { insertBlogPost } from '../../support/factories/blog';
import { listGoals } from '../../support/factories/learningLog';
import { insertPhoto } from '../../support/factories/media';
import { insertActivity, insertPlan, insertReflection } from '../../support/factories/plans';

let fixture, teacher, goal, otherGoal;

beforeEach(async () => {
  fixture = await createFixture();
  ({ teacher } = fixture);
  [goal, otherGoal] = await listGoals(teacher);
});

async function openPlan() {
  const device = await renderSignedInApp(teacher);
  await openTab('Planning');
  await pressControl(/Vinterns spår/);
  return device;
}

async function selectPlanAction(name) {
  await pressControl('Actions for Vinterns spår');
  await pressControl(name);
}

function waitForPlan(expectedFields) {
  return waitFor(async () => {
    const [latestPlan] = (await getBody(teacher.get('/plans'))).items;
    expect(latestPlan).toMatchObject(expectedFields);
    return latestPlan;
  });
}

async function sharePdf(device) {
  await pressControl('Print or share');
  await pressControl('Share as PDF');
  await waitFor(() => expect(device.printer.sharePdf).toHaveBeenCalled());
  return device.printer.sharePdf.mock.calls[0][0];
}

test('plans, documents, reflects, evaluates and starts the next plan at 390 px', async () => {
  await renderSignedInApp(teacher, { size: 'phone' });
  await openTab('Planning');
  await pressControl('New plan');
  await fillField('Title', 'Vinterns spår');
  await pressControl('Publish');
  const plan = await waitForPlan({ status: 'published' });

  await pressControl(/Published/);
  await pressControl('New activity');
  await fillField('What will you do?', 'Spårjakt');
  await pressControl('Save');
  await pressControl('Document Spårjakt');
  await capturePhotos(1);
  await pressControl('Done');
  await pressControl('Publish');
  expect(await waitForPosts(fixture.guardian, 1)).toMatchObject([{ planId: plan.id }]);

  await openTab('Planning');
  await pressControl('Write a reflection');
  await fillField('What did we see?', 'Barnen mätte spåren.');
  await pressControl('Save');
  await pressControl('Write an evaluation');
  await fillField('How did it go?', 'Nu jämför de storlekar.');
  await pressControl('Save');
  await pressControl('Start next plan');
  await fillField('Title', 'Vi mäter');
  await pressControl('Save draft');

  const nextPlan = await waitForPlan({ title: 'Vi mäter', status: 'draft' });
  expect(extractPlainText(nextPlan.body)).toMatch(
    /^Where are we\?\nNu jämför de storlekar\.\nWhere/
  );
}, 120_000);

test("fills in a plan's goals when it is chosen in the post editor", async () => {
  const plan = await insertPlan(fixture, { goalIds: [goal.id] });
  await renderSignedInApp(teacher);
  await startPost('Harspår');

  await pressControl(/No plan/);
  await pressControl(/Vinterns spår/, 'radio');
  await pressControl('Publish');

  expect(await waitForPosts(teacher, 1)).toMatchObject([{ planId: plan.id, goalIds: [goal.id] }]);
});

test("documents today's activity from Home with its plan's goals", async () => {
  await insertActivity(fixture, await insertPlan(fixture, { goalIds: [goal.id] }));
  await renderSignedInApp(teacher);

  await pressControl('Document Spårjakt');
  await pressControl('Done');
  await pressControl('Publish');

  expect(await waitForPosts(teacher, 1)).toMatchObject([{ title: 'Spårjakt', goalIds: [goal.id] }]);
});

test('marks an activity done in the week view', async () => {
  await insertActivity(fixture, await insertPlan(fixture));
  await renderSignedInApp(teacher);
  await openTab('Planning');
  await pressControl('Week', 'radio');

  await pressControl('Completed: Spårjakt', 'checkbox');

  expect(await screen.findByRole('checkbox', { checked: true })).toBeOnTheScreen();
});

test('adds an activity to a day in the week view', async () => {
  const plan = await insertPlan(fixture);
  await renderSignedInApp(teacher);
  await openTab('Planning');
  await pressControl('Week', 'radio');

  fireEvent.press((await screen.findAllByRole('button', { name: 'Add' }))[0]);
  await pressControl(/Vinterns spår/, 'radio');
  await fillField('What will you do?', 'Spårjakt');
  await pressControl('Save');

  await waitForItems(teacher, `/plan-activities?planId=${plan.id}`, [
    { title: 'Spårjakt', date: getMondayOfDate(getDateInDays(0)) },
  ]);
});

test('offers no Save draft when the edit of a published plan resumes after a restart', async () => {
  await insertPlan(fixture);
  const device = await openPlan();
  await selectPlanAction('Edit');
  await fillField('Title', 'Halvfärdig');
  await waitFor(() => expect([...device.storage.values].join()).toContain('Halvfärdig'));

  restartApp(device);
  await submitSignInForm(teacher);

  await expectText('Save changes');
  expect(screen.queryByText('Save draft')).not.toBeOnTheScreen();
});

test("returns from a post's plan to the post on a phone", async () => {
  await insertBlogPost(fixture, { title: 'Skogsdag', planId: (await insertPlan(fixture)).id });
  await renderSignedInApp(teacher);
  await pressControl(/^Skogsdag/);
  await pressControl(/Vinterns spår/);
  await expectText('New activity');

  await pressControl('Back');

  await waitFor(() => expect(screen.getByLabelText('Write a comment')).toBeVisible());
});

test('refuses an end date before the start date inline', async () => {
  await insertPlan(fixture);
  await openPlan();
  await selectPlanAction('Edit');

  await pressControl(/End date/);
  await fillField('End date', getDateInDays(-8));

  await expectText('The end date cannot be before the start date.');
});

test('refuses a title over 120 characters inline', async () => {
  await insertPlan(fixture);
  await openPlan();
  await selectPlanAction('Edit');

  await fillField('Title', 'a'.repeat(121));
  await pressControl('Save changes');

  await expectText(/120 characters/);
});

test('copies a plan to a new period without its photos or evaluation', async () => {
  const mediaIds = [(await insertPhoto(teacher)).id];
  const plan = await insertPlan(fixture, {
    ...buildPeriod(-30, -20),
    goalIds: [goal.id],
    mediaIds,
  });
  await insertReflection(fixture, plan, { kind: 'evaluation' });
  await openPlan();

  await selectPlanAction(/^Copy/);
  await pressControl('Save draft');

  expect(await waitForPlan({ status: 'draft' })).toMatchObject({
    ...buildPeriod(0, 10),
    body: plan.body,
    goalIds: [goal.id],
    mediaIds: [],
    isEvaluated: false,
  });
});

test("merges an offline edit with a colleague's text and goals", async () => {
  const { id } = await insertPlan(fixture, { goalIds: [goal.id] });
  const device = await openPlan();
  device.setOnline(false);
  await selectPlanAction('Edit');
  await fillField('Text', 'Saras text');
  await pressControl('Save changes');
  const goalIds = [goal.id, otherGoal.id];
  await getBody(
    fixture.colleague.patch(`/plans/${id}`, {
      version: 1,
      body: createRichText('Omars text'),
      goalIds,
    })
  );

  device.setOnline(true);
  await pressControl('Compare the versions');
  await pressControl('Combine and edit');
  await pressControl('Save changes');

  expect(await waitForPlan({ version: 3 })).toMatchObject({
    body: createRichText('Omars text\nSaras text'),
    goalIds,
  });
});

describe('markup in a title and body', () => {
  const markup = '<img src=x onerror=alert(1)>';
  const escapedMarkup = '&lt;img src=x onerror=alert(1)&gt;';

  beforeEach(() => insertPlan(fixture, { title: markup, body: createRichText(markup) }));

  test("stays text in a guardian's PDF", async () => {
    const device = await renderSignedInApp(fixture.guardian);
    await pressControl('Planning');
    await pressControl(/onerror/);

    const output = await sharePdf(device);

    expect(output).toContain(`<h1>${escapedMarkup}</h1>`);
    expect(output).toContain(`<p>${escapedMarkup}</p>`);
    expect(output).not.toContain(markup);
  });

  test('stays text in the term report', async () => {
    const device = await renderSignedInApp(teacher);
    await openTab('Planning');
    await pressControl('Term report');

    const output = await sharePdf(device);

    expect(output).toContain(`<h2>${escapedMarkup}</h2>`);
    expect(output).not.toContain(markup);
  });
});

describe('the week view while offline', () => {
  let plan, device;

  beforeEach(async () => {
    plan = await insertPlan(fixture);
    await insertActivity(fixture, plan);
    device = await renderSignedInApp(teacher);
    await openTab('Planning');
    await screen.findByRole('button', { name: /Vinterns spår/ });
    await pressControl('Week', 'radio');
    await screen.findByRole('checkbox', { name: 'Completed: Spårjakt' });
  });

  test('sends a done mark on reconnect', async () => {
    device.setOnline(false);
    await pressControl('Completed: Spårjakt', 'checkbox');
    await screen.findByRole('checkbox', { checked: true });
    await waitForItems(teacher, `/plan-activities?planId=${plan.id}`, [{ isDone: false }]);

    device.setOnline(true);

    await waitForItems(teacher, `/plan-activities?planId=${plan.id}`, [{ isDone: true }]);
  });

  test('shows a new activity', async () => {
    fireEvent.press(screen.getAllByRole('button', { name: 'Add' })[0]);
    await pressControl(/Vinterns spår/, 'radio');
    device.setOnline(false);
    await fillField('What will you do?', 'Pulka');

    await pressControl('Save');

    await expectText('Pulka');
  });
});
