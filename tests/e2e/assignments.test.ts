import { expect } from '@playwright/test';

import { fillField, openTab, switchUser, tapControl } from '../../dev/automation/actions';
import { test } from '../support/e2e/test';

async function openAssignmentsAs(page, username) {
  await switchUser(page, username);
  await openTab(page, 'Uppgifter');
}

test('takes an assignment from publishing to feedback', async ({ page }, { project }) => {
  const title = `Månens faser ${project.name}`;
  await openAssignmentsAs(page, 'johan.eriksson');
  await tapControl(page, /Vattnets kretslopp/);
  await tapControl(page, /för Vattnets kretslopp/);
  await tapControl(page, 'Kopiera');
  await fillField(page, 'Rubrik', title);
  await tapControl(page, 'Publicera');
  await page.getByRole('button', { name: new RegExp(`^${title}.*saknas`) }).waitFor();

  await openAssignmentsAs(page, 'saga.agren');
  await tapControl(page, new RegExp(title));
  await tapControl(page, 'Lämna in');
  await fillField(page, 'Ditt svar', 'Månen lyser inte själv.');
  await tapControl(page, 'Lämna in');
  await tapControl(page, 'Klar');

  await openAssignmentsAs(page, 'johan.eriksson');
  await tapControl(page, new RegExp(title));
  await tapControl(page, /Saga Ågren/);
  await tapControl(page, /Använda begrepp, Nivå 3/, 'checkbox');
  await tapControl(page, 'Godkänn');
  await page.getByText('Godkänt för Saga').waitFor();

  await openAssignmentsAs(page, 'saga.agren');
  await tapControl(page, new RegExp(`${title}.*Ny respons`));
  await expect(page.getByText(/Nivå 3 av 3: Använder ämnesord/)).toBeVisible();
});
