import type { AuditEvent, Case } from '@doorproof/domain';
import type { Generated, GeneratedAlways } from 'kysely';

export interface CaseTables {
  cases: Omit<Case, 'assigneeName'> & {
    /** When the latest attempt was accepted. */
    submittedAt: string | null;
    /** Seals the last audit event, so that removing it shows. */
    chainHead: Buffer;
    searchText: GeneratedAlways<string>;
  };
  auditEvents: Omit<AuditEvent, 'actorName'> & {
    position: GeneratedAlways<number>;
    /** The hash of the visit that the event settles, or else of the case's details. */
    subjectHash: Buffer;
    mac: Buffer;
  };
  caseCounters: {
    orgId: string;
    lastChange: Generated<number>;
    lastReference: Generated<number>;
  };
  /** Everyone who holds or once held a case, with the last change that they must hear of. */
  caseHolders: {
    caseId: string;
    userId: string;
    orgId: string;
    changeNumber: number;
  };
  phoneSyncs: { userId: string; syncedAt: string; unsentVisits: number };
  /** One row. A restore replaces it, which voids every phone's cursor. */
  syncEpoch: { epoch: string };
}
