import { setImmediate } from 'node:timers/promises';
import { csvFormatValue, dsvFormat } from 'd3-dsv';
import { EXPORT_COLUMNS, type ExportCell } from './export-columns';
import type { ExportRow } from './export-rows';

const BYTE_ORDER_MARK = '\uFEFF';
const FORMULA_START = /^[=+\-@\t\r＝＋－＠]/;
const OTHER_SEPARATOR = /[;\t]/;

function fieldOf(cell: ExportCell): string {
  if (typeof cell !== 'string') {
    return String(cell ?? '');
  }
  const text = FORMULA_START.test(cell) ? `'${cell}` : cell;
  // Some spreadsheets also split at these, which could leave a formula at the start of a cell.
  const separator = OTHER_SEPARATOR.exec(text)?.[0];
  return separator
    ? dsvFormat(separator).formatValue(text)
    : csvFormatValue(text);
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
    // The next batch is often ready, and other requests go first.
    await setImmediate();
  }
}
