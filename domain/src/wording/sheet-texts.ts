/** What can be wrong with an imported sheet, or with one of its cells. */
export const SHEET_TEXTS = {
  sheet_too_many_rows: 'The sheet has more than {{max}} rows. Split it.',
} as const;
