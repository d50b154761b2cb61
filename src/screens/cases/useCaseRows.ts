import {
  haversineM,
  pinOf,
  type Case,
  type CaseStatus,
  type Point,
} from '@doorproof/domain';
import { useMemo } from 'react';
import { groupByStatus } from '../../redux';
import { searchCases } from './case-search';

export type CaseRow =
  | { type: 'heading'; key: CaseStatus; count: number }
  | { type: 'case'; key: string; item: Case; from: Point | null };

const nearestFirst = (cases: readonly Case[], from: Point) =>
  cases
    .map(item => ({ item, distanceM: haversineM(from, pinOf(item)) }))
    .sort((one, other) => one.distanceM - other.distanceM)
    .map(({ item }) => item);

function rowsOf(cases: readonly Case[], from: Point | null): CaseRow[] {
  return groupByStatus(cases).flatMap(group => [
    { type: 'heading', key: group.status, count: group.cases.length },
    ...group.cases.map((item): CaseRow => ({
      type: 'case',
      key: item.id,
      item,
      from,
    })),
  ]);
}

/** The cases that match, under their headings. Given a point, the nearest come first. */
export function useCaseRows(
  cases: readonly Case[],
  query: string,
  from: Point | null,
): CaseRow[] {
  const ordered = useMemo(
    () => (from ? nearestFirst(cases, from) : cases),
    [cases, from],
  );
  // Not deferred: FlashList keeps the rows of a render that React abandons, and then crashes.
  const found = searchCases(ordered, query);
  return useMemo(() => rowsOf(found, from), [found, from]);
}
