import { fillField, openTab, signIn, tapControl } from '../../automation/actions';
import type { Tour } from '../tour';

export const TOURS: Record<string, Tour> = {
  async recordAbsenceAsStaff(page, capture) {
    await signIn(page, 'sara.lind');
    await tapControl(page, 'Frånvaro');
    await tapControl(page, 'Ny frånvaro');
    await tapControl(page, 'Barn');
    await capture('attendance-child-picker');
  },

  async answerGuardians(page, capture) {
    await signIn(page, 'sara.lind');
    await capture('home-today');
    await tapControl(page, /frånvarande/);
    await capture('attendance-today');
    await tapControl(page, 'Tillbaka');
    await openTab(page, 'Meddelanden');
    await capture('inbox');
    await tapControl(page, /Hämtning i dag/);
    await capture('thread');
    await tapControl(page, 'Tillbaka');
    await tapControl(page, /Utflykt på tisdag/);
    await capture('broadcast');
    await tapControl(page, 'Tillbaka');
    await tapControl(page, 'Skriv nytt');
    await tapControl(page, /Nytt utskick/);
    await capture('broadcast-editor');
    await tapControl(page, 'Stäng');
    await tapControl(page, 'Skriv nytt');
    await tapControl(page, /Nytt meddelande/);
    await tapControl(page, 'Barn');
    await tapControl(page, 'Elsa Berg', 'radio');
    await capture('thread-editor-staff');
  },

  async waitForGallery(page, capture) {
    await signIn(page, 'sara.lind');
    await openTab(page, 'Meddelanden');
    await tapControl(page, /Hämtning i dag/);
    await tapControl(page, 'Bifoga');
    const fileChooser = page.waitForEvent('filechooser');
    await tapControl(page, /galleri/);
    await fileChooser;
    await capture('thread-loading-selection');
  },

  async contactStaff(page, capture) {
    await signIn(page, 'maria.berg', 'Ängen');
    await capture('home-important-broadcast');
    await tapControl(page, 'Frånvaro');
    await capture('attendance-guardian');
    await tapControl(page, /Mormor Inga/);
    await capture('pickup');
    await tapControl(page, 'Tillbaka');
    await tapControl(page, 'Tillbaka');
    await openTab(page, 'Meddelanden');
    await capture('inbox-guardian');
    await tapControl(page, 'Skriv nytt');
    await fillField(page, 'Ämne', 'Extrakläder');
    await capture('thread-editor-guardian');
  },

  async setQuietHours(page, capture) {
    await signIn(page, 'karin.ek');
    await tapControl(page, 'Inställningar');
    await tapControl(page, /^Notiser/);
    await tapControl(page, 'Tysta timmar', 'switch');
    await capture('notification-settings');
  },
};
