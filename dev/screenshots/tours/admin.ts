import { fillField, openTab, signIn, switchUser, tapControl } from '../../automation/actions';
import type { Tour } from '../tour';

export const TOURS: Record<string, Tour> = {
  async browseAsAdministrator(page, capture) {
    await signIn(page, 'lena.astrom', 'Förskolan');
    // The first sign-in remains as another device, for the last screenshot.
    await switchUser(page, 'lena.astrom');
    await capture('admin-groups');
    await tapControl(page, /Ekorren/);
    await capture('admin-group');
    await openTab(page, 'Personer');
    await capture('admin-people');
    await fillField(page, 'Sök person', 'Berg');
    await capture('admin-people-search');
    await tapControl(page, /Maria Berg/);
    await capture('admin-guardian');
    await tapControl(page, /Elsa Berg/);
    await capture('admin-child');
    await tapControl(page, 'Visa i loggen');
    await capture('admin-audit-person');
    await tapControl(page, /Fototillstånd ändrades/);
    await capture('admin-audit-event');
    await tapControl(page, 'Alla händelser för Elsa Berg');
    await tapControl(page, 'Elsa Berg', 'checkbox');
    await capture('admin-audit');
    await tapControl(page, 'Välj period');
    await capture('admin-audit-period');
    await tapControl(page, 'Klar');
    await tapControl(page, 'Inställningar');
    await page.getByText('Den här enheten').scrollIntoViewIfNeeded();
    await capture('device-sessions');
  },
};
