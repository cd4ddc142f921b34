import type { DocumentService } from '../../src/services/device/documents';
import { AppError } from '../../src/utils/errors';

const CACHE_NAME = 'openedDocuments';

function saveFile(href: string, fileName: string): void {
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
}

async function readDataUri(url: string): Promise<string> {
  const reader = new FileReader();
  reader.readAsDataURL(await (await fetch(url)).blob());
  return new Promise(resolve =>
    reader.addEventListener('load', () => resolve(String(reader.result)))
  );
}

export const browserDocuments: DocumentService = {
  async findCachedDocument({ id }) {
    const response = await caches.match(`/${id}`, { cacheName: CACHE_NAME });
    return response && URL.createObjectURL(await response.blob());
  },
  async downloadDocument({ id, url }) {
    const response = await fetch(url).catch(() => undefined);
    if (!response?.ok) throw new AppError('network', `Cannot download id (${id})`);
    const blob = await response.blob();
    await (await caches.open(CACHE_NAME)).put(`/${id}`, new Response(blob));
    return URL.createObjectURL(blob);
  },
  readBase64: async uri => (await readDataUri(uri)).split(',')[1],
  openInAnotherApp: async ({ uri, fileName }) => saveFile(uri, fileName),
  async shareTextFile({ fileName, mime, text }) {
    saveFile(URL.createObjectURL(new Blob([text], { type: mime })), fileName);
  },
  async shareRemoteFile({ url, headers, signal, fileName }) {
    const response = await fetch(url, { headers, signal }).catch(() => undefined);
    if (!response?.ok) throw new AppError('network', `Cannot download url (${url})`);
    saveFile(URL.createObjectURL(await response.blob()), fileName);
  },
  readPhotoDataUri: ({ url }) => readDataUri(url),
  async clearCache() {
    await caches.delete(CACHE_NAME);
  },
};
