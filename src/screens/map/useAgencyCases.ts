import { LIMITS, OPEN_STATUSES } from '@doorproof/domain';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo } from 'react';
import { useSearchCasesInfiniteQuery } from '../../redux/queries/case-queries';

const MOST_CASES = 5000;

const OPEN_BY_DUE_DATE = {
  query: {
    status: OPEN_STATUSES.join(),
    sort: 'dueDate',
    order: 'asc',
    limit: LIMITS.page.max,
  },
} as const;

/** The organisation's open cases, page after page, the earliest due first. */
export function useAgencyCases() {
  // Behind another screen, every saved case would otherwise fetch all the pages again.
  const skip = !useIsFocused();
  const query = useSearchCasesInfiniteQuery(OPEN_BY_DUE_DATE, { skip });
  const { data, hasNextPage, isFetching, isError, fetchNextPage } = query;
  const cases = useMemo(
    () => data?.pages.flatMap(page => page.cases) ?? [],
    [data],
  );
  const capped = hasNextPage && cases.length >= MOST_CASES;
  const wantsMore = hasNextPage && !(skip || capped || isFetching || isError);

  useEffect(() => {
    if (wantsMore) void fetchNextPage();
  }, [wantsMore, cases, fetchNextPage]);

  // The last data outlives the skip, so the map keeps its place while a case is open.
  return { query: { ...query, currentData: data }, cases, capped };
}
