import type { Case } from '@doorproof/domain';
import { useEffect, useState } from 'react';
import { useCaseSearch, useRefetchOnReturn, useWide } from '../../hooks';
import { useGetTodayQuery } from '../../redux/queries/case-queries';
import type { TabProps } from '../../types/routes';

/** Submitted cases, oldest first. On a wide screen one of them is always open. */
export function useReviewQueue({ route, navigation }: TabProps<'Review'>) {
  const wide = useWide();
  const { flag, open } = route.params ?? {};
  const found = useCaseSearch({
    status: 'submitted',
    flag,
    sort: 'statusChangedAt',
    order: 'asc',
  });
  // The tab's badge should agree with the queue that it counts.
  useRefetchOnReturn(useGetTodayQuery({}).refetch);
  // These attempts leave the queue at once, without waiting for the server's new list.
  const [decided, setDecided] = useState<Case['latestVerificationId'][]>([]);
  const cases = found.items.filter(
    item => !decided.includes(item.latestVerificationId),
  );
  const firstId = found.outdated ? undefined : cases[0]?.id;

  // Naming the open case keeps a refresh of the queue from swapping it under the reader.
  useEffect(() => {
    if (wide && open === undefined && firstId !== undefined) {
      navigation.setParams({ open: firstId });
    }
  }, [navigation, wide, open, firstId]);

  function moveOnFrom({ id, latestVerificationId }: Case) {
    const index = cases.findIndex(item => item.id === id);
    const next = cases[index + 1] ?? cases.find(item => item.id !== id);
    setDecided(earlier => [...earlier, latestVerificationId]);
    navigation.setParams({ open: next?.id });
  }

  return {
    search: { ...found, items: cases },
    flag,
    openId: wide ? open : undefined,
    moveOnFrom,
    filter: (by: typeof flag) => navigation.replaceParams({ flag: by }),
    open: ({ id }: Case) =>
      wide
        ? navigation.setParams({ open: id })
        : navigation.navigate('CaseFile', { caseId: id }),
  };
}
