import { expect } from '@playwright/test';

import { fillField, signIn, switchUser, tapControl } from '../../dev/automation/actions';
import { test } from '../support/e2e/test';

test('publishes a letter that starts from the previous one', async ({ page }, { project }) => {
  const title = `Veckan på ${project.name}`;
  await signIn(page, 'sara.lind');
  await tapControl(page, 'Veckobrev');
  await tapControl(page, 'Nytt veckobrev');
  await tapControl(page, 'Förra brevet');
  await expect(page.getByRole('textbox', { name: 'Text', exact: true })).toContainText(
    'Hej alla hem!'
  );
  await fillField(page, 'Rubrik', title);
  await fillField(page, 'Påminnelse 1', 'Ta med pulka.');
  const letterCreated = page.waitForResponse(response => response.status() === 201);
  await tapControl(page, 'Publicera');
  await letterCreated;

  await switchUser(page, 'jonas.oberg');
  await tapControl(page, new RegExp(title));

  await expect(page.getByText('Ta med pulka.')).toBeVisible();
});

test('shows the teacher an answer that was typed key by key', async ({ page }, { project }) => {
  const answer = `Aisha trivs, skrivet på ${project.name}.`;
  await signIn(page, 'hodan.warsame');
  await tapControl(page, /Förbered samtalet om Aisha/);
  const field = page.getByLabel(/^Ditt svar/).first();
  await field.clear();
  await field.pressSequentially(answer);
  await expect(page.getByText('Sparat', { exact: true })).toBeVisible();

  await switchUser(page, 'sara.lind');
  await tapControl(page, 'Samtal');
  await tapControl(page, /Aisha Warsame/);

  await expect(page.getByText(answer)).toBeVisible();
});
