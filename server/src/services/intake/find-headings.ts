import { LIMITS, SHEET_LIMITS } from '@doorproof/domain';
import { maxBy } from 'es-toolkit';
import { recognise } from './headings';

/** The headings are looked for in this many lines from the top. */
export const TITLE_LINES = 50;

// A phone number or a PIN marks a row of data.
const isHeading = (cell: string) =>
  cell.length <= LIMITS.text.note && !/\d{5}/.test(cell);

/** Known headings count most. Where there are none, the fullest row is the likeliest. */
function meritOf(cells: string[]): number {
  const filled = cells
    .slice(0, SHEET_LIMITS.columns)
    .filter(cell => cell.trim());
  if (filled.length < 2 || !filled.every(isHeading)) return 0;
  const known = new Set(filled.flatMap(cell => recognise(cell)?.field ?? []))
    .size;
  return (known > 1 ? known * SHEET_LIMITS.columns : 0) + filled.length;
}

export function findHeadings(grid: string[][]) {
  const rows = grid.slice(0, TITLE_LINES).map((headings, index) => ({
    headings,
    line: index + 1,
    merit: meritOf(headings),
  }));
  return maxBy(
    rows.filter(row => row.merit > 0),
    row => row.merit,
  );
}
