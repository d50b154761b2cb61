import {
  CONTACT_FIELDS,
  describeAnswer,
  english,
  isFinal,
  type Answers,
  type CaseStatus,
  type Outcome,
  type Verification,
} from '@doorproof/domain';
import { reviewOf, type Dossier } from '../dossier';
import {
  columnOf,
  factBlock,
  type Block,
  type Fact,
  type PageFlow,
} from '../pdf/page-flow';
import { INK, TEXT } from '../pdf/print-style';
import { tallyChecks } from './checks';
import { localTime } from './local-time';

const OUTCOME_INKS: Record<Outcome, string> = {
  positive: INK.green,
  negative: INK.red,
  untraceable: INK.amber,
};

const WHY_NOT_FINAL: Record<CaseStatus, string | null> = {
  assigned: 'A visit has yet to be made.',
  in_progress: 'A visit is under way.',
  pending_sync: 'A visit has been made, and its evidence is still arriving.',
  submitted: 'The agency has yet to check this visit.',
  referred_back: 'The agency has sent this visit back to be corrected.',
  rejected: 'The agency did not accept this visit. Do not rely on it.',
  cancelled: 'This case was cancelled.',
  approved: null,
};

export const titleOf = (dossier: Dossier) =>
  `${english(`visitType.${dossier.case.visitType}`)} verification report`;

export function writeLetterhead(flow: PageFlow, dossier: Dossier): void {
  const { reference, clientReference, status } = dossier.case;
  const top = flow.y;
  flow.facts(
    [
      ['Our reference', reference],
      ['Your reference', clientReference],
    ],
    2,
    columnOf(1, 2),
  );
  const referencesEnd = flow.y;
  flow.y = top - 4;
  flow.write(
    [
      [dossier.agency.name, TEXT.title],
      [titleOf(dossier), { ...TEXT.body, color: INK.muted }],
    ],
    columnOf(0, 2),
  );
  flow.y = Math.max(flow.y, referencesEnd) + 12;

  const reason = WHY_NOT_FINAL[status];
  if (reason) {
    flow.panel(INK.amber, [
      [[`NOT FINAL. ${reason}`, { ...TEXT.heading, color: INK.amber }]],
    ]);
  }
}

/** It never says "approved", which a reader could take for a pass. */
function people(dossier: Dossier, visit: Verification): Block {
  const review = reviewOf(dossier, visit);
  const facts: Fact[] = [
    [
      'Visited by',
      `${visit.executiveName}, ${localTime(dossier, visit.capturedAt ?? visit.startedAt)}`,
    ],
  ];
  if (review) {
    const deed =
      review.action === 'approve'
        ? 'Checked'
        : english(`action.${review.action}`);
    facts.push([
      `${deed} by`,
      `${review.actorName}, ${localTime(dossier, review.at)}`,
    ]);
  }
  facts.push(['Automatic checks', tallyChecks(visit)]);
  return facts.flatMap(factBlock);
}

export function writeOutcome(
  flow: PageFlow,
  dossier: Dossier,
  visit: Verification,
): void {
  // A green Positive would outshout the warning above it.
  const color =
    visit.outcome && isFinal(dossier.case)
      ? OUTCOME_INKS[visit.outcome]
      : INK.muted;
  const verdict: Block = [
    [english('answer.outcome'), TEXT.label],
    [describeAnswer(visit, 'outcome'), { ...TEXT.outcome, color }],
    [describeAnswer(visit, 'reasonCode'), TEXT.heading],
  ];
  flow.panel(color, [verdict, people(dossier, visit)]);
}

export function writeRequest(flow: PageFlow, { case: request }: Dossier): void {
  flow.heading('The request');
  flow.facts(
    [
      ['Customer', request.customerName],
      ['Phone', request.customerPhone],
      ['Client', request.client],
    ],
    3,
  );
  flow.facts(
    [
      ['Address', request.address],
      ['Instructions', request.instructions],
    ],
    1,
  );
}

export function writeAnswers(flow: PageFlow, visit: Verification): void {
  const answer = (field: keyof Answers): Fact => [
    english(`answer.${field}`),
    describeAnswer(visit, field),
  ];
  flow.heading('What the visit found');
  flow.facts(CONTACT_FIELDS.map(answer), 3);
  flow.facts([answer('remarks')], 1);
}
