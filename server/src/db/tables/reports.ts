export type ReportTables = object;
