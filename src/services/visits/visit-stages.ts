import {
  BLANK_ANSWERS,
  BLANK_CAPTURE,
  check,
  submissionSchema,
  validateVisit,
  type Submission,
  type VisitProblem,
  type VisitStep,
} from '@doorproof/domain';
import {
  withFiles,
  withRecord,
  type Visit,
  type VisitFile,
  type VisitRecord,
} from './visit';

export const BLANK_CONTENT = {
  ...BLANK_ANSWERS,
  ...BLANK_CAPTURE,
  attachments: [],
} satisfies Partial<VisitRecord>;

export const UNSUBMITTED = {
  submittedAt: null,
  submittedOffline: false,
  incomplete: false,
  caseSeen: null,
} satisfies Partial<VisitRecord>;

export const stepOfFile = ({ kind }: Pick<VisitFile, 'kind'>): VisitStep =>
  `${kind}s`;

export const submissionOf = ({ record }: Visit): Submission => ({
  ...record,
  attachments: record.attachments.map(
    ({ storedAs, receivedBytes, unreadable, ...listed }) => listed,
  ),
});

/** Everything that the server would refuse the visit for. */
export function problemsOf(visit: Visit): VisitProblem[] {
  const broken = validateVisit(visit.record, visit.case);
  if (broken.length > 0) {
    return broken;
  }
  const shape = check(submissionSchema, visit.record);
  return (shape.ok ? [] : shape.problems).map(problem => {
    const [, index] = problem.field.split('.');
    const file = visit.record.attachments[Number(index)];
    return { ...problem, step: file ? stepOfFile(file) : 'contact' };
  });
}

/** Freezes the record. It implies the start, which is then owed no longer. */
export function queued(visit: Visit, facts: Partial<VisitRecord>): Visit {
  const { customerName, visitType, address, addrLat, addrLon } = visit.case;
  const caseSeen = { customerName, visitType, address, addrLat, addrLon };
  return {
    ...withRecord(visit, { ...facts, caseSeen }),
    stage: 'queued',
    startOwed: false,
  };
}

/** Clears whatever held the visit back, so that it goes at once. */
export const retried = (visit: Visit): Visit => ({
  ...withFiles(visit, () => ({ unreadable: false })),
  fault: null,
  retry: null,
});

/** For a server that may have lost the visit: the same record goes again. */
export const requeued = (visit: Visit): Visit => ({
  ...visit,
  stage: 'queued',
});

/** A draft with the same content. The server never reuses an id, so all are new. */
export const reopened = (visit: Visit, newId: () => string): Visit => ({
  ...withRecord(visit, {
    ...UNSUBMITTED,
    id: newId(),
    attachments: visit.record.attachments
      .filter(file => !file.unreadable)
      .map(file => ({ ...file, id: newId(), receivedBytes: 0 })),
  }),
  stage: 'draft',
  fault: null,
  retry: null,
  deliveredAt: null,
});

/** Keeps only the fact that the visit began, until the server's list shows it. */
export const discarded = (visit: Visit): Visit => ({
  ...withRecord(visit, { ...BLANK_CONTENT, ...UNSUBMITTED }),
  stage: 'discarded',
  fault: null,
});
