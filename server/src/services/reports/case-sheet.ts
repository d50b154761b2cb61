import { EXPORT_LIMITS } from '@doorproof/domain';
import type { Cell, Row } from 'write-excel-file/node';
import type { Context } from '../../container';
import type { CaseQuery } from '../cases/case-scope';
import { EXPORT_COLUMNS, type ExportColumn } from './export-columns';
import { exportBatches, type ExportRow } from './export-rows';
import { writeSheet } from './write-sheet';

const DATE_FORMATS = { date: 'dd mmm yyyy', time: 'dd mmm yyyy hh:mm' };

function cellOf({ cell, kind }: ExportColumn, row: ExportRow): Cell {
  const value = cell(row);
  if (typeof value !== 'string') {
    return value;
  }
  if (kind === 'date' || kind === 'time') {
    // Excel knows no zones, and shows a UTC time as it stands.
    return { value: new Date(`${value}Z`), format: DATE_FORMATS[kind] };
  }
  // The Text format keeps 000451 and =1+1 as typed, even after the cell is edited.
  return /^\P{L}/u.test(value) ? { value, format: '@' } : value;
}

export async function caseSheet(
  context: Context,
  cases: CaseQuery,
): Promise<Buffer> {
  const sheet: Row[] = [
    EXPORT_COLUMNS.map(({ heading }) => ({
      value: heading,
      fontWeight: 'bold',
    })),
  ];
  for await (const rows of await exportBatches(
    context,
    cases,
    EXPORT_LIMITS.sheet,
  )) {
    sheet.push(
      ...rows.map(row => EXPORT_COLUMNS.map(column => cellOf(column, row))),
    );
  }
  return writeSheet(sheet, {
    sheet: 'Cases',
    stickyRowsCount: 1,
    stickyColumnsCount: 1,
    columns: EXPORT_COLUMNS.map(({ kind }) => ({
      width: kind === 'prose' ? 50 : 20,
    })),
  });
}
