import { isUtf8 } from 'node:buffer';
import { CsvError, parse, type Options } from 'csv-parse/sync';
import { maxBy } from 'es-toolkit';
import { findHeadings, TITLE_LINES } from './find-headings';
import { badSheet, MOST_LINES, tooManyRows } from './refusals';

const DELIMITERS = [',', ';', '\t', '|'];
const SAMPLE_LENGTH = 20_000;

const LENIENT: Options = {
  bom: true,
  max_record_size: 100_000,
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
};

// Trimming lets a quoted cell follow ", ", but it would swallow the tab after an empty cell.
const optionsFor = (delimiter = ',') => ({
  ...LENIENT,
  delimiter,
  ltrim: delimiter !== '\t',
});

/** The one that splits out the best row of headings. */
function delimiterOf(text: string): string | undefined {
  return maxBy(DELIMITERS, delimiter => {
    const sample = {
      ...optionsFor(delimiter),
      to: TITLE_LINES,
      skip_records_with_error: true,
    };
    return (
      findHeadings(parse(text.slice(0, SAMPLE_LENGTH), sample))?.merit ?? 0
    );
  });
}

/** A spreadsheet can save a million empty rows after the last case. */
function withoutEmptyTail(text: string): string {
  let end = text.length;
  while (end > 0 && ',;\t\r\n '.includes(text.charAt(end - 1))) end--;
  return text.slice(0, end);
}

export function readCsv(bytes: Buffer): string[][] {
  if (!isUtf8(bytes) || bytes.includes(0)) throw badSheet('sheet_not_utf8');
  const text = withoutEmptyTail(bytes.toString());
  try {
    const grid = parse(text, {
      ...optionsFor(delimiterOf(text)),
      to: MOST_LINES + 1,
    });
    if (grid.length > MOST_LINES) throw tooManyRows();
    return grid;
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    // An open quote takes in the rest of the file, or as much as a record may hold.
    throw /NOT_CLOSED|MAX_RECORD_SIZE/.test(error.code)
      ? badSheet('sheet_open_quote', { line: Number(error.records) + 1 })
      : badSheet('sheet_unreadable');
  }
}
