import { expect } from '@playwright/test';

import { getControl, signIn, tapControl } from '../../dev/automation/actions';
import { test } from '../support/e2e/test';

test("leads an administrator from a group to a child's audit events", async ({ page }) => {
  await signIn(page, 'lena.astrom', 'Förskolan');

  await tapControl(page, /Ekorren/);
  await tapControl(page, /Elsa Berg/);
  await tapControl(page, 'Visa i loggen');
  await tapControl(page, 'Ändringar', 'radio');

  await expect(getControl(page, /Fototillstånd ändrades.*gäller Elsa Berg/)).toBeVisible();
});
