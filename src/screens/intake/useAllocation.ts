import { allocate, type Workload } from '@doorproof/domain';
import { useMemo, useState } from 'react';
import { isReady, type Entry, type ReadyEntry } from './entries';

export interface Assignment extends ReadyEntry {
  assigneeId: string;
}

export interface Member extends Workload {
  /** Picks their colour on the map. */
  series: number;
  added: number;
}

/** What the supervisor has decided. It outlasts a step back to the rows. */
export function useAllocationChoices() {
  const [away, setAway] = useState<ReadonlySet<string>>(new Set());
  const [moved, setMoved] = useState<ReadonlyMap<string, string>>(new Map());
  const move = (keys: Iterable<string>, assigneeId: string) =>
    setMoved(
      now =>
        new Map([...now, ...[...keys].map(key => [key, assigneeId] as const)]),
    );
  return { away, setAway, moved, move, undoMoves: () => setMoved(new Map()) };
}

export type AllocationChoices = ReturnType<typeof useAllocationChoices>;

function byExecutive<Item>(
  items: Item[],
  idOf: (item: Item) => string | undefined,
) {
  const groups = new Map<string | undefined, Item[]>();
  for (const item of items) {
    const group = groups.get(idOf(item)) ?? [];
    group.push(item);
    groups.set(idOf(item), group);
  }
  return ({ id }: Workload) => groups.get(id) ?? [];
}

/** The cases that the sheet itself gives an executive count like their open ones. */
function withNamedCases(executive: Workload, named: ReadyEntry[]): Workload {
  return named.reduce(({ open, centre, ...who }, { pin }) => {
    const mean = (axis: 'lat' | 'lon') =>
      ((centre ?? pin)[axis] * open + pin[axis]) / (open + 1);
    return {
      ...who,
      open: open + 1,
      centre: { lat: mean('lat'), lon: mean('lon') },
    };
  }, executive);
}

function suggest(ready: ReadyEntry[], team: Workload[]) {
  const unnamed = ready.filter(({ row }) => !row.case.assigneeId);
  const namedFor = byExecutive(ready, ({ row }) => row.case.assigneeId);
  const ids = allocate(
    unnamed.map(entry => entry.pin),
    team.map(executive => withNamedCases(executive, namedFor(executive))),
  );
  return new Map(unnamed.map((entry, at) => [entry.key, ids[at]]));
}

/** Who gets each ready case: the supervisor's choice, else the sheet's, else the suggestion. */
export function useAllocation(
  entries: readonly Entry[],
  executives: readonly Workload[],
  { away, moved }: AllocationChoices,
) {
  const ready = useMemo(() => entries.filter(isReady), [entries]);
  const suggested = useMemo(
    () =>
      suggest(
        ready,
        executives.filter(({ id }) => !away.has(id)),
      ),
    [ready, executives, away],
  );

  return useMemo(() => {
    const assignments = ready.flatMap((entry): Assignment[] => {
      const assigneeId =
        moved.get(entry.key) ??
        entry.row.case.assigneeId ??
        suggested.get(entry.key);
      return assigneeId ? [{ ...entry, assigneeId }] : [];
    });
    const givenTo = byExecutive(assignments, entry => entry.assigneeId);
    const team = executives.map((executive, series): Member => ({
      ...executive,
      series,
      added: givenTo(executive).length,
    }));
    return { assignments, team };
  }, [ready, executives, suggested, moved]);
}
