import { fillField, signIn, tapControl } from '../../automation/actions';
import { DEMO_PASSWORD } from '../../demo/logins';
import type { Tour } from '../tour';

export const TOURS: Record<string, Tour> = {
  async signIn(page, capture) {
    await fillField(page, 'Användarnamn', 'maria.berg');
    await fillField(page, 'Lösenord', DEMO_PASSWORD);
    await capture('sign-in');
    await tapControl(page, 'Jag har en aktiveringskod');
    await tapControl(page, 'Spara och logga in');
    await capture('activation');
    await tapControl(page, 'Tillbaka');
    await tapControl(page, 'Logga in');
    await page.getByText('Välj skola').waitFor();
    await capture('school-picker');
  },

  async changeSettings(page, capture) {
    await signIn(page, 'sara.lind');
    await tapControl(page, 'Inställningar');
    await capture('settings');
    await tapControl(page, 'Byt lösenord');
    await capture('password-change');
    await tapControl(page, 'Tillbaka');
    await tapControl(page, 'Delad surfplatta', 'switch');
    for (const digit of '12341234') await tapControl(page, digit);
    await tapControl(page, 'Byt användare');
    await capture('user-switch');
    await tapControl(page, 'Sara Lind');
    await capture('pin');
  },
};
