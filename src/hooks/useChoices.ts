import { LIMITS } from '@doorproof/domain';
import { useEffect } from 'react';
import {
  useAssigneesInfiniteQuery,
  useClientNamesInfiniteQuery,
} from '../redux/queries/case-queries';

interface PagedQuery {
  hasNextPage: boolean;
  isFetching: boolean;
  isError: boolean;
  fetchNextPage: () => unknown;
}

function useEveryPage(query: PagedQuery) {
  const { hasNextPage, isFetching, isError, fetchNextPage } = query;
  useEffect(() => {
    if (hasNextPage && !isFetching && !isError) {
      fetchNextPage();
    }
  }, [hasNextPage, isFetching, isError, fetchNextPage]);
}

const limit = LIMITS.page.max;

/** The executives who can be given a case. A filter also wants those who have left. */
export function useExecutiveChoices({ withLeavers = false } = {}) {
  const query = useAssigneesInfiniteQuery({
    query: { role: 'executive', limit },
  });
  useEveryPage(query);
  const options = (query.data?.pages ?? [])
    .flatMap(page => page.users)
    .filter(user => user.active || withLeavers)
    .map(user => ({ value: user.id, label: user.name }));
  return { options, query };
}

export function useClientChoices() {
  const query = useClientNamesInfiniteQuery({ query: { limit } });
  useEveryPage(query);
  const options = (query.data?.pages ?? [])
    .flatMap(page => page.clients)
    .map(client => ({ value: client, label: client }));
  return { options, query };
}
