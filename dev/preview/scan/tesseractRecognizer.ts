import type { TextRecognizer } from '@gable/mobile/src/services/device/textRecognizer';
import { createWorker, OEM, type Worker } from 'tesseract.js';

/** Tesseract reads shapes in a photo as letters, with low confidence. ML Kit omits them. */
const MIN_LINE_CONFIDENCE = 60;

let workerPromise: Promise<Worker> | undefined;

/** Loads the files that `copyOcrAssets` publishes. Without these paths Tesseract would use a CDN. */
function loadOcrWorker(): Promise<Worker> {
  const assetsUrl = `${location.origin}/ocr`;
  workerPromise ??= createWorker('eng', OEM.LSTM_ONLY, {
    workerPath: `${assetsUrl}/worker.min.js`,
    corePath: `${assetsUrl}/tesseract-core-simd-lstm.wasm.js`,
    langPath: assetsUrl,
  }).catch((error: unknown) => {
    workerPromise = undefined;
    throw error;
  });
  return workerPromise;
}

export const tesseractRecognizer: TextRecognizer = {
  recognizeLines: async ({ uri }) => {
    const worker = await loadOcrWorker();
    const { data } = await worker.recognize(uri, {}, { blocks: true });
    return (data.blocks ?? [])
      .flatMap((block) => block.paragraphs)
      .flatMap((paragraph) => paragraph.lines)
      .filter((line) => line.confidence >= MIN_LINE_CONFIDENCE)
      .map(({ text, bbox: { x0, y0, x1, y1 } }) => ({
        text: text.trim(),
        frame: { left: x0, top: y0, width: x1 - x0, height: y1 - y0 },
      }));
  },
};
