import { expect } from '@playwright/test';

import { tapControl } from '../../dev/automation/actions';
import { openEmptyPostEditor } from '../../dev/automation/attachments';
import { test } from '../support/e2e/test';

test('signs in with e-ID and stays signed in with Remember me', async ({ page }) => {
  await tapControl(page, 'Kom ihåg mig', 'switch');
  await tapControl(page, 'Logga in med e-legitimation');
  await page.getByRole('tablist').waitFor();

  await page.reload();

  await expect(page.getByRole('heading', { name: /Sara/ })).toBeVisible();
});

test('connects a drive, attaches a PDF and opens it', async ({ page }, { project }) => {
  await openEmptyPostEditor(page);
  await tapControl(page, 'Lägg till');
  // The projects share a database, and each needs a drive that is not connected yet.
  await tapControl(page, project.name === 'phone' ? 'Google Drive' : 'OneDrive');
  await tapControl(page, 'Anslut');
  await tapControl(page, /Välkommen/, 'checkbox');
  await tapControl(page, 'Lägg till (1)');

  await tapControl(page, /^Välkommen/);

  await expect(page.locator('.document-page').first()).toContainText('Så arbetar vi');
});
