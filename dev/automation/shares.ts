import type { Page } from '@playwright/test';

interface SharedFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

/** Drops the items on the page, which the preview treats as a share from another app. */
export function shareItems(page: Page, files: SharedFile[], text: string = ''): Promise<void> {
  return page.evaluate(
    share => {
      const dataTransfer = new DataTransfer();
      dataTransfer.setData('text/plain', share.text);
      for (const { name, mimeType, bytes } of share.files) {
        dataTransfer.items.add(new File([new Uint8Array(bytes)], name, { type: mimeType }));
      }
      window.dispatchEvent(new DragEvent('drop', { dataTransfer }));
    },
    { text, files: files.map(({ buffer, ...file }) => ({ ...file, bytes: [...buffer] })) }
  );
}
