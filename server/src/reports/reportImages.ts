import type { FastifyBaseLogger } from 'fastify';
import sharp, { type ResizeOptions } from 'sharp';

import type { PageStorage } from '../document-pages/PageStorage';

/** Each resolves to a JPEG, or to null when the stored file is missing or damaged. */
export interface ReportImages {
  loadPage: (pageKey: string) => Promise<Buffer | null>;
  loadThumbnail: (pageKey: string) => Promise<Buffer | null>;
}

/** About 200 dots per inch at their printed size, which keeps a report small enough to email. */
const RESIZE_OPTIONS = {
  page: { width: 1400, height: 1800, fit: 'inside', withoutEnlargement: true },
  thumbnail: { width: 240, height: 240, fit: 'inside' },
} satisfies Record<string, ResizeOptions>;
const JPEG_QUALITY = 70;

export function createReportImages(
  pageStorage: PageStorage,
  homeId: string,
  log: FastifyBaseLogger,
): ReportImages {
  async function loadImage(key: string, variant: 'page' | 'thumbnail'): Promise<Buffer | null> {
    try {
      return await sharp(pageStorage.getFilePath(homeId, key, variant), { failOn: 'error' })
        .resize(RESIZE_OPTIONS[variant])
        .jpeg({ quality: JPEG_QUALITY })
        .toBuffer();
    } catch (error) {
      log.warn({ err: error, homeId, key, variant }, 'report image is unreadable');
      return null;
    }
  }

  return {
    loadPage: (pageKey) => loadImage(pageKey, 'page'),
    loadThumbnail: (pageKey) => loadImage(pageKey, 'thumbnail'),
  };
}
