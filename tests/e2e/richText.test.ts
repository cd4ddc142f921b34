import { expect } from '@playwright/test';

import { fillField, tapControl } from '../../dev/automation/actions';
import { openEmptyPostEditor } from '../../dev/automation/attachments';
import { DEMO_PASSWORD } from '../../dev/demo/logins';
import { test } from '../support/e2e/test';

async function openEditor(page) {
  await openEmptyPostEditor(page);
  return page.getByRole('textbox', { name: 'Text', exact: true });
}

test('keeps formatted text through a restart', async ({ page }) => {
  const editor = await openEditor(page);
  await tapControl(page, 'Fet', 'checkbox');
  await expect(editor).toBeFocused();
  await page.keyboard.type('Viktigt');
  await expect(page.getByText('Sparat på enheten')).toBeVisible();

  await page.reload();
  await fillField(page, 'Användarnamn', 'sara.lind');
  await fillField(page, 'Lösenord', DEMO_PASSWORD);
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
