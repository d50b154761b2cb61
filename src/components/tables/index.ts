export type { Sorting, TableColumn } from './columns';
export * from './Table';
