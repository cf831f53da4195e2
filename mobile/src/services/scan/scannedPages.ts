import type { OcrLine } from '@gable/domain';

import type { AppServices } from '../appServices';
import { buildPageTransform, type CropSelection } from './cropGeometry';
import type { ImageProcessor, LocalImage } from '../device/imageProcessor';

/** A page that is ready to save, with its recognized text. */
export interface ScannedPage {
  uri: string;
  lines: OcrLine[];
}

/** High, because the page is encoded a second time after the crop. */
const NORMALIZED_JPEG_QUALITY = 0.95;

/** Replaces a photo of any format and EXIF orientation with an upright JPEG. */
export async function normalizePhoto(
  imageProcessor: ImageProcessor,
  uri: string,
): Promise<LocalImage> {
  try {
    return await imageProcessor.transformImage(uri, { jpegQuality: NORMALIZED_JPEG_QUALITY });
  } finally {
    imageProcessor.deleteImage(uri);
  }
}

/** Replaces `photo` with its selected part. A recognition error gives a page with no text. */
export async function createScannedPage(
  { imageProcessor, textRecognizer, reportError }: AppServices,
  photo: LocalImage,
  selection: CropSelection,
): Promise<ScannedPage> {
  const image = await imageProcessor.transformImage(
    photo.uri,
    buildPageTransform(photo, selection),
  );
  const lines = await textRecognizer.recognizeLines(image).catch((error: unknown) => {
    reportError(error);
    return [];
  });
  imageProcessor.deleteImage(photo.uri);
  return { uri: image.uri, lines };
}
