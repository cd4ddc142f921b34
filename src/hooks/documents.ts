import { useQuery } from '@tanstack/react-query';

import type { RecordQueryResult } from './api';
import { useFetchMedia } from './media';
import { useServices } from './runtime';
import type { LocalDocument } from '../services/device/documents';
import type { DocumentReference } from '../types/screenParams/documents';

/** Resolves to the document's file on the device, and downloads it the first time. */
export function useLocalDocumentQuery(
  reference: DocumentReference
): RecordQueryResult<LocalDocument> {
  const { documents, files } = useServices();
  const fetchMedia = useFetchMedia();
  const { id, fileName, mime, relativePath } = reference;

  async function loadUri(): Promise<string> {
    if (relativePath) return files.getUri(relativePath);
    const cachedUri = await documents.findCachedDocument(reference);
    return cachedUri ?? documents.downloadDocument(await fetchMedia(id));
  }

  return useQuery<LocalDocument>({
    queryKey: ['localDocument', id],
    queryFn: async () => ({ uri: await loadUri(), fileName, mime }),
    // The OS can delete a cached file, so the URI is looked up on every visit.
    persister: undefined,
    gcTime: 0,
    staleTime: 'static',
  });
}
