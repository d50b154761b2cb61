import { OUTCOMES } from '../model/answers';
import { CASE_STATUSES, type Case } from '../model/case';
import type { Figures, Report } from '../model/report';
import type { User } from '../model/user';

/** Cases that are alike in all that a report tells apart. */
export interface Tally extends Pick<
  Case,
  'assigneeId' | 'status' | 'outcome' | 'flagCodes'
> {
  cases: number;
  approximatePins: number;
  onTime: number;
  /** The sum over these cases. */
  turnaroundMs: number;
}

const zeroFor = <Key extends string>(keys: readonly Key[]) =>
  Object.fromEntries(keys.map(key => [key, 0])) as Record<Key, number>;

const sum = (
  tallies: readonly Tally[],
  field: 'cases' | 'approximatePins' | 'onTime' | 'turnaroundMs',
) => tallies.reduce((total, tally) => total + tally[field], 0);

function countsOf(tallies: readonly Tally[]) {
  const byStatus = zeroFor(CASE_STATUSES);
  const byOutcome = zeroFor(OUTCOMES);
  const byFlag: Figures['byFlag'] = {};
  for (const { status, outcome, flagCodes, cases } of tallies) {
    byStatus[status] += cases;
    if (outcome) {
      byOutcome[outcome] += cases;
    }
    for (const code of flagCodes) {
      byFlag[code] = (byFlag[code] ?? 0) + cases;
    }
  }
  return { total: sum(tallies, 'cases'), byStatus, byOutcome, byFlag };
}

function figuresOf(tallies: readonly Tally[]): Figures {
  const visited = tallies.filter(({ outcome }) => outcome);
  const mismatched = visited.filter(({ flagCodes }) =>
    flagCodes.includes('location_mismatch'),
  );
  const visits = sum(visited, 'cases');
  const flagged = sum(mismatched, 'cases');
  const onTime = sum(visited, 'onTime');
  return {
    ...countsOf(tallies),
    locationMismatch: {
      flagged,
      approximate: sum(mismatched, 'approximatePins'),
      total: visits,
      share: visits && flagged / visits,
    },
    onTime: { count: onTime, share: visits && onTime / visits },
    turnaroundMs: visits
      ? Math.round(sum(visited, 'turnaroundMs') / visits)
      : null,
  };
}

/** Lists every active executive, and anyone else who holds a counted case. */
export function buildReport(
  tallies: readonly Tally[],
  users: readonly Pick<User, 'id' | 'name' | 'role' | 'active'>[],
): Report {
  const held = new Map(
    users.map(user => [user.id, { user, own: [] as Tally[] }]),
  );
  tallies.forEach(tally => held.get(tally.assigneeId)?.own.push(tally));
  const executives = [...held.values()]
    .filter(
      ({ user, own }) =>
        own.length > 0 || (user.active && user.role === 'executive'),
    )
    .map(({ user: { id, name }, own }) => ({ id, name, ...figuresOf(own) }));
  return { ...figuresOf(tallies), executives };
}
