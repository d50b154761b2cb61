import type { AuditEvent, Case } from '@doorproof/domain';
import type { Generated, GeneratedAlways } from 'kysely';

export interface CaseTables {
  cases: Omit<Case, 'assigneeName'> & {
    /** Seals the last audit event, so that removing it shows. */
    chainHead: Buffer;
    searchText: GeneratedAlways<string>;
  };
  auditEvents: Omit<AuditEvent, 'actorName'> & {
    position: GeneratedAlways<number>;
    /** The hash of what the event brought in: the case's details, or a visit's record. */
    subjectHash: Buffer | null;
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
  /** One row. A restore replaces it, which voids every phone's cursor. */
  syncEpoch: { epoch: string };
}
