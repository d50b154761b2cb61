import {
  describeFlag,
  english,
  isApproximate,
  type Flag,
  type Verification,
} from '@doorproof/domain';
import { reviewOf, type Dossier } from '../dossier';
import { factBlock, type Block, type PageFlow } from '../pdf/page-flow';
import { INK, TEXT } from '../pdf/print-style';

/** Distance from the centre of an area says little about the visit, so it is not counted with the flags. */
const blamesThePin = (flag: Flag) =>
  flag.code === 'location_mismatch' && isApproximate(flag.pinPrecision);

const countedFlags = ({ flags }: Verification) =>
  flags.filter(flag => !blamesThePin(flag));

/** The checks in a few words. An unfinished check never reads as clean. */
export function tallyChecks(visit: Verification): string {
  const count = countedFlags(visit).length;
  const findings = [
    count > 0 && (count === 1 ? '1 flag raised' : `${count} flags raised`),
    visit.flags.some(blamesThePin) && 'Far from an approximate pin',
    visit.checksPending && 'Some checks pending',
  ];
  return findings.filter(Boolean).join(' · ') || 'No flags raised';
}

const finding = (title: string, color: string, reason: string): Block => [
  [title, { ...TEXT.strong, color }],
  [reason, TEXT.body],
];

function findingsOf(visit: Verification): Block[] {
  const findings = [
    ...countedFlags(visit).map(flag =>
      finding(english(`flag.${flag.code}`), INK.red, describeFlag(flag)),
    ),
    ...visit.flags
      .filter(blamesThePin)
      .map(flag =>
        finding(
          'Approximate pin, not counted as a mismatch',
          INK.muted,
          describeFlag(flag),
        ),
      ),
  ];
  if (visit.checksPending) {
    const reason =
      'This visit is still being compared with others, so more flags may follow.';
    findings.push(finding('Checks pending', INK.amber, reason));
  }
  return findings.length > 0
    ? findings
    : [
        finding(
          'None',
          INK.text,
          'The position, times, phone and photos raised no flag.',
        ),
      ];
}

/** The flags, with the reviewer's note beside them. */
export function writeChecks(
  flow: PageFlow,
  dossier: Dossier,
  visit: Verification,
): void {
  const findings = findingsOf(visit);
  const note = factBlock(["Reviewer's note", reviewOf(dossier, visit)?.note]);
  const blocks = note.length > 0 ? [findings.flat(), note] : [findings.flat()];
  flow.heading('Flags', flow.rowHeight(blocks, blocks.length));
  flow.row(blocks);
}
