import { fillField, openTab, signIn, takePhotos, tapControl } from '../../automation/actions';
import type { Tour } from '../tour';

export const TOURS: Record<string, Tour> = {
  async readAsTeacher(page, capture) {
    await signIn(page, 'sara.lind');
    await tapControl(page, 'Nej tack');
    await capture('home-preschool-teacher');
    await openTab(page, 'Blogg');
    await capture('blog');
    await tapControl(page, /Vi hittade spår/);
    await capture('blog-post');
    await tapControl(page, /^Läst av/);
    await capture('blog-read-receipts');
    await tapControl(page, 'Stäng');
    await tapControl(page, 'Tillbaka');
    await tapControl(page, 'Bilder', 'radio');
    await capture('blog-photos');
    await tapControl(page, 'Bild 2');
    await capture('photo-viewer');
    await tapControl(page, 'Stäng');
    await tapControl(page, 'Bläddra i bloggen');
    await capture('blog-months');
  },

  async writeOffline(page, capture) {
    await signIn(page, 'sara.lind');
    await openTab(page, 'Blogg');
    await page.getByText(/Vi hittade spår/).waitFor();
    await openTab(page, 'Hem');
    await tapControl(page, /Dokumentera nu/);
    await takePhotos(page, 3);
    await capture('camera');
    await tapControl(page, 'Klar');
    await fillField(page, 'Rubrik', 'Färgad is');
    await fillField(page, 'Text', 'Barnen gissade först och testade sedan.');
    await tapControl(page, 'Redigera bild 2');
    await tapControl(page, /Nora Ek/, 'checkbox');
    await capture('photo-edit');
    await tapControl(page, 'Klar');
    await capture('blog-editor');
    await page.context().setOffline(true);
    await tapControl(page, 'Publicera');
    await tapControl(page, 'Nej, publicera');
    await capture('blog-offline');
    await openTab(page, 'Hem');
    await tapControl(page, /utkast är inte skickat/);
    await capture('drafts');
  },

  async withdrawPhotoPermission(page, capture) {
    await signIn(page, 'maria.berg', 'Förskolan Ängen');
    await capture('home-guardian');
    await tapControl(page, 'Om Elsa');
    await tapControl(page, /Bara för det egna hemmet/, 'radio');
    await capture('child-profile');
  },

  async reviewPhotos(page, capture) {
    await signIn(page, 'sara.lind');
    await tapControl(page, /^Granska/);
    await tapControl(page, 'Bild 2', 'checkbox');
    await capture('photo-review');
    await tapControl(page, /^Klar/);
    await tapControl(page, 'Tillbaka');
    await tapControl(page, 'Fototillstånd');
    await tapControl(page, /Yusuf Demir/);
    await capture('photo-permissions');
    await tapControl(page, 'Tillbaka');
    await tapControl(page, 'Tillbaka');
    await tapControl(page, 'Gruppen');
    await tapControl(page, /Yusuf Demir/);
    await tapControl(page, 'Skapa aktiveringskod');
    await capture('group-members');
  },
};
