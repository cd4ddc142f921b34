import { stat } from 'node:fs/promises';

import { fileTypeFromFile } from 'file-type';

import { processHeicImage, processImage, type ProcessedImage } from './images';
import type { UnsignedMedia } from './signedUrls';
import { HttpError } from '../../http/errors';
import type { FileContent } from '../../integrations/storage/mediaStorage';

const DECODABLE_IMAGE_MIME = /^image\/(jpeg|a?png|gif|webp|avif|tiff)$/;
const HEIC_MIME = /^image\/hei[cf]/;
const EXECUTABLE_EXTENSIONS = ['exe', 'elf', 'macho', 'apk', 'jar'];
const IMAGE_FILE_EXTENSION = /\.(jpe?g|a?png|gif|webp|avif|tiff?|hei[cf])$/i;

export interface MediaContent {
  metadata: Pick<UnsignedMedia, 'kind' | 'mime' | 'bytes' | 'fileName' | 'width' | 'height'>;
  full: Buffer | FileContent;
  thumbnail?: Buffer;
}

export function createImageContent(image: ProcessedImage, fileName: string): MediaContent {
  const { full, thumbnail, width, height } = image;
  return {
    metadata: { kind: 'image', mime: 'image/jpeg', bytes: full.length, fileName, width, height },
    full,
    thumbnail,
  };
}

/** Detects the type from the bytes; the client's MIME type is ignored. */
export async function readMediaContent(filePath: string, fileName: string): Promise<MediaContent> {
  const [{ size }, fileType] = await Promise.all([stat(filePath), fileTypeFromFile(filePath)]);
  // Text formats, HTML and SVG among them, have no signature and get the generic type.
  const mime = fileType?.mime ?? 'application/octet-stream';

  if (DECODABLE_IMAGE_MIME.test(mime)) {
    return createImageContent(await processImage(filePath), fileName);
  }
  if (HEIC_MIME.test(mime)) {
    const jpegFileName = fileName.replace(/\.hei[cf]$/i, '.jpg');
    return createImageContent(await processHeicImage(filePath), jpegFileName);
  }
  if (EXECUTABLE_EXTENSIONS.includes(fileType?.ext ?? '')) {
    throw new HttpError(415, 'unsupported_file_type', `file type (${mime}) is not supported`);
  }
  if (size === 0 || (!fileType && IMAGE_FILE_EXTENSION.test(fileName))) {
    throw new HttpError(415, 'unreadable_file', `file (${size} bytes) is empty or corrupt`);
  }
  return {
    metadata: { kind: 'document', mime, bytes: size, fileName },
    full: { filePath, byteLength: size },
  };
}
