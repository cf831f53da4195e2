import { DomainError, MAX_PAGE_PIXEL_COUNT } from '@gable/domain';
import sharp, { type Sharp } from 'sharp';

import type { NewFile } from './PageStorage';

const THUMBNAIL_WIDTH = 480;
/** Keeps a long receipt wide enough for a tile that shows only its top. */
const MAX_THUMBNAIL_HEIGHT = 1440;
const THUMBNAIL_QUALITY = 70;
const PAGE_QUALITY = 85;

function openImage(jpeg: Uint8Array): Sharp {
  // Scanners write JPEGs with harmless warnings. `normalizePage` checks the pixel count.
  return sharp(jpeg, { failOn: 'error', autoOrient: true, limitInputPixels: false });
}

function throwInvalidJpeg(error: Error): never {
  throw new DomainError('invalid_jpeg', `file does not decode as JPEG: ${error.message}`);
}

/** Encodes a page again only when it has metadata, which can hold a rotation or a location. */
async function normalizePage(jpeg: Uint8Array): Promise<Uint8Array> {
  const { width, height, exif, xmp, iptc } = await openImage(jpeg)
    .metadata()
    .catch(throwInvalidJpeg);
  if (width * height > MAX_PAGE_PIXEL_COUNT) {
    throw new DomainError(
      'page_too_large',
      `page is too large: ${width}x${height} exceeds MAX_PAGE_PIXEL_COUNT ${MAX_PAGE_PIXEL_COUNT}`,
    );
  }
  if (!exif && !xmp && !iptc) return jpeg;
  return openImage(jpeg).jpeg({ quality: PAGE_QUALITY }).toBuffer().catch(throwInvalidJpeg);
}

/** Returns the page and its thumbnail. Throws `invalid_jpeg` unless the whole image decodes. */
export async function buildPageFiles(key: string, jpeg: Uint8Array): Promise<NewFile[]> {
  const page = await normalizePage(jpeg);
  const thumbnail = await openImage(page)
    .resize(THUMBNAIL_WIDTH, MAX_THUMBNAIL_HEIGHT, { fit: 'inside', withoutEnlargement: true })
    .jpeg({ quality: THUMBNAIL_QUALITY })
    .toBuffer()
    .catch(throwInvalidJpeg);
  return [
    { key, variant: 'page', bytes: page },
    { key, variant: 'thumbnail', bytes: thumbnail },
  ];
}
