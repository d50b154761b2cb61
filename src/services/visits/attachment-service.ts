import {
  evidenceTypeOf,
  LIMITS,
  SIGNATURE_BYTES,
  validateVisit,
  type DocType,
  type ListedFile,
  type VisitProblem,
} from '@doorproof/domain';
import type { CameraHandle, Fix, LooseFile } from '../../platform';
import { selectOrganisation } from '../../redux/slices/session-slice';
import type { FieldContext } from '../field-context';
import type { PositionWatch } from '../location/position-watch';
import { mishapOfSaving, type Mishap } from './mishap';
import { photoStamp } from './photo-stamp';
import {
  whileDraft,
  withFile,
  withRecord,
  type Visit,
  type VisitFile,
} from './visit';
import { stepOfFile } from './visit-stages';

type Purpose = Pick<ListedFile, 'kind' | 'docType'>;

interface Origin extends Purpose {
  takenAt: number;
  fix: Fix | null;
}

const adding = (file: VisitFile, fix: Fix | null) => (draft: Visit) =>
  withRecord(draft, {
    attachments: [...draft.record.attachments, file],
    gpsMocked: draft.record.gpsMocked || fix?.mocked === true,
  });

const problemsOfAdding = (file: VisitFile, draft: Visit): VisitProblem[] =>
  validateVisit(adding(file, null)(draft).record, draft.case).filter(
    ({ step, code }) => step === stepOfFile(file) && code !== 'too_few_photos',
  );

/** The photos and documents of a draft. */
export function createAttachmentService(
  {
    platform: { clock, newId },
    kit,
    store: { getState },
    ledger,
    files,
  }: FieldContext,
  position: PositionWatch,
) {
  /** Null when the file's first bytes are of no type that evidence may have. */
  async function inspect(
    loose: LooseFile,
    { takenAt, fix, ...purpose }: Origin,
  ): Promise<VisitFile | null> {
    const { sizeBytes } = loose;
    const mime =
      sizeBytes < SIGNATURE_BYTES
        ? null
        : evidenceTypeOf(await loose.read(0, SIGNATURE_BYTES));
    return (
      mime && {
        ...purpose,
        id: newId(),
        caption: null,
        mime,
        sizeBytes,
        sha256: '',
        lat: fix?.lat ?? null,
        lon: fix?.lon ?? null,
        accuracyM: fix?.accuracyM ?? null,
        takenAt: new Date(takenAt).toISOString(),
        storedAs: newId(),
        receivedBytes: 0,
        unreadable: false,
      }
    );
  }

  /** The bytes go first, so that no stored draft ever lists a file that is not whole. */
  async function store(
    visitId: string,
    file: VisitFile,
    loose: LooseFile,
    fix: Fix | null,
  ): Promise<void> {
    try {
      const sha256 = await files.write(file.storedAs, loose);
      await ledger.commit(
        visitId,
        whileDraft(adding({ ...file, sha256 }, fix)),
      );
    } finally {
      await ledger.release([file.storedAs]);
    }
  }

  async function admit(
    visitId: string,
    loose: LooseFile,
    origin: Origin,
  ): Promise<Mishap | null> {
    const file = await inspect(loose, origin);
    const draft = ledger.get(visitId);
    if (draft?.stage !== 'draft') {
      return { kind: 'not_yours' };
    }
    if (!file) {
      return { kind: 'file_wrong_type' };
    }
    const problems = problemsOfAdding(file, draft);
    return problems.length === 0
      ? mishapOfSaving(store(visitId, file, loose, origin.fix))
      : { kind: 'problems', problems };
  }

  // Plaintext that can't be deleted now is swept at the next start.
  const attach = (visitId: string, loose: LooseFile, origin: Origin) =>
    admit(visitId, loose, origin).finally(() =>
      loose.discard().catch(() => {}),
    );

  async function shoot(
    visitId: string,
    camera: CameraHandle,
    purpose: Purpose,
  ): Promise<Mishap | null> {
    const takenAt = clock.now();
    const fix = position.recentFix();
    const timeZone = selectOrganisation(getState())?.timeZone;
    try {
      const loose = await camera.capture({
        stamp: photoStamp(takenAt, timeZone, fix),
        longEdgePx: LIMITS.photo.longEdgePx,
      });
      return await attach(visitId, loose, { ...purpose, takenAt, fix });
    } catch {
      return { kind: 'camera_failed' };
    }
  }

  /** Also resolves to null when the user closes the picker. */
  async function pickDocument(
    visitId: string,
    from: 'images' | 'files',
    docType: DocType,
  ): Promise<Mishap | null> {
    const { pickImage, pickFile } = kit.pickers;
    try {
      const loose = await (from === 'images' ? pickImage() : pickFile());
      const origin = { docType, takenAt: clock.now(), fix: null };
      return (
        loose && (await attach(visitId, loose, { ...origin, kind: 'document' }))
      );
    } catch {
      return { kind: 'file_unreadable' };
    }
  }

  return {
    pickDocument,

    takePhoto: (visitId: string, camera: CameraHandle) =>
      shoot(visitId, camera, { kind: 'photo', docType: null }),

    photographDocument: (
      visitId: string,
      camera: CameraHandle,
      docType: DocType,
    ) => shoot(visitId, camera, { kind: 'document', docType }),

    describe: (
      visitId: string,
      fileId: string,
      changes: Partial<Pick<ListedFile, 'caption' | 'docType'>>,
    ): void =>
      ledger.note(
        visitId,
        whileDraft(draft => withFile(draft, fileId, changes)),
      ),

    remove(visitId: string, fileId: string): Promise<Mishap | null> {
      const without = (draft: Visit) =>
        withRecord(draft, {
          attachments: draft.record.attachments.filter(
            ({ id }) => id !== fileId,
          ),
        });
      return mishapOfSaving(ledger.commit(visitId, whileDraft(without)));
    },
  };
}
