import { MINUTE_MS, supervises } from '@doorproof/domain';
import { usePlatform } from '../hooks';
import { selectUnsentCount, selectUser, useAppSelector } from '../redux';
import { useGetTodayQuery } from '../redux/queries/case-queries';
import type { TabRoutes } from '../types/routes';

export type TabName = keyof TabRoutes;

export function useSupervises(): boolean {
  const user = useAppSelector(selectUser);
  return user !== null && supervises(user.role);
}

/** The tabs that this user has on this device, in order. */
export function useTabNames(): TabName[] {
  const { field, desk } = usePlatform();
  const supervisor = useSupervises();
  const offered: [TabName, boolean][] = [
    ['Today', desk !== undefined],
    ['Cases', true],
    ['Map', true],
    ['Review', supervisor],
    ['Reports', supervisor],
    ['Sync', field !== undefined],
    ['Profile', true],
  ];
  return offered.filter(([, shown]) => shown).map(([name]) => name);
}

export function useTabCounts(): Partial<Record<TabName, number>> {
  const unsent = useAppSelector(selectUnsentCount);
  const { data: today } = useGetTodayQuery(
    {},
    { skip: !useSupervises(), pollingInterval: MINUTE_MS },
  );
  return { Sync: unsent, Review: today?.waitingForReview };
}
