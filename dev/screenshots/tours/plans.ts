import type { Page } from '@playwright/test';

import { getControl, openTab, signIn, tapControl } from '../../automation/actions';
import type { Tour } from '../tour';

/** Prints from the open screen, and saves the pages beside the screenshots. */
async function savePdf(page: Page, name: string): Promise<void> {
  await tapControl(page, 'Skriv ut eller dela');
  await tapControl(page, 'Dela som PDF');
  const markup = await page.locator('#print-frame').getAttribute('srcdoc');
  await page.setContent(markup ?? '');
  await page.pdf({ path: `.output/screenshots/${name}.pdf`, preferCSSPageSize: true });
}

export const TOURS: Record<string, Tour> = {
  async followPlan(page, capture) {
    await signIn(page, 'sara.lind');
    await getControl(page, /Utvärdera Småkryp/).scrollIntoViewIfNeeded();
    await capture('plans-on-home');
    await openTab(page, 'Planering');
    await capture('plans');
    await tapControl(page, 'Vecka', 'radio');
    await capture('plans-week');
    await tapControl(page, 'Lägg till');
    await capture('plans-week-add');
    await tapControl(page, 'Stäng');
    await tapControl(page, /^Gjuta avtryck i gips/);
    await capture('plan-activity-editor');
    await tapControl(page, 'Stäng');
    await tapControl(page, 'Planeringar', 'radio');
    await tapControl(page, /^Vinterns spår/);
    await capture('plan');
    await getControl(page, 'Skriv reflektion').scrollIntoViewIfNeeded();
    await capture('plan-activities');
    await tapControl(page, /^Visa alla/);
    await capture('plan-documentation');
  },

  async startNextPlan(page, capture) {
    await signIn(page, 'sara.lind');
    await openTab(page, 'Planering');
    await tapControl(page, /^Höstens färger/);
    await tapControl(page, 'Skriv utvärdering');
    await capture('plan-evaluation-editor');
    await tapControl(page, 'Stäng');
    await tapControl(page, 'Starta nästa planering');
    await page.getByRole('textbox', { name: 'Text', exact: true }).waitFor();
    await capture('plan-editor');
  },

  async printTermReport(page, capture) {
    await signIn(page, 'sara.lind');
    await openTab(page, 'Planering');
    await tapControl(page, 'Terminsrapport');
    await tapControl(page, 'Förra terminen', 'radio');
    await capture('plan-term-report');
    for (const photo of await page.getByRole('checkbox', { name: /^Bild/ }).all())
      await photo.click();
    await savePdf(page, 'term-report');
  },

  async readSchoolPlan(page, capture) {
    await signIn(page, 'maria.berg', 'Björkskolan');
    await tapControl(page, 'Planering');
    await tapControl(page, /^Vatten och väder/);
    await capture('plan-guardian');
    await savePdf(page, 'plan');
  },
};
