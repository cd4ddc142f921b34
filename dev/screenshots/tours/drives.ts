import { getControl, signIn, tapControl } from '../../automation/actions';
import { openEmptyPostEditor } from '../../automation/attachments';
import type { Tour } from '../tour';

export const TOURS: Record<string, Tour> = {
  async attachFromDrive(page, capture) {
    await openEmptyPostEditor(page);
    await tapControl(page, 'Lägg till');
    await getControl(page, 'Google Drive').waitFor();
    await capture('drive-sources');
    await tapControl(page, 'Google Drive');
    await capture('drive-connect');
    await tapControl(page, 'Anslut');
    await tapControl(page, /Välkommen/, 'checkbox');
    await capture('drive-root');
    await tapControl(page, 'Bilder från skogen');
    await tapControl(page, /Snigeln/, 'checkbox');
    await capture('drive-directory');
    await tapControl(page, 'Lägg till (2)');
    await getControl(page, 'Redigera bild 1').waitFor();
    await capture('drive-attached');
  },

  async manageDrives(page, capture) {
    await signIn(page, 'sara.lind');
    await tapControl(page, 'Inställningar');
    await getControl(page, /OneDrive/).scrollIntoViewIfNeeded();
    await capture('drive-settings');
  },
};
