import { MAX_PHOTO_EDGE_PIXELS } from '@kvist/contract/limits';

import type { ConvertOptions, ImageService } from '../../src/services/device/images';

export async function loadImage(uri: string): Promise<HTMLImageElement> {
  const image = new Image();
  image.src = uri;
  await image.decode();
  return image;
}

export async function encodeImage(
  image: HTMLImageElement,
  { format, rotationDegrees }: ConvertOptions
): Promise<string> {
  const scale = Math.min(1, MAX_PHOTO_EDGE_PIXELS / Math.max(image.width, image.height));
  const width = Math.round(image.width * scale);
  const height = Math.round(image.height * scale);
  const canvas = rotationDegrees
    ? new OffscreenCanvas(height, width)
    : new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d')!;
  context.translate(canvas.width / 2, canvas.height / 2);
  context.rotate((rotationDegrees * Math.PI) / 180);
  context.drawImage(image, -width / 2, -height / 2, width, height);
  return URL.createObjectURL(
    await canvas.convertToBlob({ type: `image/${format}`, quality: 0.85 })
  );
}

export const browserImages: ImageService = {
  convertImage: async (uri, options) => encodeImage(await loadImage(uri), options),
  async clearCache() {},
};
