import { MINUTE_MS, type ApiRequest, type Case } from '@doorproof/domain';
import { useIsFocused } from '@react-navigation/native';
import { useSearchCasesInfiniteQuery } from '../redux/queries/case-queries';
import { usePages, type Pages } from './usePages';
import { useRefetchOnReturn } from './useRefetchOnReturn';

/** The organisation's cases that match, kept fresh while they are in view. */
export function useCaseSearch(
  search: ApiRequest<'searchCases'>['query'],
): Pages<Case> {
  const query = useSearchCasesInfiniteQuery(
    { query: search },
    { pollingInterval: useIsFocused() ? MINUTE_MS : 0 },
  );
  useRefetchOnReturn(query.refetch);
  return usePages(query, 'cases');
}
