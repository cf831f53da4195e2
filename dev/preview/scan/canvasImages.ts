import type { ImageProcessor, Size } from '@gable/mobile/src/services/device/imageProcessor';
import { rotateSize } from '@gable/mobile/src/services/scan/cropGeometry';
import jsQR from 'jsqr';

function createContext({ width, height }: Size): OffscreenCanvasRenderingContext2D {
  const context = new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error(`no 2d context for a canvas of ${width}x${height}`);
  return context;
}

/** The browser applies the image's EXIF orientation, as the phone's decoder does. */
async function drawImage(
  uri: string,
  rotationDegrees = 0,
): Promise<OffscreenCanvasRenderingContext2D> {
  const image = new Image();
  image.src = uri;
  await image.decode();
  const size = rotateSize(image, rotationDegrees);
  const context = createContext(size);
  context.translate(size.width / 2, size.height / 2);
  context.rotate((rotationDegrees * Math.PI) / 180);
  context.drawImage(image, -image.width / 2, -image.height / 2);
  return context;
}

export async function readQrCode(uri: string): Promise<string | null> {
  const context = await drawImage(uri);
  const { width, height } = context.canvas;
  const { data } = context.getImageData(0, 0, width, height);
  return jsQR(data, width, height, { inversionAttempts: 'dontInvert' })?.data ?? null;
}

export const canvasImageProcessor: ImageProcessor = {
  transformImage: async (uri, { rotationDegrees, crop, resize, jpegQuality }) => {
    const { canvas } = await drawImage(uri, rotationDegrees);
    const area = crop ?? { originX: 0, originY: 0, width: canvas.width, height: canvas.height };
    // As on Android.
    if (area.originX + area.width > canvas.width || area.originY + area.height > canvas.height) {
      throw new Error(`crop ${JSON.stringify(crop)} exceeds ${canvas.width}x${canvas.height}`);
    }

    const { width, height } = resize ?? area;
    const output = createContext({ width, height });
    output.imageSmoothingQuality = 'high';
    output.drawImage(
      canvas,
      area.originX,
      area.originY,
      area.width,
      area.height,
      0,
      0,
      width,
      height,
    );
    const blob = await output.canvas.convertToBlob({ type: 'image/jpeg', quality: jpegQuality });
    return { uri: URL.createObjectURL(blob), width, height };
  },
  deleteImage: (uri) => URL.revokeObjectURL(uri),
};
