import { html } from '@kvist/contract/html';
import type { Media } from '@kvist/contract/media';
import { mediaSchema } from '@kvist/contract/media';
import type { ReactElement } from 'react';

import { useSendRequest } from '../../hooks/api';
import type { PrintDocument } from '../../utils/print/printDocument';
import { PrintButton } from '../ui/PrintButton';

/** Prints a photo, such as a worksheet, at full size. */
export function PrintPhotoButton({ photo }: { photo: Media }): ReactElement {
  const sendRequest = useSendRequest();

  async function loadDocument(): Promise<PrintDocument> {
    const current = await sendRequest({ path: `/media/${photo.id}`, schema: mediaSchema });
    const media = [{ ...current, thumbnailUrl: undefined }];
    return {
      title: photo.fileName,
      media,
      renderBody: renderPhotos => html`<div class="full-page">${renderPhotos(media)}</div>`,
    };
  }

  return <PrintButton loadDocument={loadDocument} />;
}
