import { hash } from 'node:crypto';
import type { Readable } from 'node:stream';
import { BUNDLE_FILES, type SealedRecord } from '@doorproof/domain';
import type { Container } from '../../container';
import { readEvidence } from '../attachments/read-evidence';
import { bundleNote } from './bundle-note';
import { namedFiles, type Dossier } from './dossier';
import { renderReport } from './report/render-report';
import { seal } from './seal';
import { zipOf } from './zip';

const entry = (name: string, content: Buffer) => ({
  name,
  content,
  sha256: hash('sha256', content),
});

const asJson = (value: object) =>
  Buffer.from(`${JSON.stringify(value, null, 2)}\n`);

/** A case's record, history, report and original files, with their signed hashes. */
export async function sealedBundle(
  container: Container,
  dossier: Dossier,
): Promise<Readable> {
  const record: SealedRecord = {
    agency: dossier.agency.name,
    timeZone: dossier.agency.timeZone,
    sealedAt: dossier.madeAt.toISOString(),
    case: dossier.case,
    verifications: dossier.attempts,
  };
  const files = [
    entry(
      BUNDLE_FILES.note,
      Buffer.from(bundleNote(dossier, container.publicUrl)),
    ),
    entry(BUNDLE_FILES.report, await renderReport(container, dossier)),
    entry(BUNDLE_FILES.record, asJson(record)),
    entry(BUNDLE_FILES.history, asJson(dossier.events)),
    ...dossier.attempts.flatMap(visit =>
      namedFiles(visit).map(({ id, name, sha256 }) => ({
        name: `files/attempt-${visit.attempt}/${name}`,
        sha256,
        content: readEvidence(container, id),
      })),
    ),
  ];
  const { sums, signature } = await seal(container, files);
  return zipOf(
    [
      entry(BUNDLE_FILES.sums, sums),
      entry(BUNDLE_FILES.signature, signature),
      ...files,
    ],
    dossier.madeAt,
  );
}
