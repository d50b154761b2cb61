import {
  EXPORT_LIMITS,
  exportFileName,
  type ReportRange,
} from '@doorproof/domain';
import type { Context } from '../../container';
import { caseCsv } from './case-csv';
import { caseSheet } from './case-sheet';
import { exportBatches } from './export-rows';
import { recordExport } from './record-export';
import { casesInRange } from './report-scope';

export async function exportCsv(context: Context, range: ReportRange) {
  const cases = casesInRange(context.db, context.caller, range);
  const batches = await exportBatches(context, cases, EXPORT_LIMITS.csv);
  await recordExport(context, 'csv', range);
  return { content: caseCsv(batches), fileName: exportFileName(range, 'csv') };
}

export async function exportSheet(context: Context, range: ReportRange) {
  const cases = casesInRange(context.db, context.caller, range);
  const content = await caseSheet(context, cases);
  await recordExport(context, 'sheet', range);
  return { content, fileName: exportFileName(range, 'xlsx') };
}
