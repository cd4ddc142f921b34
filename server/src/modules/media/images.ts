import { MAX_IMAGE_PIXELS, MAX_PHOTO_EDGE_PIXELS } from '@kvist/contract/limits';
import sharp, { type Sharp } from 'sharp';

import { convertHeicToJpeg } from './heic';
import { HttpError } from '../../http/errors';

const THUMBNAIL_EDGE_PIXELS = 720;

// Each upload is decoded once, so libvips's operation cache would only hold memory.
sharp.cache(false);

export interface ProcessedImage {
  full: Buffer;
  thumbnail: Buffer;
  width: number;
  height: number;
}

function toJpeg(image: Sharp, edgePixels: number, quality: number): Sharp {
  return image
    .clone()
    .resize(edgePixels, edgePixels, { fit: 'inside', withoutEnlargement: true })
    .jpeg({ quality });
}

function toImageError(error: Error): HttpError {
  if (error.message.includes('exceeds pixel limit')) {
    return new HttpError(413, 'image_too_large', `file exceeds ${MAX_IMAGE_PIXELS} pixels`);
  }
  return new HttpError(415, 'unreadable_file', 'file is a truncated or corrupt image');
}

/** Returns upright JPEGs. Re-encoding drops all metadata, EXIF and GPS included. */
export async function processImage(
  input: string | Buffer,
  rotationDegrees: number = 0
): Promise<ProcessedImage> {
  // failOn 'error' rejects truncated files but accepts the harmless warnings of some phones' JPEGs.
  const image = sharp(input, { failOn: 'error', limitInputPixels: MAX_IMAGE_PIXELS })
    .autoOrient()
    .rotate(rotationDegrees)
    // JPEG has no alpha channel; without a background, transparent pixels turn black.
    .flatten({ background: 'white' });
  const [full, thumbnail] = await Promise.all([
    toJpeg(image, MAX_PHOTO_EDGE_PIXELS, 85).toBuffer({ resolveWithObject: true }),
    toJpeg(image, THUMBNAIL_EDGE_PIXELS, 75).toBuffer(),
  ]).catch(error => {
    throw toImageError(error);
  });
  return { full: full.data, thumbnail, width: full.info.width, height: full.info.height };
}

export async function processHeicImage(filePath: string): Promise<ProcessedImage> {
  // sharp can read the header, which applies the pixel limit before anything is decoded.
  const jpeg = await sharp(filePath, { limitInputPixels: MAX_IMAGE_PIXELS })
    .metadata()
    .then(() => convertHeicToJpeg(filePath))
    .catch(error => {
      throw toImageError(error);
    });
  return processImage(jpeg);
}
