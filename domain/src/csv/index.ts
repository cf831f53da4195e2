export {
  assignColumn,
  type ColumnMapping,
  type DateQuestion,
  listDateQuestions,
  listMissingFields,
  matchColumns,
  setDateOrder,
  suggestImportKind,
} from './columnMapping';
export * from './csvTable';
export { DATE_ORDER_LABELS, type DateOrder } from './dateCells';
export * from './exportCsv';
export {
  IMPORT_FIELDS,
  IMPORT_KIND_LABELS,
  IMPORT_KINDS,
  type ImportField,
  type ImportKind,
} from './importFields';
export * from './previewImport';
