export * from './exportCsv';
