import {
  BUNDLE_FILES,
  describeAnswer,
  isFinal,
  MB,
  type SealedRecord,
} from '@doorproof/domain';
import type { Tone } from '../../src/themes';
import { MAX_BUNDLE_BYTES, type Fault, type Verdict } from './check-bundle';

export type Finding = Verdict | { kind: 'checking' | 'no_key' };

const WORDS: Record<
  Finding['kind'],
  [tone: Tone, title: string, message: string]
> = {
  checking: ['muted', 'Checking…', 'This takes a moment.'],
  intact: [
    'green',
    'The seal is intact',
    'Every file is exactly as it was sealed, and none has been added.',
  ],
  altered: [
    'red',
    'This evidence has been altered',
    'Do not rely on it. Ask the agency for a fresh copy.',
  ],
  forged: [
    'red',
    "This is not this agency's seal",
    'Its list of files was changed, or someone else sealed it. Do not rely on it.',
  ],
  unsealed: [
    'red',
    'This zip has no seal',
    'Choose the evidence zip just as the agency sent it, not one that was packed again.',
  ],
  unreadable: [
    'red',
    'This file cannot be read as evidence',
    'It is not a zip, or it is cut off or damaged. Download it again.',
  ],
  too_large: [
    'amber',
    'This file is too large to check here',
    `This page takes up to ${MAX_BUNDLE_BYTES / MB} MB. Follow README.txt inside the zip instead.`,
  ],
  no_key: [
    'amber',
    "The agency's key could not be loaded",
    'Nothing was checked. Make sure that you are online and that your browser is up to date, then try again.',
  ],
};

const FAULTS: Record<Fault['kind'], string> = {
  changed: 'Changed after sealing',
  missing: 'Removed after sealing',
  added: 'Added after sealing',
};

function element<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  ...children: (Node | string)[]
) {
  const made = document.createElement(tag);
  made.append(...children);
  return made;
}

/** So that the reader can see that this is the case, and the outcome, that they were told of. */
function caseFacts(record: SealedRecord) {
  const visit = record.verifications.at(-1);
  return Object.entries({
    Agency: record.agency,
    Reference: record.case.reference,
    "Client's reference": record.case.clientReference,
    Customer: record.case.customerName,
    Outcome: visit && describeAnswer(visit, 'outcome'),
    Reason: visit && describeAnswer(visit, 'reasonCode'),
    Report: isFinal(record.case) ? 'Final' : 'NOT FINAL',
    Sealed: new Date(record.sealedAt).toLocaleString('en-IN', {
      dateStyle: 'medium',
      timeStyle: 'long',
      timeZone: record.timeZone,
    }),
  });
}

function factsOf(finding: Finding) {
  if (finding.kind === 'intact') return caseFacts(finding.record);
  return finding.kind === 'altered'
    ? finding.faults.map(({ name, kind }) => [name, FAULTS[kind]] as const)
    : [];
}

const reportLink = (report: BlobPart) =>
  Object.assign(element('a', 'Save the sealed report'), {
    className: 'pill',
    download: BUNDLE_FILES.report,
    href: URL.createObjectURL(new Blob([report], { type: 'application/pdf' })),
  });

export function verdictCard(fileName: string, finding: Finding): HTMLElement {
  const [tone, title, message] = WORDS[finding.kind];
  const facts = [['File', fileName] as const, ...factsOf(finding)].flatMap(
    ([label, value]) =>
      value ? [element('dt', label), element('dd', value)] : [],
  );
  const card = element(
    'section',
    element('h2', title),
    element('p', message),
    element('dl', ...facts),
  );
  card.className = 'verdict';
  card.style.setProperty('--tone', `var(--${tone})`);
  if (finding.kind === 'intact') card.append(reportLink(finding.report));
  return card;
}
