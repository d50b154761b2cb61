import { columnLetter, Refusal, SHEET_LIMITS } from '@doorproof/domain';
import { mapValues, range } from 'es-toolkit';
import { Unzip, UnzipInflate, zipSync } from 'fflate';
import readExcelFile from 'read-excel-file/universal';
import {
  badSheet,
  MOST_LINES,
  tooLargeUnpacked,
  tooManyColumns,
  tooManyRows,
} from './refusals';
import {
  hiddenIn,
  hiddenTabsOf,
  LARGEST_EXACT,
  paddingFormats,
  withPaddingAsText,
  type Hidden,
  type Parts,
} from './workbook-formatting';

export interface Tab {
  name: string;
  grid: string[][];
  hidden(): Hidden;
}

const PACKED_STEP = 8192;
const COLUMNS = new Map(
  range(SHEET_LIMITS.columns).map(index => [columnLetter(index), index + 1]),
);

const EMPTY_CELL = /<c\b[^<>]*(\/>|><\/c>)/g;
const EMPTY_ROW = /<row [^<>]*(\/>|><\/row>)/g;
// The reader would give #REF! as an empty cell.
const ERROR_CELL = /(<(?:\w+:)?c\b[^<>]*\st=["'])e(?=["'])/g;
const POSITION = /(?:\s|(?<!xmlns):)r\s*=\s*["']([A-Z]*)([^"']*)/g;

/** Counts the bytes as they come out, since a zip's own word for its size can be false. */
function unpack(bytes: Buffer): Parts {
  const parts = new Map<string, Uint8Array[]>();
  let size = 0;
  const zip = new Unzip(entry => {
    if (!/\.(xml|rels)$/.test(entry.name)) return;
    const chunks: Uint8Array[] = [];
    parts.set(entry.name, chunks);
    entry.ondata = (error, chunk) => {
      if (error) throw error;
      size += chunk.length;
      chunks.push(chunk);
    };
    entry.start();
  });
  zip.register(UnzipInflate);
  for (let at = 0; at < bytes.length; at += PACKED_STEP) {
    zip.push(
      bytes.subarray(at, at + PACKED_STEP),
      at + PACKED_STEP >= bytes.length,
    );
    if (size > SHEET_LIMITS.unpackedBytes) throw tooLargeUnpacked();
  }
  return Object.fromEntries(
    [...parts].map(([name, chunks]) => [
      name,
      Buffer.concat(chunks).toString(),
    ]),
  );
}

function cellsSpanned(xml: string): number {
  let [rows, columns] = [0, 1];
  for (const [, letters, digits] of xml.matchAll(POSITION)) {
    rows = Math.max(rows, Number(digits));
    if (letters) columns = Math.max(columns, COLUMNS.get(letters) ?? Infinity);
    if (!(rows <= MOST_LINES)) throw tooManyRows();
    if (columns > SHEET_LIMITS.columns) throw tooManyColumns();
  }
  return rows * columns;
}

/** The reader fills in every cell up to the farthest, so it only gets a workbook of a safe size. */
function vetted(parts: Parts): Uint8Array {
  const formats = paddingFormats(parts);
  let cells = 0;
  const files = mapValues(parts, part => {
    if (!part.includes('sheetData')) return Buffer.from(part);
    const xml = part
      .replace(EMPTY_CELL, '')
      .replace(EMPTY_ROW, '')
      .replace(ERROR_CELL, '$1str');
    cells += cellsSpanned(xml);
    if (cells > MOST_LINES * SHEET_LIMITS.columns) throw tooLargeUnpacked();
    return Buffer.from(withPaddingAsText(xml, formats));
  });
  return zipSync(files, { level: 0 });
}

function numberText(stored: string): string {
  const number = Number(stored);
  return Math.abs(number) < LARGEST_EXACT
    ? String(Number(number.toPrecision(15)))
    : number.toExponential(5).toUpperCase();
}

function cellText(value: unknown): string {
  if (value instanceof Date) return value.toISOString().slice(0, 10);
  return typeof value === 'string' || typeof value === 'boolean'
    ? String(value)
    : '';
}

/** The tabs that Excel shows. */
export async function readWorkbook(bytes: Buffer): Promise<Tab[]> {
  try {
    const parts = unpack(bytes);
    const tabs = await readExcelFile(vetted(parts), {
      parseNumber: numberText,
    });
    const hiddenTabs = hiddenTabsOf(parts);
    return tabs
      .filter(({ sheet }) => !hiddenTabs.has(sheet))
      .map(({ sheet, data }) => ({
        name: sheet,
        grid: data.map(row => row.map(cellText)),
        hidden: () => hiddenIn(parts, sheet),
      }));
  } catch (error) {
    throw error instanceof Refusal ? error : badSheet('sheet_unreadable');
  }
}
