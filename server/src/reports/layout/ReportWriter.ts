import {
  type CalendarDate,
  describeHome,
  formatDate,
  type Home,
  joinParts,
  sumValues,
} from '@gable/domain';

import { TEXT_STYLES } from './textStyles';
import type { PdfOutput } from '../../pdf/sendPdf';
import { clampText, drawLines, type TextLine, wrapText } from '../../pdf/textLines';
import type { TextStyle } from '../../pdf/textRuns';
import { THEME_COLORS } from '../../themeColors';

/** The printed area of a US Letter page, in points. */
export const CONTENT = { left: 48, top: 48, width: 516, bottom: 728 };
export const CORNER_RADIUS = 6;

const FOOTER_Y = 748;
const SECTION_GAP = 22;
const BLOCK_GAP = 8;
const LOGO_SIZE = 24;
const FIGURE_HEIGHT = 54;
const FIGURE_PADDING = 12;
/** The width reserved beside a heading for its value, and beside the footer for the page number. */
const TRAILING_WIDTH = 130;

/** The app icon's shapes, in a box of 100 by 100. */
const LOGO_ROOF_PATH = 'M22 62 L50 34 L78 62';
const LOGO_CHIMNEY_PATH = 'M63 47 V32 H71 V55 Z';

interface ReportHeader {
  title: string;
  home: Home;
  today: CalendarDate;
}

/** Draws a report from top to bottom, and starts a page when the current one is full. */
export class ReportWriter {
  readonly document: PDFKit.PDFDocument;
  /** The top of the next block on the current page. */
  y = CONTENT.top;
  private pageNumber = 0;

  constructor(
    private readonly output: PdfOutput,
    private readonly header: ReportHeader,
  ) {
    this.document = output.document;
  }

  get remainingHeight(): number {
    return CONTENT.bottom - this.y;
  }

  async startPage(): Promise<void> {
    await this.output.addPage();
    this.pageNumber += 1;
    this.y = CONTENT.top;
    this.drawFooter();
  }

  /** Starts the first page with the logo, the title and the home. */
  async drawTitle(): Promise<void> {
    const { title, home, today } = this.header;
    await this.startPage();
    this.drawLogo();
    this.drawTrailingText(`Prepared ${formatDate(today)}`, TEXT_STYLES.paragraph, this.y + 6);
    this.y += LOGO_SIZE + SECTION_GAP;
    const description =
      home.kind === 'car'
        ? joinParts([describeHome(home), home.vin && `VIN ${home.vin}`])
        : joinParts([describeHome(home), home.postal], ' ');
    this.drawBlock([
      ...this.wrapBlock(title, TEXT_STYLES.title),
      ...this.wrapBlock(home.name, TEXT_STYLES.heading),
      ...this.wrapBlock(description, TEXT_STYLES.paragraph),
    ]);
  }

  /** The headline figures under the title, side by side. */
  drawFigures(figures: { label: string; value: string }[]): void {
    const top = this.y + 2 * BLOCK_GAP;
    const width = (CONTENT.width + BLOCK_GAP) / figures.length - BLOCK_GAP;
    for (const [index, { label, value }] of figures.entries()) {
      const x = CONTENT.left + index * (width + BLOCK_GAP);
      this.document
        .roundedRect(x, top, width, FIGURE_HEIGHT, CORNER_RADIUS)
        .fill(THEME_COLORS.accentTint);
      const lines = [
        { text: label, style: TEXT_STYLES.label },
        { text: value, style: TEXT_STYLES.figure },
      ];
      drawLines(this.document, lines, { x: x + FIGURE_PADDING, y: top + FIGURE_PADDING, width });
    }
    this.y = top + FIGURE_HEIGHT;
  }

  /** Keeps the heading on one page with the `followingHeight` points that come after it. */
  async drawHeading(text: string, followingHeight: number, value?: string): Promise<void> {
    const lines = wrapText(
      this.document,
      text,
      TEXT_STYLES.heading,
      CONTENT.width - TRAILING_WIDTH,
    );
    await this.startBlock(SECTION_GAP, measureHeight(lines) + BLOCK_GAP + followingHeight);
    this.document.outline.addItem(text);
    if (value) this.drawTrailingText(value, TEXT_STYLES.headingValue, this.y);
    this.drawBlock(lines);
    this.y += BLOCK_GAP;
  }

  async drawParagraph(text: string): Promise<void> {
    const lines = this.wrapBlock(text, TEXT_STYLES.paragraph);
    await this.startBlock(2 * BLOCK_GAP, measureHeight(lines));
    this.drawBlock(lines);
  }

  wrapBlock(text: string, style: TextStyle): TextLine[] {
    return wrapText(this.document, text, style, CONTENT.width);
  }

  drawBlock(lines: TextLine[]): void {
    this.y = drawLines(this.document, lines, { x: CONTENT.left, y: this.y, width: CONTENT.width });
  }

  drawRule(y: number, color = THEME_COLORS.border): void {
    this.document.rect(CONTENT.left, y, CONTENT.width, 0.5).fill(color);
  }

  private async startBlock(gap: number, height: number): Promise<void> {
    this.y += gap;
    if (height > this.remainingHeight) await this.startPage();
  }

  private drawTrailingText(text: string, style: TextStyle, y: number): void {
    const box = { x: CONTENT.left, y, width: CONTENT.width, isRightAligned: true };
    drawLines(this.document, [{ text, style }], box);
  }

  private drawLogo(): void {
    const { document } = this;
    document
      .save()
      .roundedRect(CONTENT.left, this.y, LOGO_SIZE, LOGO_SIZE, CORNER_RADIUS)
      .fill(THEME_COLORS.primary)
      .translate(CONTENT.left, this.y)
      .scale(LOGO_SIZE / 100);
    document.path(LOGO_CHIMNEY_PATH).circle(50, 60, 6).fill(THEME_COLORS.onPrimary);
    document.lineWidth(9).lineCap('round').lineJoin('round');
    document.path(LOGO_ROOF_PATH).stroke(THEME_COLORS.onPrimary).restore();
    drawLines(document, [{ text: 'Gable', style: TEXT_STYLES.brand }], {
      x: CONTENT.left + LOGO_SIZE + BLOCK_GAP,
      y: this.y + 4,
      width: TRAILING_WIDTH,
    });
  }

  private drawFooter(): void {
    const { detail } = TEXT_STYLES;
    const width = CONTENT.width - TRAILING_WIDTH;
    const label = joinParts([this.header.title, this.header.home.name]);
    const lines = clampText(this.document, label, detail, { width, maxLineCount: 1 });
    this.drawRule(FOOTER_Y - BLOCK_GAP);
    drawLines(this.document, lines, { x: CONTENT.left, y: FOOTER_Y, width });
    this.drawTrailingText(`Page ${this.pageNumber}`, detail, FOOTER_Y);
  }
}

function measureHeight(lines: TextLine[]): number {
  return sumValues(lines, (line) => line.style.lineHeight);
}
