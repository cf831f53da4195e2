import sharp from 'sharp';

import type { SeedBuilder } from './SeedBuilder';
import type { TestHome } from '../testing/TestHome';

/** Two thirds of the SVG's size: legible, and quick for the many tests that seed. */
const DOTS_PER_INCH = 48;
const jpegBySvg = new Map<string, Promise<Buffer>>();

function renderJpeg(svg: string): Promise<Buffer> {
  const jpeg =
    jpegBySvg.get(svg) ?? sharp(Buffer.from(svg), { density: DOTS_PER_INCH }).jpeg().toBuffer();
  jpegBySvg.set(svg, jpeg);
  return jpeg;
}

export async function uploadSeedPages(home: TestHome, seed: SeedBuilder): Promise<void> {
  await Promise.all(
    [...seed.pageSvgsByDocumentId].map(async ([documentId, svgs]) => {
      for (const svg of svgs) await home.addPage(documentId, await renderJpeg(svg));
    }),
  );
}
