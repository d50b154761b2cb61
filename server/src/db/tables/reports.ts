export interface ReportTables {
  /** Only a trigger on `cases` writes it. It also has a column for each of `TALLY_MEASURES`. */
  caseTallies: {
    orgId: string;
    /** Empty in the rows that count every client's cases. */
    client: string;
    day: string;
    assigneeId: string;
  };
}
