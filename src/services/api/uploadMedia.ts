import { mediaSchema, type Media } from '@kvist/contract/media';

import { REQUEST_TIMEOUT_MS, type ApiClient } from './client';
import type { Attachment, LocalFile } from '../../types/attachments';
import type { RequestScope } from '../../types/sync';
import { AppError } from '../../utils/errors';
import type { FileService } from '../device/files';

interface UploadOptions {
  attachment: Attachment;
  localFile: LocalFile;
  scope: RequestScope;
  signal: AbortSignal;
  /** `fraction` runs from 0 to 1. */
  onProgress: (fraction: number) => void;
}

/** Times out after REQUEST_TIMEOUT_MS without progress, so a large file survives a slow network. */
export async function uploadMedia(
  api: ApiClient,
  files: FileService,
  { attachment, localFile, scope, signal, onProgress }: UploadOptions
): Promise<Media> {
  const body = new FormData();
  body.append('id', attachment.id);
  body.append('fileName', attachment.fileName);
  body.append('source', localFile.source);
  body.append('file', await files.createFormPart(localFile));

  const controller = new AbortController();
  const abortUpload = (): void => controller.abort();
  signal.addEventListener('abort', abortUpload);
  if (signal.aborted) abortUpload();
  let stallTimeout = setTimeout(abortUpload, REQUEST_TIMEOUT_MS);
  try {
    return await api.sendRequest({
      method: 'post',
      path: '/media',
      body,
      scope,
      schema: mediaSchema,
      signal: controller.signal,
      timeout: 0,
      onUploadProgress: ({ progress }) => {
        clearTimeout(stallTimeout);
        stallTimeout = setTimeout(abortUpload, REQUEST_TIMEOUT_MS);
        onProgress(progress ?? 0);
      },
    });
  } catch (error) {
    if (!controller.signal.aborted) throw error;
    throw new AppError('timeout', `Upload of mediaId (${attachment.id}) stalled or was aborted`);
  } finally {
    clearTimeout(stallTimeout);
    signal.removeEventListener('abort', abortUpload);
  }
}
