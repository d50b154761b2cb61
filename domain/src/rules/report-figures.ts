import { OUTCOMES } from '../model/answers';
import { CASE_STATUSES } from '../model/case';
import { FLAG_CODES } from '../model/flag';
import type { Figures, Report } from '../model/report';
import type { User } from '../model/user';

export const TALLY_MEASURES = [
  ...CASE_STATUSES,
  ...OUTCOMES,
  ...FLAG_CODES,
  'approximate_mismatch',
  'on_time',
  'turnaround_ms',
] as const;
type Measure = (typeof TALLY_MEASURES)[number];

/** Sums over some of one executive's cases. */
export interface Tally {
  assigneeId: string;
  sums: Partial<Record<Measure, number>>;
}

const totalOf = (counts: Record<string, number>) =>
  Object.values(counts).reduce((total, count) => total + count, 0);

function figuresOf(tallies: readonly Tally[]): Figures {
  const sum = (measure: Measure) =>
    tallies.reduce((total, { sums }) => total + (sums[measure] ?? 0), 0);
  const sumEach = <Key extends Measure>(keys: readonly Key[]) =>
    Object.fromEntries(keys.map(key => [key, sum(key)])) as Record<Key, number>;

  const byStatus = sumEach(CASE_STATUSES);
  const byOutcome = sumEach(OUTCOMES);
  const visits = totalOf(byOutcome);
  const perVisit = (measure: Measure) => visits && sum(measure) / visits;
  return {
    total: totalOf(byStatus),
    byStatus,
    byOutcome,
    byFlag: sumEach(FLAG_CODES.filter(code => sum(code) > 0)),
    locationMismatch: {
      flagged: sum('location_mismatch'),
      approximate: sum('approximate_mismatch'),
      total: visits,
      share: perVisit('location_mismatch'),
    },
    onTime: { count: sum('on_time'), share: perVisit('on_time') },
    turnaroundMs: visits ? Math.round(perVisit('turnaround_ms')) : null,
  };
}

/** Lists every active executive, and anyone else who holds a counted case. */
export function buildReport(
  tallies: readonly Tally[],
  users: readonly Pick<User, 'id' | 'name' | 'role' | 'active'>[],
): Report {
  const talliesOf = new Map<string, Tally[]>(users.map(({ id }) => [id, []]));
  tallies.forEach(tally => talliesOf.get(tally.assigneeId)?.push(tally));
  const executives = users.flatMap(({ id, name, role, active }) => {
    const figures = figuresOf(talliesOf.get(id) ?? []);
    return figures.total > 0 || (active && role === 'executive')
      ? { id, name, ...figures }
      : [];
  });
  return { ...figuresOf(tallies), executives };
}
