import {
  EXPORT_LIMITS,
  exportFileName,
  Refusal,
  type Case,
  type ReportRange,
} from '@doorproof/domain';
import type { Context } from '../../container';
import { caseSheet } from '../reports/case-sheet';
import { recordExport } from '../reports/record-export';
import { casesInRange } from '../reports/report-scope';
import { readDossier } from './dossier';
import { fileStem } from './file-name';
import { renderReport } from './report/render-report';
import { zipOf, type ZipEntry } from './zip';

type Listed = Pick<Case, 'id' | 'reference' | 'clientReference'>;

/** "A/1" and "a-1" are two references, but would be one file on Windows. */
function namer() {
  const uses = new Map<string, number>();
  return ({ reference, clientReference }: Listed) => {
    const stem = fileStem(reference, clientReference);
    const use = (uses.get(stem.toLowerCase()) ?? 0) + 1;
    uses.set(stem.toLowerCase(), use);
    return use === 1 ? `${stem}.pdf` : `${stem} (${use}).pdf`;
  };
}

async function* entriesOf(
  context: Context,
  cases: Listed[],
  sheet: Buffer,
): AsyncIterable<ZipEntry> {
  yield { name: 'cases.xlsx', content: sheet };
  const nameOf = namer();
  const damaged: string[] = [];
  for (const listed of cases) {
    const dossier = await readDossier(context, listed.id);
    if (dossier) {
      yield {
        name: nameOf(listed),
        content: await renderReport(context, dossier),
      };
    } else {
      damaged.push(listed.reference);
    }
  }
  if (damaged.length > 0) {
    const lines = [
      'These cases have no report, because their stored evidence failed its check:',
      ...damaged,
    ];
    yield { name: 'LEFT-OUT.txt', content: Buffer.from(lines.join('\n')) };
  }
}

/** The reports of the cases approved in a range, with a sheet that lists them. */
export async function approvedReports(context: Context, range: ReportRange) {
  const approved = casesInRange(context.db, context.caller, range).where(
    'cases.status',
    '=',
    'approved',
  );
  const cases = await approved
    .select(['id', 'reference', 'clientReference'])
    .orderBy('statusChangedAt')
    .limit(EXPORT_LIMITS.zip + 1)
    .execute();
  if (cases.length === 0) {
    throw new Refusal('no_reports');
  }
  if (cases.length > EXPORT_LIMITS.zip) {
    throw new Refusal('too_many_cases', {
      values: { max: EXPORT_LIMITS.zip.toLocaleString('en') },
    });
  }
  // By id, so that a case approved this very moment is in neither the sheet nor the zip.
  const sheet = await caseSheet(
    context,
    approved.where(
      'cases.id',
      'in',
      cases.map(({ id }) => id),
    ),
  );
  await recordExport(context, 'zip', range);
  return {
    fileName: exportFileName(range, 'zip'),
    content: zipOf(entriesOf(context, cases, sheet), context.clock.now()),
  };
}
