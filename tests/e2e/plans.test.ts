import { expect } from '@playwright/test';

import {
  fillField,
  getControl,
  openTab,
  signIn,
  takePhotos,
  tapControl,
} from '../../dev/automation/actions';
import { test } from '../support/e2e/test';

test('plans, documents, reflects, evaluates and starts the next plan', async ({ page }, {
  project,
}) => {
  const title = `Ljus och skugga ${project.name}`;
  const activityTitle = `Skuggjakt ${project.name}`;
  const editor = page.getByRole('textbox', { name: 'Text', exact: true });
  await signIn(page, 'anna.sjoberg');
  await openTab(page, 'Planering');
  if (project.name === 'tablet') await tapControl(page, 'Skapa');
  await tapControl(page, 'Ny planering');
  await fillField(page, 'Rubrik', title);
  await editor.locator('[data-heading-placeholder]').first().click();
  await page.keyboard.type('Barnen jagar sina skuggor.');
  await expect(editor.locator('[data-heading-placeholder]')).toHaveCount(2);
  await tapControl(page, 'Publicera');

  await tapControl(page, new RegExp(`^${title}.*Publicerad`));
  await tapControl(page, 'Ny aktivitet');
  await fillField(page, 'Vad ska ni göra?', activityTitle);
  await tapControl(page, 'Spara');
  await tapControl(page, `Dokumentera ${activityTitle}`);
  await takePhotos(page, 1);
  await tapControl(page, 'Klar');
  await tapControl(page, 'Publicera');
  await tapControl(page, 'Nej, publicera');
  await openTab(page, 'Planering');
  await expect(getControl(page, new RegExp(`^${activityTitle} \\d`))).toBeVisible();

  await tapControl(page, 'Skriv reflektion');
  await fillField(page, 'Vad såg vi?', 'Ficklampor lockade alla.');
  await tapControl(page, 'Spara');
  await tapControl(page, 'Skriv utvärdering');
  await fillField(page, 'Hur blev det?', 'Barnen förklarar hur en skugga blir till.');
  await tapControl(page, 'Spara');
  await tapControl(page, 'Starta nästa planering');

  await expect(editor).toContainText('Var är vi?Barnen förklarar hur en skugga blir till.');
});
