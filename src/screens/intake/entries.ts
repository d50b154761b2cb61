import {
  isApproximate,
  pointOf,
  type NewCase,
  type PlaceMatch,
  type SheetRow,
} from '@doorproof/domain';
import type { PlacedPin } from '../../components/maps';

/** In the order in which they want the supervisor's attention. */
export const STANDINGS = [
  'problem',
  'cancelled',
  'unplaced',
  'doubtful',
  'locating',
  'ready',
  'duplicate',
  'sent',
] as const;
export type Standing = (typeof STANDINGS)[number];

/** One case of the sheet, on its way to an executive. */
export interface Entry {
  key: string;
  row: SheetRow;
  standing: Standing;
  pin: PlacedPin | null;
  /** What the lookup took the address for. */
  foundAs?: string;
}

export interface ReadyEntry extends Entry {
  pin: PlacedPin;
}

export interface Progress {
  /** By address. Null where the lookup found nothing. */
  matches: ReadonlyMap<string, PlaceMatch | null>;
  /** The pins that the supervisor has placed or accepted, by `pinKeyOf`. */
  settled: ReadonlyMap<string, PlacedPin>;
  sent: ReadonlySet<string>;
}

const keyOf = ({ line, case: details }: SheetRow) =>
  `${line} ${details.visitType}`;

/** A corrected address needs a new pin. */
export const pinKeyOf = (row: SheetRow) => `${row.line} ${row.case.address}`;

export const givenPinOf = ({ case: details }: SheetRow) =>
  pointOf(details.addrLat ?? null, details.addrLon ?? null);

const isDuplicate = ({ problems }: SheetRow) =>
  problems.some(
    ({ code }) => code === 'case_exists' || code === 'row_repeated',
  );

const wasCancelled = ({ problems }: SheetRow) =>
  problems.length === 1 && problems[0]?.code === 'case_cancelled';

function placed(
  row: SheetRow,
  { matches, settled }: Progress,
): Omit<Entry, 'key' | 'row'> {
  const match = matches.get(row.case.address ?? '');
  const given = givenPinOf(row);
  const pin =
    settled.get(pinKeyOf(row)) ??
    (given && { ...given, precision: 'manual' as const });
  if (pin) return { standing: 'ready', pin, foundAs: match?.label };
  if (!match)
    return { standing: match === null ? 'unplaced' : 'locating', pin: null };
  const standing = isApproximate(match.precision) ? 'doubtful' : 'ready';
  return { standing, pin: match, foundAs: match.label };
}

export function entriesOf(
  rows: readonly SheetRow[],
  progress: Progress,
): Entry[] {
  // A line is corrected alone, so only here can it be seen to have become a copy of another.
  const seen = new Set<string>();
  return rows.map(row => {
    const entry = { key: keyOf(row), row, ...placed(row, progress) };
    const { id = entry.key } = row.case;
    if (progress.sent.has(entry.key)) entry.standing = 'sent';
    else if (isDuplicate(row) || seen.has(id)) entry.standing = 'duplicate';
    else if (wasCancelled(row)) entry.standing = 'cancelled';
    else if (row.problems.length > 0) entry.standing = 'problem';
    seen.add(id);
    return entry;
  });
}

export const isReady = (entry: Entry): entry is ReadyEntry =>
  entry.standing === 'ready';

export const isWaiting = ({ standing }: Entry): boolean =>
  standing !== 'sent' && standing !== 'duplicate';

/** A row without problems has every detail but these, and the server checks it again. */
export const caseOf = ({ row, pin }: ReadyEntry, assigneeId: string) =>
  ({
    ...row.case,
    addrLat: pin.lat,
    addrLon: pin.lon,
    pinPrecision: pin.precision,
    assigneeId,
  }) as NewCase;
