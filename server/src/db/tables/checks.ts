export type CheckTables = object;
