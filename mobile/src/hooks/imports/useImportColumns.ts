import {
  type ColumnMapping,
  type CsvTable,
  type DateQuestion,
  IMPORT_FIELDS,
  type ImportField,
  joinParts,
  listDateQuestions,
  listMissingFields,
  truncateText,
} from '@gable/domain';
import { useMemo } from 'react';

import type { ImportSource } from './useCsvImport';

export interface ImportColumn {
  id: string;
  index: number;
  heading: string;
  /** The column's first values. */
  sampleText: string;
  field: ImportField | undefined;
}

interface ImportColumns {
  columns: ImportColumn[];
  dateQuestions: DateQuestion[];
  /** What the user has to do before the preview, or null. */
  blockingMessage: string | null;
}

const SAMPLED_ROW_COUNT = 50;
const SAMPLE_CELL_COUNT = 2;
const MAX_SAMPLE_LENGTH = 120;

function buildSampleText({ rows }: CsvTable, columnIndex: number): string {
  const cells = rows.slice(0, SAMPLED_ROW_COUNT).map((row) => row.cells[columnIndex]);
  const sampleCells = [...new Set(cells.filter(Boolean))].slice(0, SAMPLE_CELL_COUNT);
  return truncateText(joinParts(sampleCells), MAX_SAMPLE_LENGTH).replace(/\s+/g, ' ');
}

function getBlockingMessage(mapping: ColumnMapping, dateQuestions: DateQuestion[]): string | null {
  const missingLabels = listMissingFields(mapping).map(({ label }) => `“${label}”`);
  if (missingLabels.length > 0) return `Choose a column for ${missingLabels.join(' and for ')}.`;
  const openQuestion = dateQuestions.find(({ columnIndex }) => !mapping.dateOrders[columnIndex]);
  return openQuestion ? `Choose how to read the dates in “${openQuestion.heading}”.` : null;
}

export function useImportColumns({ table, mapping }: ImportSource): ImportColumns {
  return useMemo(() => {
    const dateQuestions = listDateQuestions(table, mapping);
    return {
      columns: table.headings.map((heading, index) => ({
        id: String(index),
        index,
        heading,
        sampleText: buildSampleText(table, index),
        field: IMPORT_FIELDS[mapping.kind].find(({ key }) => key === mapping.fieldKeys[index]),
      })),
      dateQuestions,
      blockingMessage: getBlockingMessage(mapping, dateQuestions),
    };
  }, [table, mapping]);
}
