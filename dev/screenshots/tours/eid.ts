import { getControl, tapControl } from '../../automation/actions';
import type { Tour } from '../tour';

export const TOURS: Record<string, Tour> = {
  async setPasswordAfterEid(page, capture) {
    await getControl(page, 'Logga in med e-legitimation').waitFor();
    await capture('eid-sign-in');
    await tapControl(page, 'Logga in med e-legitimation');
    await tapControl(page, 'Inställningar');
    await tapControl(page, 'Byt lösenord');
    await page.getByText(/Du har legitimerat dig/).waitFor();
    await capture('eid-password');
  },
};
