import { expect } from '@playwright/test';

import { listAccessibilityViolations } from '../../dev/automation/accessibility';
import {
  fillField,
  getControl,
  openTab,
  signIn,
  takePhotos,
  tapControl,
} from '../../dev/automation/actions';
import { test } from '../support/e2e/test';

async function switchUser(page, username) {
  await page.reload();
  await signIn(page, username);
}

async function openEditor(page, photoCount = 0) {
  await signIn(page, 'sara.lind');
  await tapControl(page, /Dokumentera nu/);
  await takePhotos(page, photoCount);
  await tapControl(page, 'Klar');
  return page.getByRole('textbox', { name: 'Text', exact: true });
}

test("publishes a photo post to the group's families only", async ({ page }, { project }) => {
  const title = `Isexperiment ${project.name}`;
  await openEditor(page, 3);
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

test('keeps formatted text through a restart', async ({ page }) => {
  const editor = await openEditor(page);
  await tapControl(page, 'Fet', 'checkbox');
  await expect(editor).toBeFocused();
  await page.keyboard.type('Viktigt');
  await expect(page.getByText('Sparat på enheten')).toBeVisible();

  await page.reload();
  await fillField(page, 'Användarnamn', 'sara.lind');
  await fillField(page, 'Lösenord', 'kvist-demo');
  await tapControl(page, 'Logga in');

  await expect(editor.locator('strong')).toHaveText('Viktigt');
});

test('keeps the text, lists and links of pasted Word content', async ({ page }) => {
  const editor = await openEditor(page);
  const pastedHtml = `<table><tr><td>Måndag</td><td><a href="https://example.se">Skogen</a></td></tr></table>
    <p style="mso-list:l0 level1"><span style="mso-list:Ignore">·</span><u>Matsäck</u></p>`;

  await editor.evaluate((element, html) => {
    const clipboardData = new DataTransfer();
    clipboardData.setData('text/html', html);
    element.dispatchEvent(new ClipboardEvent('paste', { clipboardData }));
  }, pastedHtml);

  await expect(editor.locator('p')).toHaveText(['Måndag', 'Skogen', 'Matsäck']);
  await expect(editor.locator('a, li')).toHaveText(['Skogen', 'Matsäck']);
});

test('shows a post without accessibility violations', async ({ page }) => {
  await signIn(page, 'sara.lind');
  await openTab(page, 'Blogg');
  await tapControl(page, /Vem har gått i snön.*kommentarer/);
  await page.getByText('Elsa letade spår').waitFor();

  expect(await listAccessibilityViolations(page)).toEqual([]);
});
