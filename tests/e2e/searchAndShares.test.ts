import { readFile } from 'node:fs/promises';

import { expect } from '@playwright/test';

import { fillField, getControl, openTab, signIn, tapControl } from '../../dev/automation/actions';
import { shareItems } from '../../dev/automation/shares';
import { test } from '../support/e2e/test';

test('finds a log entry that was made from a shared PDF and text', async ({ page }, {
  project,
}) => {
  const text = `Simhopp ${project.name}`;
  const buffer = await readFile('dev/documents/welcome.pdf');
  await signIn(page, 'henrik.sjogren');
  await openTab(page, 'Lärlogg');
  await shareItems(page, [{ name: 'Diplom.pdf', mimeType: 'application/pdf', buffer }], text);
  await tapControl(page, /^Lärlogg Otto Sjögren$/);
  await expect(page.getByRole('textbox', { name: 'Text', exact: true })).toHaveText(text);
  await tapControl(page, 'Publicera');
  await expect(getControl(page, new RegExp(text))).toBeVisible();

  await tapControl(page, 'Sök');
  await fillField(page, 'Sök i Kvist', `simhoppen ${project.name}`);
  await tapControl(page, new RegExp(`^Lärlogg Otto.*${text}`));

  await expect(getControl(page, /Diplom.pdf/)).toBeVisible();
});
