import { setImmediate } from 'node:timers/promises';

import { sumValues } from '@gable/domain';

import { CONTENT, CORNER_RADIUS, type ReportWriter } from './ReportWriter';
import { TABLE_LINE_HEIGHT, TEXT_STYLES } from './textStyles';
import { drawLines, type TextLine, wrapText } from '../../pdf/textLines';
import type { TextStyle } from '../../pdf/textRuns';
import { THEME_COLORS } from '../../themeColors';

type CellText = string | null | undefined;

export interface Column<Row> {
  label: string;
  /** In points. The columns without a width share what the others leave. */
  width?: number;
  isRightAligned?: boolean;
  getText: (row: Row) => CellText;
  /** Smaller text under the cell's main text. */
  getDetail?: (row: Row) => CellText;
  /** The named destination that a tap on the cell opens. */
  getDestination?: (row: Row) => string | undefined;
  /** The column's cell in a last, bold row. */
  total?: string;
}

interface Table<Row> {
  heading: string;
  headingValue?: string;
  columns: Column<Row>[];
  rows: readonly Row[];
  /** Shown in place of the table when it has no rows. Without it, an empty table is omitted. */
  emptyMessage?: string;
  /** Adds a leading photo column. Called for one row at a time. */
  loadPhoto?: (row: Row) => Promise<Buffer | null>;
}

/** The wrapped lines of each column. */
type RowLines = TextLine[][];

const EMPTY_CELL_LINE: TextLine = { text: '—', style: TEXT_STYLES.detail };
const PADDING = 6;
const PHOTO_SIZE = 5 * TABLE_LINE_HEIGHT;
const HEADER_HEIGHT = TABLE_LINE_HEIGHT + 2 * PADDING;
/** A taller row starts on the current page and continues on the next. */
const MAX_UNSPLIT_ROW_HEIGHT = 200;

function countLines(rowLines: RowLines): number {
  return Math.max(...rowLines.map((lines) => lines.length));
}

class TableWriter<Row> {
  private readonly columns: (Column<Row> & { x: number; width: number })[];

  constructor(
    private readonly writer: ReportWriter,
    private readonly table: Table<Row>,
  ) {
    const photoWidth = table.loadPhoto ? PHOTO_SIZE + 2 * PADDING : 0;
    const fixedWidth = photoWidth + sumValues(table.columns, (column) => column.width ?? 0);
    const flexibleColumnCount = table.columns.filter((column) => !column.width).length;
    let right = CONTENT.left + photoWidth;
    this.columns = table.columns.map((column) => {
      const width = column.width ?? (CONTENT.width - fixedWidth) / flexibleColumnCount;
      right += width;
      return { ...column, x: right - width + PADDING, width: width - 2 * PADDING };
    });
  }

  async drawRows(): Promise<void> {
    const { writer, table } = this;
    const totalLines = this.wrapCells((column) => column.total, TEXT_STYLES.total);
    const totalHeight = countLines(totalLines) > 0 ? this.measureRow(totalLines) : 0;

    for (const [index, row] of table.rows.entries()) {
      // Another request needs several event loop turns, and would wait for a whole page in each.
      await setImmediate();
      const rowLines = this.wrapRow(row);
      const photo = await table.loadPhoto?.(row);
      // The total stays on one page with the last row.
      const requiredHeight =
        Math.min(this.measureRow(rowLines, photo), MAX_UNSPLIT_ROW_HEIGHT) +
        (index === table.rows.length - 1 ? totalHeight : 0);
      if (index === 0) {
        await writer.drawHeading(table.heading, HEADER_HEIGHT + requiredHeight, table.headingValue);
        this.drawHeader();
      }
      await this.reserveHeight(requiredHeight);
      this.addLinks(row);
      await this.drawRow(rowLines, photo);
    }

    if (totalHeight === 0) return;
    await this.reserveHeight(totalHeight);
    writer.drawRule(writer.y, THEME_COLORS.text);
    this.drawCells(totalLines);
  }

  private wrapCells(getText: (column: Column<Row>) => CellText, style: TextStyle): RowLines {
    return this.columns.map((column) =>
      wrapText(this.writer.document, getText(column), style, column.width),
    );
  }

  private wrapRow(row: Row): RowLines {
    const detailLines = this.wrapCells((column) => column.getDetail?.(row), TEXT_STYLES.detail);
    return this.wrapCells((column) => column.getText(row), TEXT_STYLES.cell)
      .map((lines, index) => lines.concat(detailLines[index] ?? []))
      .map((lines) => (lines.length > 0 ? lines : [EMPTY_CELL_LINE]));
  }

  private measureRow(rowLines: RowLines, photo?: Buffer | null): number {
    return Math.max(countLines(rowLines) * TABLE_LINE_HEIGHT, photo ? PHOTO_SIZE : 0) + 2 * PADDING;
  }

  private async reserveHeight(height: number): Promise<void> {
    if (height > this.writer.remainingHeight) await this.continueOnNextPage();
  }

  private async continueOnNextPage(): Promise<void> {
    const { writer, table } = this;
    await writer.startPage();
    writer.drawBlock(writer.wrapBlock(`${table.heading} (continued)`, TEXT_STYLES.paragraph));
    writer.y += PADDING;
    this.drawHeader();
  }

  private drawHeader(): void {
    const { document, y } = this.writer;
    document
      .roundedRect(CONTENT.left, y, CONTENT.width, HEADER_HEIGHT - 2, CORNER_RADIUS / 2)
      .fill(THEME_COLORS.mutedTint);
    if (this.table.loadPhoto) {
      const box = { x: CONTENT.left + PADDING, y: y + PADDING, width: PHOTO_SIZE };
      drawLines(document, [{ text: 'Photo', style: TEXT_STYLES.label }], box);
    }
    this.drawCells(this.wrapCells((column) => column.label, TEXT_STYLES.label));
  }

  private addLinks(row: Row): void {
    const { document, y } = this.writer;
    for (const { x, width, getDestination } of this.columns) {
      const destination = getDestination?.(row);
      if (destination) document.goTo(x, y + PADDING, width, TABLE_LINE_HEIGHT, destination);
    }
  }

  private async drawRow(rowLines: RowLines, photo?: Buffer | null): Promise<void> {
    const maxLineCount = Math.floor(
      (this.writer.remainingHeight - 2 * PADDING) / TABLE_LINE_HEIGHT,
    );
    this.drawCells(
      rowLines.map((lines) => lines.slice(0, maxLineCount)),
      photo,
    );
    if (countLines(rowLines) <= maxLineCount) return this.writer.drawRule(this.writer.y);
    await this.continueOnNextPage();
    await this.drawRow(rowLines.map((lines) => lines.slice(maxLineCount)));
  }

  private drawCells(rowLines: RowLines, photo?: Buffer | null): void {
    const { document } = this.writer;
    const y = this.writer.y + PADDING;
    if (photo) document.image(photo, CONTENT.left + PADDING, y, { fit: [PHOTO_SIZE, PHOTO_SIZE] });
    for (const [index, column] of this.columns.entries()) {
      drawLines(document, rowLines[index] ?? [], { ...column, y });
    }
    this.writer.y += this.measureRow(rowLines, photo);
  }
}

/** Draws a heading and a table whose header repeats on every page. */
export async function drawTable<Row>(writer: ReportWriter, table: Table<Row>): Promise<void> {
  if (table.rows.length > 0) return new TableWriter(writer, table).drawRows();
  if (table.emptyMessage === undefined) return;
  await writer.drawHeading(table.heading, TEXT_STYLES.paragraph.lineHeight);
  writer.drawBlock(writer.wrapBlock(table.emptyMessage, TEXT_STYLES.paragraph));
}
