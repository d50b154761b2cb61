import { Refusal } from '@doorproof/domain';
import type { Context } from '../../container';
import { recordExport } from '../reports/record-export';
import { readDossier } from './dossier';
import { sealedBundle } from './evidence-bundle';
import { fileStem } from './file-name';
import { renderReport } from './report/render-report';

async function release(
  context: Context,
  caseId: string,
  form: 'pdf' | 'evidence',
) {
  const dossier = await readDossier(context, caseId);
  if (!dossier) {
    throw new Refusal('evidence_damaged');
  }
  await recordExport(context, form, { reference: dossier.case.reference });
  return dossier;
}

export async function caseReport(context: Context, caseId: string) {
  const dossier = await release(context, caseId, 'pdf');
  return {
    fileName: `${fileStem(dossier.case.reference, 'report')}.pdf`,
    content: await renderReport(context, dossier),
  };
}

export async function caseEvidence(context: Context, caseId: string) {
  const dossier = await release(context, caseId, 'evidence');
  return {
    fileName: `${fileStem(dossier.case.reference, 'evidence')}.zip`,
    content: await sealedBundle(context, dossier),
  };
}
