import { MAX_ATTACHMENT_BYTES, MAX_FILE_NAME_LENGTH } from '@kvist/contract/limits';
import type { MediaSource } from '@kvist/contract/media';
import { randomUUID } from 'expo-crypto';

import type { SyncContext } from './syncContext';
import type { Attachment } from '../../types/attachments';
import { AppError } from '../../utils/errors';
import type { DeviceServices } from '../device/deviceServices';
import type { PickedFile } from '../device/files';
import type { ConvertOptions } from '../device/images';

const RASTER_IMAGE_MIME = /^image\/(?!svg)/;

async function convertPhoto(
  { images }: DeviceServices,
  file: PickedFile,
  rotationDegrees: ConvertOptions['rotationDegrees']
): Promise<PickedFile> {
  // PNG stays PNG: the device would turn its transparent areas black, the server turns them white.
  const format = file.mime === 'image/png' ? 'png' : 'jpeg';
  const uri = await images.convertImage(file.uri, { format, rotationDegrees }).catch(error => {
    throw new AppError('unreadable_file', `Cannot decode uri (${file.uri}): ${error}`);
  });
  const baseName = file.fileName.replace(/\.\w+$/, '');
  return {
    uri,
    mime: `image/${format}`,
    fileName: `${baseName}.${format === 'png' ? 'png' : 'jpg'}`,
  };
}

function requireAllowedSize(bytes: number): void {
  if (bytes <= MAX_ATTACHMENT_BYTES) return;
  throw new AppError('file_too_large', `bytes (${bytes}) exceeds ${MAX_ATTACHMENT_BYTES}`);
}

/** Resizes a photo, and copies the file to the document directory, which the OS never clears. */
export async function createLocalAttachment(
  services: DeviceServices,
  pickedFile: PickedFile,
  source: MediaSource,
  rotationDegrees: ConvertOptions['rotationDegrees'] = 0
): Promise<Attachment> {
  const kind = RASTER_IMAGE_MIME.test(pickedFile.mime) ? 'image' : 'document';
  const file =
    kind === 'image' ? await convertPhoto(services, pickedFile, rotationDegrees) : pickedFile;
  requireAllowedSize(file.bytes ?? 0);

  const id = randomUUID();
  const relativePath = `attachments/${id}${file.fileName.match(/\.\w{1,8}$/)?.[0] ?? ''}`;
  const bytes = await services.files.importFile(file.uri, relativePath);
  if (bytes > MAX_ATTACHMENT_BYTES) await services.files.deleteFile(relativePath);
  requireAllowedSize(bytes);

  return {
    id,
    kind,
    bytes,
    fileName: file.fileName.slice(-MAX_FILE_NAME_LENGTH),
    caption: '',
    taggedChildIds: [],
    localFile: { relativePath, mime: file.mime, source },
  };
}

/** Deletes the files of `attachments` that no draft or queue item refers to any more. */
export async function deleteUnusedFiles(
  { files, drafts, queue }: SyncContext,
  attachments: Attachment[]
): Promise<void> {
  const usedIds = [...drafts.listItems(), ...queue.listItems().map(item => item.draft)]
    .flatMap(draft => draft.attachments)
    .map(attachment => attachment.id);
  for (const { id, localFile } of attachments) {
    if (localFile && !usedIds.includes(id)) await files.deleteFile(localFile.relativePath);
  }
}
