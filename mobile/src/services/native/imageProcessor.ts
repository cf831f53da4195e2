import { File, Paths } from 'expo-file-system';
import { ImageManipulator, type ImageRef, SaveFormat } from 'expo-image-manipulator';

import type { ImageProcessor } from '../device/imageProcessor';

export const nativeImageProcessor: ImageProcessor = {
  transformImage: async (sourceUri, { rotationDegrees, crop, resize, jpegQuality }) => {
    const context = ImageManipulator.manipulate(sourceUri);
    let bitmap: ImageRef | undefined;
    try {
      if (rotationDegrees) context.rotate(rotationDegrees);
      if (crop) context.crop(crop);
      if (resize) context.resize(resize);
      bitmap = await context.renderAsync();
      // Saving encodes the pixels alone, which drops EXIF and GPS data.
      const { uri, width, height } = await bitmap.saveAsync({
        format: SaveFormat.JPEG,
        compress: jpegQuality,
      });
      return { uri, width, height };
    } finally {
      // A decoded photo holds tens of megabytes of native memory until it is released.
      bitmap?.release();
      context.release();
    }
  },
  deleteImage: (uri) => {
    // Anything outside the cache could be the user's original.
    if (!uri.startsWith(Paths.cache.uri)) return;
    const file = new File(uri);
    if (file.exists) file.delete();
  },
};
