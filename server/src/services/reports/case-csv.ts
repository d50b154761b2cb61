import { stringify, type Options } from 'csv-stringify/sync';
import { EXPORT_COLUMNS } from './export-columns';
import type { ExportRow } from './export-rows';

const FORMAT: Options = {
  record_delimiter: 'windows',
  quote_record_delimiter: true,
  escape_formulas: true,
};

export async function* caseCsv(
  batches: AsyncIterable<ExportRow[]>,
): AsyncIterable<string> {
  yield stringify([EXPORT_COLUMNS.map(({ heading }) => heading)], {
    ...FORMAT,
    bom: true,
  });
  for await (const rows of batches) {
    yield stringify(
      rows.map(row => EXPORT_COLUMNS.map(({ cell }) => cell(row))),
      FORMAT,
    );
  }
}
