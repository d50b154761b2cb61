import { FLAG_CODES, LIMITS } from '@doorproof/domain';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useAssigneesInfiniteQuery,
  useClientNamesInfiniteQuery,
} from '../redux/queries/case-queries';
import { useTerms } from './useTerms';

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

export function useFlagChoices() {
  const { t } = useTranslation();
  const terms = useTerms();
  return [
    { value: 'any' as const, label: t('review.flags.any') },
    ...FLAG_CODES.map(value => ({ value, label: terms(`flag.${value}`) })),
  ];
}
