import Papa from 'papaparse';
import { EXPORT_COLUMNS, type ExportCell } from './export-columns';
import type { ExportRow } from './export-rows';

const FORMAT: Papa.UnparseConfig = {
  escapeFormulae: /^[=+\-@\t\r＝＋－＠]/,
  // Some spreadsheets also split at a semicolon or a tab.
  quotes: cell => typeof cell === 'string' && /[;\t]/.test(cell),
};

const linesOf = (rows: ExportCell[][]) => `${Papa.unparse(rows, FORMAT)}\r\n`;

export async function* caseCsv(
  batches: AsyncIterable<ExportRow[]>,
): AsyncIterable<string> {
  yield (
    Papa.BYTE_ORDER_MARK +
    linesOf([EXPORT_COLUMNS.map(({ heading }) => heading)])
  );
  for await (const rows of batches) {
    yield linesOf(rows.map(row => EXPORT_COLUMNS.map(({ cell }) => cell(row))));
  }
}
