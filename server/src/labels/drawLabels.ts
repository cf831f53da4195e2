import { setImmediate } from 'node:timers/promises';

import { getLabelPosition, LABELS_PER_PAGE } from '@gable/domain';
import QRCode from 'qrcode';

import type { Label } from './loadLabels';
import type { PdfOutput } from '../pdf/sendPdf';
import { clampText, drawLines } from '../pdf/textLines';
import type { TextStyle } from '../pdf/textRuns';
import { THEME_COLORS } from '../themeColors';

// The common sheet of 2⅝ × 1 in address labels, in points.
const PAGE_LEFT_MARGIN = 13.5;
const PAGE_TOP_MARGIN = 36;
const COLUMN_PITCH = 198;
const LABEL_WIDTH = 189;
const LABEL_HEIGHT = 72;

/** Also the quiet zone around the code. */
const PADDING = 7;
const QR_SIZE = LABEL_HEIGHT - 2 * PADDING;
const TEXT_WIDTH = LABEL_WIDTH - LABEL_HEIGHT - PADDING;

const LABEL_STYLES = {
  title: { font: 'semibold', size: 10, lineHeight: 12, color: THEME_COLORS.text },
  detail: { font: 'regular', size: 8, lineHeight: 10, color: THEME_COLORS.text },
  instruction: { font: 'regular', size: 7, lineHeight: 9, color: THEME_COLORS.accent },
} satisfies Record<string, TextStyle>;

/** Longer content gets the lowest error correction, which keeps its modules larger. */
const MAX_MEDIUM_CORRECTION_BYTES = 120;

function drawQrCode(document: PDFKit.PDFDocument, content: string, x: number, y: number): void {
  const errorCorrectionLevel = Buffer.byteLength(content) > MAX_MEDIUM_CORRECTION_BYTES ? 'L' : 'M';
  const { modules } = QRCode.create(content, { errorCorrectionLevel });

  document
    .save()
    .translate(x, y)
    .scale(QR_SIZE / modules.size);
  for (let rowIndex = 0; rowIndex < modules.size; rowIndex++) {
    for (let columnIndex = 0; columnIndex < modules.size; columnIndex++) {
      if (modules.get(rowIndex, columnIndex)) document.rect(columnIndex, rowIndex, 1, 1);
    }
  }
  // A single fill leaves no seams between adjacent modules.
  document.fill('black').restore();
}

function drawLabel(document: PDFKit.PDFDocument, label: Label, labelIndex: number): void {
  const { rowIndex, columnIndex } = getLabelPosition(labelIndex);
  const x = PAGE_LEFT_MARGIN + columnIndex * COLUMN_PITCH;
  const y = PAGE_TOP_MARGIN + rowIndex * LABEL_HEIGHT;

  function drawText(text: string, style: TextStyle, textY: number, maxLineCount = 1): number {
    const lines = clampText(document, text, style, { width: TEXT_WIDTH, maxLineCount });
    return drawLines(document, lines, { x: x + LABEL_HEIGHT, y: textY, width: TEXT_WIDTH });
  }

  drawQrCode(document, label.qrContent, x + PADDING, y + PADDING);
  const titleBottom = drawText(label.title, LABEL_STYLES.title, y + PADDING - 2, 3);
  drawText(label.detail, LABEL_STYLES.detail, titleBottom + 1);
  drawText(label.instruction, LABEL_STYLES.instruction, y + LABEL_HEIGHT - 2 * PADDING);
}

/** Leaves the first `usedLabelCount` positions of the first page blank. */
export async function drawLabels(
  { document, addPage }: PdfOutput,
  labels: Label[],
  usedLabelCount: number,
): Promise<void> {
  for (const [index, label] of labels.entries()) {
    const labelIndex = usedLabelCount + index;
    if (index === 0 || labelIndex % LABELS_PER_PAGE === 0) await addPage();
    drawLabel(document, label, labelIndex);
    // Encoding takes milliseconds per label, during which no other request is served.
    await setImmediate();
  }
}
