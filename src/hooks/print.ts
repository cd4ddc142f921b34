import { useMutation } from '@tanstack/react-query';
import { chunk, uniqBy } from 'es-toolkit/array';

import type { ApiMutation } from './api';
import { useFeedback } from './feedback';
import { useServices } from './runtime';
import { isImage } from '../utils/attachments';
import { renderPrintDocument, type PrintDocument } from '../utils/print/printDocument';

const PARALLEL_DOWNLOAD_COUNT = 6;

/** `loadDocument` should fetch from the server: photo URLs expire, and permissions change. */
export function usePrintMutation(
  loadDocument: () => Promise<PrintDocument>
): ApiMutation<'print' | 'sharePdf'> {
  const { documents, printer } = useServices();
  const { showError } = useFeedback();

  async function outputDocument(output: 'print' | 'sharePdf'): Promise<void> {
    const document = await loadDocument();
    const photos = uniqBy(document.media.filter(isImage), photo => photo.id);
    const dataUriByMediaId = new Map<string, string>();
    for (const batch of chunk(photos, PARALLEL_DOWNLOAD_COUNT)) {
      await Promise.all(
        batch.map(async ({ id, url, thumbnailUrl = url }) => {
          dataUriByMediaId.set(id, await documents.readPhotoDataUri({ id, url: thumbnailUrl }));
        })
      );
    }
    const markup = renderPrintDocument(document, dataUriByMediaId);
    await (output === 'print'
      ? printer.printHtml(markup)
      : printer.sharePdf(markup, document.title));
  }

  return useMutation({ mutationFn: outputDocument, onError: (error: Error) => showError(error) });
}
