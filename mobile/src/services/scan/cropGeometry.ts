import type { ImageTransform, Size } from '../device/imageProcessor';

/** Edges as fractions, from 0 to 1, of the rotated image. */
export interface CropRect {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export interface CropSelection {
  rect: CropRect;
  rotationDegrees: number;
}

export interface CropCorner {
  xEdge: 'left' | 'right';
  yEdge: 'top' | 'bottom';
}

export const FULL_SELECTION: CropSelection = {
  rect: { left: 0, top: 0, right: 1, bottom: 1 },
  rotationDegrees: 0,
};

const MIN_CROP_FRACTION = 0.1;
/** A Letter page at 200 dpi. Limiting the area, not the longer side, keeps a long receipt legible. */
const MAX_SCAN_PIXEL_COUNT = 1700 * 2200;
const SCAN_JPEG_QUALITY = 0.7;

function clampValue(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

/** Moves `corner` by fractions of the image, keeping the rectangle inside it. */
export function moveCorner(
  rect: CropRect,
  corner: CropCorner,
  deltaX: number,
  deltaY: number,
): CropRect {
  let { left, top, right, bottom } = rect;
  if (corner.xEdge === 'left') left = clampValue(left + deltaX, 0, right - MIN_CROP_FRACTION);
  else right = clampValue(right + deltaX, left + MIN_CROP_FRACTION, 1);
  if (corner.yEdge === 'top') top = clampValue(top + deltaY, 0, bottom - MIN_CROP_FRACTION);
  else bottom = clampValue(bottom + deltaY, top + MIN_CROP_FRACTION, 1);
  return { left, top, right, bottom };
}

/** Rotates 90 degrees clockwise. The rectangle keeps covering the same content. */
export function rotateSelection({ rect, rotationDegrees }: CropSelection): CropSelection {
  return {
    rect: { left: 1 - rect.bottom, top: rect.left, right: 1 - rect.top, bottom: rect.right },
    rotationDegrees: (rotationDegrees + 90) % 360,
  };
}

export function rotateSize({ width, height }: Size, rotationDegrees: number): Size {
  return rotationDegrees % 180 === 0 ? { width, height } : { width: height, height: width };
}

function scaleSize({ width, height }: Size, scale: number): Size {
  return {
    width: Math.max(1, Math.floor(width * scale)),
    height: Math.max(1, Math.floor(height * scale)),
  };
}

/** The largest size with the aspect ratio of `size` that fits in `bounds`. */
export function fitSize(size: Size, bounds: Size): Size {
  return scaleSize(size, Math.min(bounds.width / size.width, bounds.height / size.height));
}

/** Converts a span to whole pixels. Android throws on a crop that overhangs by even one. */
function toPixelSpan(start: number, end: number, pixelCount: number): [number, number] {
  const origin = clampValue(Math.round(start * pixelCount), 0, pixelCount - 1);
  return [origin, clampValue(Math.round(end * pixelCount) - origin, 1, pixelCount - origin)];
}

/** The transform that turns an upright image of `imageSize` into a page. */
export function buildPageTransform(
  imageSize: Size,
  { rect, rotationDegrees }: CropSelection,
): ImageTransform {
  const rotatedSize = rotateSize(imageSize, rotationDegrees);
  const [originX, width] = toPixelSpan(rect.left, rect.right, rotatedSize.width);
  const [originY, height] = toPixelSpan(rect.top, rect.bottom, rotatedSize.height);
  const scale = Math.sqrt(MAX_SCAN_PIXEL_COUNT / (width * height));
  return {
    rotationDegrees,
    crop: { originX, originY, width, height },
    resize: scale < 1 ? scaleSize({ width, height }, scale) : undefined,
    jpegQuality: SCAN_JPEG_QUALITY,
  };
}
