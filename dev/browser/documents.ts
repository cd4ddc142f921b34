import type { DocumentService } from '../../src/services/device/documents';

export const browserDocuments: DocumentService = {
  async shareDocument({ url }) {
    window.open(url, '_blank', 'noopener');
  },
  async shareTextFile({ fileName, mime, text }) {
    const href = URL.createObjectURL(new Blob([text], { type: mime }));
    Object.assign(document.createElement('a'), { href, download: fileName }).click();
  },
  async readPhotoDataUri({ url }) {
    const reader = new FileReader();
    reader.readAsDataURL(await (await fetch(url)).blob());
    return new Promise(resolve =>
      reader.addEventListener('load', () => resolve(String(reader.result)))
    );
  },
  async clearCache() {},
};
