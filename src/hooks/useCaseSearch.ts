import { MINUTE_MS, type ApiRequest } from '@doorproof/domain';
import { useIsFocused } from '@react-navigation/native';
import { useMemo } from 'react';
import { useSearchCasesInfiniteQuery } from '../redux/queries/case-queries';
import { useRefetchOnReturn } from './useRefetchOnReturn';

/** The organisation's cases that match, a page at a time, kept fresh while they are in view. */
export function useCaseSearch(search: ApiRequest<'searchCases'>['query']) {
  const query = useSearchCasesInfiniteQuery(
    { query: search },
    { pollingInterval: useIsFocused() ? MINUTE_MS : 0 },
  );
  useRefetchOnReturn(query.refetch);
  const { currentData, hasNextPage, isFetching, fetchNextPage } = query;

  const cases = useMemo(() => {
    const listed = currentData?.pages.flatMap(page => page.cases) ?? [];
    // A case that changes between two pages can be on both.
    return [...new Map(listed.map(item => [item.id, item])).values()];
  }, [currentData]);

  function loadMore() {
    if (hasNextPage && !isFetching) {
      void fetchNextPage();
    }
  }

  return { query, cases, loadMore };
}

export type CaseSearch = ReturnType<typeof useCaseSearch>;
