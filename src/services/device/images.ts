import { MAX_PHOTO_EDGE_PIXELS } from '@kvist/contract/limits';
import { Image } from 'expo-image';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { deleteIfTemporary } from './files';

export interface ConvertOptions {
  format: 'jpeg' | 'png';
  rotationDegrees: 0 | 90;
}

export interface ImageService {
  /** Writes an upright copy of at most MAX_PHOTO_EDGE_PIXELS, and returns its temporary URI. */
  convertImage(uri: string, options: ConvertOptions): Promise<string>;
  clearCache(): Promise<void>;
}

export const expoImages: ImageService = {
  async convertImage(uri, { format, rotationDegrees }) {
    const context = ImageManipulator.manipulate(uri);
    // Pickers report the size before EXIF rotation on some devices; the decoded size is reliable.
    const original = await context.renderAsync();
    if (Math.max(original.width, original.height) > MAX_PHOTO_EDGE_PIXELS) {
      const longEdge = original.width >= original.height ? 'width' : 'height';
      context.resize({ [longEdge]: MAX_PHOTO_EDGE_PIXELS });
    }
    if (rotationDegrees !== 0) context.rotate(rotationDegrees);
    const converted = await context.renderAsync();
    const result = await converted.saveAsync({
      format: format === 'png' ? SaveFormat.PNG : SaveFormat.JPEG,
      compress: 0.85,
    });
    // Twenty decoded photos exhaust memory before garbage collection frees them.
    for (const nativeObject of [context, original, converted]) nativeObject.release();
    deleteIfTemporary(uri);
    return result.uri;
  },
  async clearCache() {
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  },
};
