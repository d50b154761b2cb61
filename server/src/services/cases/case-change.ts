import { randomUUID } from 'node:crypto';
import {
  allows,
  Refusal,
  TRANSITIONS,
  type AuditAction,
  type Case,
  type CaseDetails,
  type CaseStatus,
  type Flag,
  type FlagCode,
  type Transition,
} from '@doorproof/domain';
import { extendChain, type ChainedEvent } from '../audit/chain';
import {
  detailsFingerprint,
  visitFingerprint,
  type SettledVisit,
} from '../audit/fingerprints';

export type StoredCase = Case & {
  submittedAt: string | null;
  chainHead: Buffer;
};
export type Assignee = Pick<Case, 'assigneeId' | 'assigneeName'>;

/** Who acts and when, and the key that seals it. */
export interface Authorship {
  actorId: string;
  at: string;
  chainKey: Buffer;
}

type EventFacts = Partial<
  Pick<ChainedEvent, 'note' | 'verificationId' | 'subjectHash'>
>;

export const aboutVisit = (visit: SettledVisit): EventFacts => ({
  verificationId: visit.id,
  subjectHash: visitFingerprint(visit),
});

export const flagCodesOf = (flags: readonly Flag[]): FlagCode[] => [
  ...new Set(flags.map(flag => flag.code)),
];

/** The steps that one transaction takes on one case. Each step writes its audit event. */
export class CaseChange {
  readonly events: ChainedEvent[] = [];
  #state: StoredCase;

  constructor(
    readonly before: StoredCase,
    private readonly authorship: Authorship,
  ) {
    this.#state = before;
  }

  get current(): Readonly<StoredCase> {
    return this.#state;
  }

  /** The only way that a status changes. */
  move(
    transition: Transition,
    facts: EventFacts = {},
    fields: Partial<Omit<Case, 'status'>> = {},
  ): void {
    const from = this.#state.status;
    if (!allows(from, transition)) {
      throw new Refusal('wrong_status');
    }
    this.#state = {
      ...this.#state,
      ...fields,
      status: TRANSITIONS[transition].to,
      statusChangedAt: this.authorship.at,
      ...(transition === 'submit' && { submittedAt: this.authorship.at }),
    };
    this.#log(transition, from, facts);
  }

  create(): void {
    this.#log('create', null, {});
  }

  edit(
    details: Partial<Pick<Case, keyof CaseDetails> & Assignee>,
    note?: string,
  ): void {
    const edited = { ...this.#state, ...details };
    if (!detailsFingerprint(edited).equals(detailsFingerprint(this.#state))) {
      this.#state = edited;
      this.#log('edit', edited.status, { note });
    }
  }

  refuse(visit: SettledVisit): void {
    this.#log('refuse', this.#state.status, aboutVisit(visit));
  }

  #log(
    action: AuditAction,
    fromStatus: CaseStatus | null,
    facts: EventFacts,
  ): void {
    const { actorId, at, chainKey } = this.authorship;
    const event = {
      id: randomUUID(),
      caseId: this.#state.id,
      actorId,
      action,
      fromStatus,
      toStatus: this.#state.status,
      note: facts.note ?? null,
      verificationId: facts.verificationId ?? null,
      at,
      subjectHash: facts.subjectHash ?? detailsFingerprint(this.#state),
    };
    const { mac, head } = extendChain(chainKey, this.#state.chainHead, event);
    this.events.push({ ...event, mac });
    this.#state = { ...this.#state, chainHead: head, updatedAt: at };
  }
}
