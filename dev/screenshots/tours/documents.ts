import { getControl, signIn, tapControl } from '../../automation/actions';
import { attachFiles, openEmptyPostEditor } from '../../automation/attachments';
import type { Tour } from '../tour';

export const TOURS: Record<string, Tour> = {
  async viewDocuments(page, capture) {
    await signIn(page, 'jonas.oberg');
    await tapControl(page, /Från föräldramötet/);
    await capture('document-list');
    for (const format of ['pdf', 'docx', 'xlsx', 'pptx']) {
      await tapControl(page, new RegExp(`\\.${format}`));
      await getControl(page, 'Zooma in').waitFor();
      await capture(`document-${format}`);
      await tapControl(page, 'Tillbaka');
    }
  },

  async viewDamagedDocument(page, capture) {
    await openEmptyPostEditor(page);
    await attachFiles(page, {
      name: 'Schema.pdf',
      mimeType: 'application/pdf',
      buffer: Buffer.from('text'),
    });
    await tapControl(page, /^Schema/);
    await page.getByText('Filen verkar vara skadad').waitFor();
    await capture('document-damaged');
  },
};
