import { cp } from 'node:fs/promises';
import path from 'node:path';

const OCR_ASSET_PATHS = [
  'tesseract.js/dist/worker.min.js',
  'tesseract.js-core/tesseract-core-simd-lstm.wasm.js',
  '@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz',
];

/** Copies Tesseract's files from its npm packages to the preview's public directory. */
export async function copyOcrAssets(): Promise<void> {
  for (const assetPath of OCR_ASSET_PATHS) {
    await cp(
      path.join('node_modules', assetPath),
      path.join('dev/public/ocr', path.basename(assetPath)),
    );
  }
}
