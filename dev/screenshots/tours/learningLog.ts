import { fillField, openTab, signIn, takePhotos, tapControl } from '../../automation/actions';
import type { Tour } from '../tour';

export const TOURS: Record<string, Tour> = {
  async readLogsAsTeacher(page, capture) {
    await signIn(page, 'sara.lind');
    await tapControl(page, 'Nej tack');
    await capture('log-home-reminders');
    await tapControl(page, /Vera har tagit/);
    await capture('log-approvals');
    await tapControl(page, 'Tillbaka');
    await openTab(page, 'Lärlogg');
    await capture('log-children');
    await tapControl(page, /Elsa Berg/);
    await capture('log-timeline');
    await tapControl(page, 'Filtrera');
    await capture('log-filter');
    await tapControl(page, 'Klar');
    await tapControl(page, /Tornet som inte rasade/);
    await capture('log-entry');
    await tapControl(page, 'Tillbaka');
    await tapControl(page, 'Skriv ut lärloggen');
    await capture('log-portfolio');
    await tapControl(page, 'Tillbaka');
    await tapControl(page, 'Tillbaka');
    await tapControl(page, 'Översikt', 'radio');
    await capture('log-coverage');
    await tapControl(page, /^Matematik, .*: [1-9]/);
    await capture('log-coverage-records');
  },

  async writeLogBatch(page, capture) {
    await signIn(page, 'sara.lind');
    await openTab(page, 'Lärlogg');
    await tapControl(page, 'Nytt i lärloggen');
    await tapControl(page, 'Välj');
    await tapControl(page, /Aisha/, 'checkbox');
    await tapControl(page, /Liam/, 'checkbox');
    await tapControl(page, 'Klar');
    await fillField(page, 'Rubrik', 'Hinderbana på gården');
    await tapControl(page, 'Välj mål');
    await capture('log-goal-picker');
    await fillField(page, 'Sök bland målen', 'röra');
    await tapControl(page, /Röra sig/, 'checkbox');
    await tapControl(page, 'Lägg till egna mål');
    await capture('log-goal-editor');
    await tapControl(page, 'Stäng');
    await tapControl(page, 'Skriv personliga rader');
    await capture('log-editor');
  },

  async readLogAsGuardian(page, capture) {
    await signIn(page, 'maria.berg', 'Förskolan');
    await capture('log-home-guardian');
    await openTab(page, 'Lärlogg');
    await capture('log-guardian');
  },

  async readLogAsStudent(page, capture) {
    await signIn(page, 'hugo.berg');
    await openTab(page, 'Lärlogg');
    await tapControl(page, /Min affisch/);
    await capture('log-student');
  },

  async enterChildMode(page, capture) {
    await signIn(page, 'sara.lind');
    await tapControl(page, 'Barnläge');
    await tapControl(page, /Elsa Berg/);
    await capture('child-mode-start');
    for (const digit of '24682468') await tapControl(page, digit);
    await capture('child-mode');
    await tapControl(page, 'Mitt hus');
    await capture('child-mode-viewer');
    await tapControl(page, 'Stäng');
    await tapControl(page, 'Ta en bild');
    await capture('child-mode-camera');
    await takePhotos(page, 1);
    await capture('child-mode-photo');
    await tapControl(page, 'Tillbaka');
    await tapControl(page, 'ABC, skriv');
    await fillField(page, 'Skriv här', 'ELSA');
    await capture('child-mode-text');
    await tapControl(page, 'Tillbaka');
    await tapControl(page, 'Avsluta barnläge');
    await capture('child-mode-exit');
  },
};
