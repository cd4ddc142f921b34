import { fillField, openTab, signIn, takePhotos, tapControl } from '../../automation/actions';
import type { Tour } from '../tour';

export const TOURS: Record<string, Tour> = {
  async submitAsStudent(page, capture) {
    await signIn(page, 'hugo.berg');
    await capture('home-student');
    await openTab(page, 'Uppgifter');
    await capture('assignments-student');
    await tapControl(page, /Läslogg/);
    await capture('assignment-returned');
    await tapControl(page, 'Tillbaka');
    await tapControl(page, /Vattnets kretslopp/);
    await tapControl(page, 'Fortsätt med ditt svar');
    await tapControl(page, 'Ta bild');
    await takePhotos(page, 1);
    await tapControl(page, 'Klar');
    await capture('submission-editor');
    await tapControl(page, 'Lämna in');
    await page.getByText('Läraren har fått ditt arbete').waitFor();
    await capture('submission-receipt');
    await tapControl(page, 'Klar');
    await openTab(page, 'Kunskaper');
    await capture('progress');
    await tapControl(page, /^Svenska/);
    await capture('progress-subject');
  },

  async followAsGuardian(page, capture) {
    await signIn(page, 'jenny.wallin');
    await tapControl(page, /Vattnets kretslopp/);
    await capture('assessment');
    await tapControl(page, 'Tillbaka');
    await tapControl(page, 'Uppgifter');
    await tapControl(page, /Vattnets kretslopp/);
    await capture('assignment-assessed');
  },

  async reviewSubmissions(page, capture) {
    await signIn(page, 'johan.eriksson');
    await tapControl(page, 'Nej tack');
    await capture('home-school-teacher');
    await openTab(page, 'Uppgifter');
    await capture('assignments-teacher');
    await tapControl(page, /Vattnets kretslopp/);
    await capture('submission-table');
    await tapControl(page, /Alice Dahl/);
    await tapControl(page, /Använda begrepp, Nivå 2/, 'checkbox');
    await tapControl(page, /Förklara samband, Nivå 3/, 'checkbox');
    await fillField(page, 'Respons till eleven', 'Du förklarar tydligt varför moln bildas.');
    await capture('review');
    await tapControl(page, 'Tillbaka');
    await tapControl(page, /Leo Korhonen/);
    await capture('review-not-started');
    await tapControl(page, /Förläng tiden/);
    await capture('deadline-extension');
    await tapControl(page, 'Stäng');
    await tapControl(page, 'Tillbaka');
    await tapControl(page, /för Vattnets kretslopp/);
    await tapControl(page, 'Kopiera');
    await page.getByRole('textbox', { name: 'Instruktioner' }).waitFor();
    await capture('assignment-editor');
  },

  async assessStudents(page, capture) {
    await signIn(page, 'johan.eriksson');
    await openTab(page, 'Elever');
    await capture('students');
    await tapControl(page, /Hugo Berg/);
    await capture('student');
    await tapControl(page, 'Ny bedömning');
    await tapControl(page, /Läsa och skriva/, 'radio');
    await tapControl(page, /Läsförståelse, Nivå 4/, 'checkbox');
    await fillField(page, 'Respons till eleven', 'Du resonerar klokt om bokens budskap.');
    await capture('assessment-editor');
    await tapControl(page, 'Spara bedömningen');
    await tapControl(page, 'Tillbaka');
    await tapControl(page, 'Matriser');
    await capture('matrices');
    await tapControl(page, /Undersöka och förklara/);
    await tapControl(page, 'Översikt 6B', 'radio');
    await capture('class-overview');
    await tapControl(page, 'Bedöm klassen');
    await tapControl(page, /Amir Rahimi, Nivå 3/, 'checkbox');
    await capture('class-assessment');
    await tapControl(page, 'Spara för 1 elev');
    await tapControl(page, /för Undersöka och förklara/);
    await tapControl(page, 'Redigera');
    await page.getByText('Redigera matris').waitFor();
    await capture('matrix-editor');
  },

  async openEmptyAssignments(page, capture) {
    await signIn(page, 'eva.nystrom');
    await openTab(page, 'Uppgifter');
    await capture('assignments-empty');
  },
};
