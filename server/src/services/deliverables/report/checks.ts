import {
  describeFlag,
  english,
  isApproximate,
  type Flag,
  type Verification,
} from '@doorproof/domain';
import { reviewOf, type Dossier } from '../dossier';
import type { PageFlow } from '../pdf/page-flow';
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

export function writeChecks(
  flow: PageFlow,
  dossier: Dossier,
  visit: Verification,
): void {
  const finding = (title: string, color: string, reason: string) =>
    flow.row([
      [
        [title, { ...TEXT.strong, color }],
        [reason, TEXT.body],
      ],
    ]);

  flow.heading('Flags');
  for (const flag of countedFlags(visit)) {
    finding(english(`flag.${flag.code}`), INK.red, describeFlag(flag));
  }
  for (const flag of visit.flags.filter(blamesThePin)) {
    finding(
      'Approximate pin, not counted as a mismatch',
      INK.muted,
      describeFlag(flag),
    );
  }
  if (visit.checksPending) {
    finding(
      'Checks pending',
      INK.amber,
      'This visit is still being compared with others, so more flags may follow.',
    );
  } else if (visit.flags.length === 0) {
    flow.row([
      [
        [
          'The checks of position, time, phone and photos raised no flag.',
          TEXT.body,
        ],
      ],
    ]);
  }
  flow.facts([["Reviewer's note", reviewOf(dossier, visit)?.note]], 1);
}
