import {
  isOpen,
  type Case,
  type CaseStatus,
  type ListedFile,
  type Submission,
  type VisitStep,
} from '@doorproof/domain';
import type { ApiFailure } from '../api/failure';

export interface VisitFile extends ListedFile {
  /** The name of its bytes in the evidence folder, which a later attempt can share. */
  storedAs: string;
  receivedBytes: number;
  unreadable: boolean;
}

export interface VisitRecord extends Submission {
  attachments: VisitFile[];
}

/** What stopped a visit from going, until the executive retries or corrects it. */
export type VisitFault = ApiFailure | { kind: 'unreadable_file' };

/** All that the phone holds of one attempt at a case. It is stored with a single write. */
export interface Visit {
  /** Stays the same when a correction gives the record a new id. */
  id: string;
  ownerId: string;
  /** Orders the attempts at a case, which the device's clock can't be trusted to do. */
  sequence: number;
  stage: 'draft' | 'discarded' | 'queued' | 'sent' | 'refused';
  /** The case as it was when the wizard last opened. */
  case: Case;
  step: VisitStep;
  record: VisitRecord;
  /** The server has yet to hear that the visit began. */
  startOwed: boolean;
  fault: VisitFault | null;
  retry: { failures: number; at: number; because: ApiFailure } | null;
  /** When the server came to hold the whole of it, by the server's clock. */
  deliveredAt: number | null;
}

export const filesOf = ({ record }: Visit, kind: VisitFile['kind']) =>
  record.attachments.filter(file => file.kind === kind);

export const isWhole = (file: VisitFile): boolean =>
  file.receivedBytes >= file.sizeBytes;

/** "Case no longer assigned to you". An unfinished draft is sent only for that reason. */
export const isRefused = (visit: Visit): boolean =>
  visit.stage === 'refused' || visit.record.incomplete;

/** The server does not know its case, as after a restore to before the case was assigned. */
export const isStranded = ({ fault }: Visit): boolean =>
  fault?.kind === 'refused' && fault.status === 404;

export const isUnsent = ({ stage, deliveredAt }: Visit): boolean =>
  stage === 'queued' || (stage === 'refused' && deliveredAt === null);

export const owesServer = (visit: Visit): boolean =>
  visit.startOwed || isUnsent(visit);

export function progressOf(visit: Visit) {
  const files = visit.startOwed ? [] : visit.record.attachments;
  return {
    sentBytes: files.reduce((sum, file) => sum + file.receivedBytes, 0),
    totalBytes: files.reduce((sum, file) => sum + file.sizeBytes, 0),
  };
}

/** The server's status, moved on by what the phone has done since the server last spoke. */
export function shownStatus(listed: Case, latest?: Visit): CaseStatus {
  if (!latest || isRefused(latest) || !isOpen(listed.status)) {
    return listed.status;
  }
  if (latest.stage === 'sent') {
    const listIsBehind =
      listed.latestVerificationId === latest.case.latestVerificationId;
    return listIsBehind ? 'submitted' : listed.status;
  }
  return latest.stage === 'queued' ? 'pending_sync' : 'in_progress';
}

export const withRecord = (
  visit: Visit,
  changes: Partial<VisitRecord>,
): Visit => ({ ...visit, record: { ...visit.record, ...changes } });

export const withFiles = (
  visit: Visit,
  changesTo: (file: VisitFile) => Partial<VisitFile> | undefined,
): Visit =>
  withRecord(visit, {
    attachments: visit.record.attachments.map(file => {
      const changes = changesTo(file);
      return changes ? { ...file, ...changes } : file;
    }),
  });

export const withFile = (
  visit: Visit,
  fileId: string,
  changes: Partial<VisitFile>,
): Visit => withFiles(visit, ({ id }) => (id === fileId ? changes : undefined));

/** Guards a change, so that one that comes late never alters a submitted record. */
export const whileDraft =
  (change: (draft: Visit) => Visit) =>
  (visit: Visit): Visit =>
    visit.stage === 'draft' ? change(visit) : visit;
