import { expect } from '@playwright/test';
import supertest from 'supertest';

import { listAccessibilityViolations } from '../../dev/automation/accessibility';
import { fillField, openTab, signIn, tapControl } from '../../dev/automation/actions';
import { DEMO_PASSWORD } from '../../dev/demo/logins';
import { PREVIEW_API_URL } from '../../dev/previewAddresses';
import { createActor, getBody } from '../support/actors';
import { test } from '../support/e2e/test';
import { insertMessage, listThreads } from '../support/factories/messages';

async function openThread(page, username, subjectPattern) {
  await signIn(page, username);
  await openTab(page, 'Meddelanden');
  await tapControl(page, subjectPattern);
}

async function createDemoActor(username) {
  const { token, schools } = await getBody(
    supertest(PREVIEW_API_URL).post('/auth/password').send({ username, password: DEMO_PASSWORD })
  );
  return createActor(PREVIEW_API_URL, { token, schoolId: schools[0].id });
}

async function sendMessage(page, text) {
  await fillField(page, 'Skriv ett meddelande', text);
  await tapControl(page, 'Skicka');
  await expect(page.getByLabel('Skriv ett meddelande')).toHaveValue('');
}

test("shows an answer in the guardian's open thread, and its read receipt to the sender", async ({
  page,
  browser,
}, { project }) => {
  const answer = `Vanten låg i torkskåpet (${project.name}).`;
  const guardianPage = await browser.newPage();
  await guardianPage.goto('/');
  await openThread(guardianPage, 'emre.demir', /Borttappad vante,/);
  await openThread(page, 'sara.lind', /Borttappad vante,/);

  await sendMessage(page, answer);

  await expect(guardianPage.getByText(answer, { exact: true })).toBeInViewport();
  await expect(page.getByText(/^Du · .* · läst$/).last()).toBeVisible();
  await expect(page.getByText(/^Du · (\d\d:\d\d|skickas)$/)).toHaveCount(0);
  await guardianPage.close();
});

test('has no accessibility violations while a reply is being written', async ({ page }) => {
  await openThread(page, 'sara.lind', /Hämtning i dag,/);

  await fillField(page, 'Skriv ett meddelande', 'Tack!');

  expect(await listAccessibilityViolations(page)).toEqual([]);
});

test('opens a long thread at its newest message and loads older ones on scrolling up', async ({
  page,
}, { project }) => {
  const getMessage = number => page.getByText(`Rad ${number} ${project.name}`, { exact: true });
  const guardian = await createDemoActor('jonas.oberg');
  const thread = (await listThreads(guardian)).find(({ subject }) => subject === 'Vilan');
  for (let number = 1; number <= 25; number += 1) {
    await insertMessage(guardian, thread, { body: `Rad ${number} ${project.name}` });
  }

  await openThread(page, 'jonas.oberg', /Vilan,/);

  await expect(getMessage(25)).toBeInViewport();
  await getMessage(25).hover();
  await expect(async () => {
    await page.mouse.wheel(0, -300);
    await expect(getMessage(1)).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [100] });
});
