import {
  LIMITS,
  MB,
  Refusal,
  SHEET_LIMITS,
  type ProblemCode,
  type TermValues,
} from '@doorproof/domain';

/** Title rows and empty rows count too, so a file may have more lines than cases. */
export const MOST_LINES = 3 * LIMITS.importRows;

export const badSheet = (code: ProblemCode, values?: TermValues) =>
  Refusal.invalid({ field: 'file', code, values });

export const tooManyRows = () =>
  new Refusal('sheet_too_long', {
    values: { max: LIMITS.importRows.toLocaleString('en') },
  });

export const tooManyColumns = () =>
  new Refusal('sheet_too_wide', { values: { max: SHEET_LIMITS.columns } });

export const tooLargeUnpacked = () =>
  new Refusal('workbook_too_large', {
    values: { max: SHEET_LIMITS.unpackedBytes / MB },
  });
