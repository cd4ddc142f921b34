import { readFile } from 'node:fs/promises';

import { expect } from '@playwright/test';

import { signIn, tapControl } from '../../dev/automation/actions';
import { readArchive } from '../support/archives';
import { test } from '../support/e2e/test';

test("downloads a child's log with its photos", async ({ page }) => {
  await signIn(page, 'anders.berg', 'Förskolan Ängen');
  await tapControl(page, 'Om Elsa');
  const downloadPromise = page.waitForEvent('download');
  await tapControl(page, 'Ladda ner lärloggen');
  const download = await downloadPromise;

  const archive = await readArchive(await readFile(await download.path()));
  expect(archive.page).toContain('<h1>Elsa Berg</h1>');
  expect(archive.filePaths).not.toEqual([]);
});
