export * from './catalog';
export type { CatalogEntry } from './catalogEntry';
export * from './maintenancePlan';
export * from './suggestions';
