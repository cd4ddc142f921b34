import { fillField, openTab, signIn, tapControl } from '../../automation/actions';
import type { Tour } from '../tour';

export const TOURS: Record<string, Tour> = {
  async writeLetter(page, capture) {
    await signIn(page, 'sara.lind');
    await tapControl(page, 'Veckobrev');
    await capture('letters-staff');
    await tapControl(page, 'Nytt veckobrev');
    await capture('letter-editor-empty');
    await tapControl(page, 'Förra brevet');
    await tapControl(page, 'Publicera senare', 'switch');
    await capture('letter-editor');
    await tapControl(page, 'Stäng');
    await tapControl(page, /Vi går till biblioteket/);
    await capture('letter-scheduled');
  },

  async readLetter(page, capture) {
    await signIn(page, 'jonas.oberg');
    await tapControl(page, /Spår, is och många frågor/);
    await capture('letter');
  },

  async readHomework(page, capture) {
    await signIn(page, 'maria.berg', 'Björkskolan');
    await capture('homework-on-home');
    await openTab(page, 'Läxor');
    await tapControl(page, 'Veckobrev', 'radio');
    await capture('letters-guardian');
    await tapControl(page, 'Läxor', 'radio');
    await capture('homework-list');
    await tapControl(page, /Begrepp om vatten/);
    await capture('homework');
  },

  async writeHomework(page, capture) {
    await signIn(page, 'johan.eriksson');
    await tapControl(page, 'Läxor & brev');
    await tapControl(page, 'Ny läxa');
    await fillField(page, 'Rubrik', 'Procent i reklamen');
    await tapControl(page, 'Matematik', 'radio');
    await capture('homework-editor');
  },
};
