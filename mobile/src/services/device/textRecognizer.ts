import type { OcrLine } from '@gable/domain';

import type { LocalImage } from './imageProcessor';

export interface TextRecognizer {
  /** The lines are not in reading order; their frames give it. */
  recognizeLines: (image: LocalImage) => Promise<OcrLine[]>;
}
