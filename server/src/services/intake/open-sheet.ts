import {
  LIMITS,
  Refusal,
  SHEET_LIMITS,
  type ParsedRequest,
  type SheetLine,
} from '@doorproof/domain';
import { dropRightWhile, isEqual, maxBy } from 'es-toolkit';
import { findHeadings } from './find-headings';
import { readCsv } from './read-csv';
import { readWorkbook, type Tab } from './read-workbook';
import { badSheet, tooManyColumns, tooManyRows } from './refusals';
import { nothingHidden } from './workbook-formatting';

interface Sheet {
  tab: string;
  tabs: string[];
  headings: string[];
  lines: SheetLine[];
  hiddenRows: number;
  hiddenColumns: number[];
}

const OLD_OFFICE_FILE = '\xd0\xcf\x11\xe0';

const isBlank = (cell: string) => cell.trim() === '';

/** A file is judged by its first bytes, whatever it is called. */
async function readTabs(bytes: Buffer): Promise<Tab[]> {
  const start = bytes.toString('latin1', 0, 4);
  if (start === 'PK\x03\x04') return readWorkbook(bytes);
  if (start === OLD_OFFICE_FILE) throw badSheet('sheet_old_or_locked');
  if (/^(%PDF|\x89PNG|\xff\xd8|<)/.test(start))
    throw badSheet('sheet_unreadable');
  return [{ name: '', grid: readCsv(bytes), hidden: nothingHidden }];
}

const isTotal = (cells: string[]) =>
  /^(grand|sub)?total(cases|count|records)?$/i.test(
    cells.join('').replace(/\P{L}/gu, ''),
  );

/** Leaves out empty rows, totals, and the headings where a printout repeats them. */
function linesBelow(headingLine: number, grid: string[][]): SheetLine[] {
  const [headings, ...lines] = grid
    .map((cells, index) => ({
      line: index + 1,
      cells: dropRightWhile(cells, isBlank),
    }))
    .slice(headingLine - 1);
  return lines.filter(
    ({ cells }) =>
      cells.length > 0 && !isTotal(cells) && !isEqual(cells, headings?.cells),
  );
}

/** Finds the table in a CSV or Excel file: on the tab asked for, or the one with the best headings. */
export async function openSheet(
  bytes: Buffer,
  { tab: askedTab, hidden }: ParsedRequest<'previewSheet'>['form'],
): Promise<Sheet> {
  const tabs = (await readTabs(bytes))
    .filter(({ grid }) => grid.some(cells => !cells.every(isBlank)))
    .map(tab => ({ ...tab, found: findHeadings(tab.grid) }));
  if (tabs.length === 0) throw badSheet('sheet_empty');
  const tab = askedTab
    ? tabs.find(({ name }) => name === askedTab)
    : maxBy(tabs, ({ found }) => found?.merit ?? 0);
  if (!tab) throw Refusal.invalid({ field: 'tab', code: 'invalid' });
  if (!tab.found) throw badSheet('sheet_no_headings');

  const unseen = tab.hidden();
  const lines = linesBelow(tab.found.line, tab.grid).filter(({ cells }) =>
    cells.some((cell, column) => !isBlank(cell) && !unseen.columns[column]),
  );
  if (lines.length === 0) throw badSheet('sheet_empty');
  if (lines.length > LIMITS.importRows) throw tooManyRows();
  if (lines.some(({ cells }) => cells.length > SHEET_LIMITS.columns))
    throw tooManyColumns();
  const shown = lines.filter(
    ({ line }) => hidden === 'include' || !unseen.lines.has(line),
  );
  const headings = tab.found.headings
    .slice(0, SHEET_LIMITS.columns)
    .map(heading => heading.trim());
  const isFilled = (column: number) =>
    shown.some(({ cells }) => !isBlank(cells[column] ?? ''));
  return {
    tab: tab.name,
    tabs: tabs.map(({ name }) => name),
    headings,
    lines: shown,
    hiddenRows: lines.length - shown.length,
    hiddenColumns: [...headings.keys()].filter(
      column =>
        unseen.columns[column] && (headings[column] || isFilled(column)),
    ),
  };
}
