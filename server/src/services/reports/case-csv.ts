import { EXPORT_COLUMNS, type ExportCell } from './export-columns';
import type { ExportRow } from './export-rows';

const BYTE_ORDER_MARK = '\uFEFF';
const FORMULA_START = /^[=+\-@\t\r＝＋－＠]/;
// Some spreadsheets also split at a semicolon or a tab.
const NEEDS_QUOTES = /[",;\t\r\n]/;

// Written here because csv-stringify took longer than all the rest of an export.
function fieldOf(cell: ExportCell): string {
  if (typeof cell !== 'string') {
    return cell === null ? '' : String(cell);
  }
  const text = FORMULA_START.test(cell) ? `'${cell}` : cell;
  return NEEDS_QUOTES.test(text) ? `"${text.replaceAll('"', '""')}"` : text;
}

const lineOf = (cells: ExportCell[]) => `${cells.map(fieldOf).join(',')}\r\n`;

export async function* caseCsv(
  batches: AsyncIterable<ExportRow[]>,
): AsyncIterable<string> {
  yield BYTE_ORDER_MARK + lineOf(EXPORT_COLUMNS.map(({ heading }) => heading));
  for await (const rows of batches) {
    yield rows
      .map(row => lineOf(EXPORT_COLUMNS.map(({ cell }) => cell(row))))
      .join('');
  }
}
