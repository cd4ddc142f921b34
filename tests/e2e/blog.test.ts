import { expect } from '@playwright/test';

import { listAccessibilityViolations } from '../../dev/automation/accessibility';
import {
  fillField,
  getControl,
  openTab,
  signIn,
  switchUser,
  takePhotos,
  tapControl,
} from '../../dev/automation/actions';
import { test } from '../support/e2e/test';

test("publishes a photo post to the group's families only", async ({ page }, { project }) => {
  const title = `Isexperiment ${project.name}`;
  await signIn(page, 'sara.lind');
  await tapControl(page, /Dokumentera nu/);
  await takePhotos(page, 3);
  await tapControl(page, 'Klar');
  await fillField(page, 'Rubrik', title);
  await tapControl(page, 'Publicera');
  const postCreated = page.waitForResponse(
    response => response.url().endsWith('/blog-posts') && response.status() === 201
  );
  await tapControl(page, 'Nej, publicera');
  await postCreated;

  await switchUser(page, 'jonas.oberg');
  await tapControl(page, new RegExp(title));
  await expect(getControl(page, 'Bild 3')).toBeVisible();

  await switchUser(page, 'sofia.lund');
  await openTab(page, 'Blogg');
  await expect(getControl(page, /Mönster med pärlor/)).toBeVisible();
  await expect(page.getByText(title)).toHaveCount(0);
});

test('shows a post without accessibility violations', async ({ page }) => {
  await signIn(page, 'sara.lind');
  await openTab(page, 'Blogg');
  await tapControl(page, /Vem har gått i snön.*kommentarer/);
  await page.getByText('Elsa letade spår').waitFor();

  expect(await listAccessibilityViolations(page)).toEqual([]);
});
