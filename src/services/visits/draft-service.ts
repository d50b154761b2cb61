import type { Answers, Case, VisitStep } from '@doorproof/domain';
import {
  selectCanStart,
  selectShownCase,
} from '../../redux/selectors/case-selectors';
import { selectOutbox } from '../../redux/selectors/outbox-selectors';
import {
  selectDraft,
  selectVisits,
} from '../../redux/selectors/visit-selectors';
import { deviceFacts } from '../auth/device-facts';
import type { FieldContext } from '../field-context';
import { mishapOfSaving, type Mishap } from './mishap';
import { whileDraft, withRecord, type Visit, type VisitRecord } from './visit';
import {
  BLANK_CONTENT,
  discarded,
  problemsOf,
  queued,
  reopened,
  stepOfFile,
  UNSUBMITTED,
} from './visit-stages';

/** A visit from Start to Submit. `send` tells the outbox that there is something new in it. */
export function createDraftService(
  { platform, store: { getState }, ledger }: FieldContext,
  send: () => void,
) {
  const { clock, device, newId, online } = platform;
  const now = () => new Date(clock.now()).toISOString();

  const remedyFor = ({ id }: Visit) =>
    selectOutbox(getState()).find(item => item.visit.id === id)?.remedy;

  /** After Refer back, the earlier attempt: whole if the phone holds it, else its answers. */
  function carriedOver(listed: Case): Partial<VisitRecord> | undefined {
    const state = getState();
    if (selectShownCase(state, listed.id)?.status !== 'referred_back') {
      return undefined;
    }
    const earlier = selectVisits(state).find(
      visit => visit.record.id === listed.latestVerificationId,
    );
    return earlier?.record ?? state.cases.earlierAnswers[listed.id];
  }

  async function begin(listed: Case): Promise<void> {
    const facts = await deviceFacts(device);
    await ledger.add(sequence => {
      // A second tap on Start finds the draft that the first one made.
      if (selectDraft(getState(), listed.id)) {
        return undefined;
      }
      const id = newId();
      const content = { ...BLANK_CONTENT, ...carriedOver(listed) };
      const origin = { id, caseId: listed.id, startedAt: now(), ...facts };
      const visit: Visit = {
        id,
        ownerId: listed.assigneeId,
        sequence,
        stage: 'draft',
        case: listed,
        step: 'contact',
        record: { ...content, ...origin, ...UNSUBMITTED },
        startOwed: true,
        fault: null,
        retry: null,
        deliveredAt: null,
      };
      return reopened(visit, newId);
    });
    send();
  }

  /** Makes the case's draft, or brings the one in hand up to date with the case. */
  async function start(caseId: string): Promise<Mishap | null> {
    const listed = getState().cases.byId[caseId];
    if (!listed || !selectCanStart(getState(), caseId)) {
      return { kind: 'not_yours' };
    }
    const draft = selectDraft(getState(), caseId);
    if (!draft) {
      return mishapOfSaving(begin(listed));
    }
    ledger.note(draft.id, visit => ({ ...visit, case: listed }));
    return null;
  }

  function edit(visitId: string, answers: Partial<Answers>): void {
    const change = (draft: Visit) => {
      // No reason fits Positive, and each other outcome has its own.
      const { outcome = draft.record.outcome } = answers;
      const cleared = outcome !== draft.record.outcome && { reasonCode: null };
      return withRecord(draft, { ...cleared, ...answers });
    };
    ledger.note(visitId, whileDraft(change));
  }

  const goTo = (visitId: string, step: VisitStep): void =>
    ledger.note(
      visitId,
      whileDraft(draft => ({ ...draft, step })),
    );

  /** One write, so that a kill leaves either the draft or the queued visit. */
  async function submit(visitId: string): Promise<Mishap | null> {
    const facts = { submittedAt: now(), submittedOffline: !online.get() };
    const rootedNow = device.isRooted();
    const change = (draft: Visit) => {
      const deviceRooted = rootedNow || draft.record.deviceRooted;
      return problemsOf(draft).length > 0
        ? draft
        : queued(draft, { ...facts, deviceRooted });
    };
    const mishap = await mishapOfSaving(
      ledger.commit(visitId, whileDraft(change)),
    );
    const visit = ledger.get(visitId);
    if (mishap || visit?.record.submittedAt) {
      send();
      return mishap;
    }
    return visit?.stage === 'draft'
      ? { kind: 'problems', problems: problemsOf(visit) }
      : { kind: 'not_yours' };
  }

  /** Makes a failed visit a draft again, open where a file that can't be read must be replaced. */
  const correct = (visitId: string) =>
    mishapOfSaving(
      ledger.commit(visitId, visit => {
        const lost = visit.record.attachments.find(file => file.unreadable);
        const step = lost ? stepOfFile(lost) : 'review';
        return remedyFor(visit) === 'correct'
          ? { ...reopened(visit, newId), step }
          : visit;
      }),
    );

  /** Deletes a draft, or a failed visit that nothing else can help, even on a full phone. */
  function discard(visitId: string): Promise<Mishap | null> {
    const change = (visit: Visit) =>
      visit.stage === 'draft' || remedyFor(visit) === 'discard'
        ? discarded(visit)
        : visit;
    return mishapOfSaving(
      ledger.commit(visitId, change).catch(() => ledger.shed(visitId, change)),
    );
  }

  return {
    start,
    edit,
    goTo,
    submit,
    correct,
    discard,
    saveAgain: ledger.flush,
  };
}
