import { mediaPageSchema, mediaSchema, type Media } from '@kvist/contract/media';
import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';

import {
  useApiListQuery,
  useApiMutation,
  useSendRequest,
  type ApiMutation,
  type ListQueryResult,
} from './api';
import { useServices } from './runtime';
import { createLocalAttachment } from '../services/sync/localFiles';
import type { Attachment } from '../types/attachments';
import { toAttachment } from '../utils/attachments';

export const UNASSIGNED_MEDIA_PATH = '/unassigned-media';

export function useUnassignedMediaQuery(groupId: string | undefined): ListQueryResult<Media> {
  return useApiListQuery({
    path: UNASSIGNED_MEDIA_PATH,
    params: { groupId, limit: 60 },
    schema: mediaPageSchema,
    enabled: groupId !== undefined,
  });
}

export function useDeleteUnassignedMediaMutation(): ApiMutation<string> {
  return useApiMutation({
    buildRequest: id => ({ method: 'delete', path: `${UNASSIGNED_MEDIA_PATH}/${id}` }),
    invalidatedPaths: [UNASSIGNED_MEDIA_PATH],
  });
}

/** Returns a function that fetches media with fresh signed URLs. */
export function useFetchMedia(): (id: string) => Promise<Media> {
  const sendRequest = useSendRequest();
  return id => sendRequest({ path: `/media/${id}`, schema: mediaSchema });
}

/** Rotates a photo a quarter turn into a new attachment. Uploaded photos need a connection. */
export function useRotatePhotoMutation(): ApiMutation<Attachment, Attachment> {
  const services = useServices();
  const sendRequest = useSendRequest();

  async function createRotatedCopy({ id, fileName, localFile }: Attachment): Promise<Attachment> {
    if (localFile) {
      const file = {
        uri: services.files.getUri(localFile.relativePath),
        fileName,
        mime: localFile.mime,
      };
      return createLocalAttachment(services, file, localFile.source, 90);
    }
    const path = `/media/${id}/rotated-copy`;
    return toAttachment(
      await sendRequest({ method: 'post', path, body: { id: randomUUID() }, schema: mediaSchema })
    );
  }

  return useMutation({ mutationFn: createRotatedCopy });
}
