import { expect } from '@playwright/test';

import {
  fillField,
  getControl,
  openTab,
  signIn,
  switchUser,
  tapControl,
} from '../../dev/automation/actions';
import { test } from '../support/e2e/test';

test('shows a guardian a new entry with its goal and without the staff note', async ({ page }, {
  project,
}) => {
  const title = `Balansgång ${project.name}`;
  await signIn(page, 'sara.lind');
  await openTab(page, 'Lärlogg');
  await tapControl(page, /Otto Sjögren/);
  await tapControl(page, 'Nytt i lärloggen');
  await fillField(page, 'Rubrik', title);
  await fillField(page, 'Bara för personalen', 'Prova en smalare bom.');
  await tapControl(page, 'Välj mål');
  await fillField(page, 'Sök bland målen', 'röra sig');
  await tapControl(page, /Röra sig/, 'checkbox');
  await tapControl(page, 'Klar');
  await tapControl(page, 'Publicera');
  await expect(getControl(page, new RegExp(title))).toContainText('smalare bom');

  await switchUser(page, 'henrik.sjogren');

  await expect(getControl(page, new RegExp(title))).toContainText('Rörelse och hälsa');
  await expect(page.getByText('smalare bom')).toHaveCount(0);
});
