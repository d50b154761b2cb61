import { ANY_OPEN, LIMITS } from '@doorproof/domain';
import { useIsFocused } from '@react-navigation/native';
import { usePages } from '../../hooks';
import { useSearchCasesInfiniteQuery } from '../../redux/queries/case-queries';

const MOST_CASES = 5000;

const OPEN_BY_DUE_DATE = {
  query: {
    status: ANY_OPEN,
    sort: 'dueDate',
    order: 'asc',
    limit: LIMITS.page.max,
  },
} as const;

/** The organisation's open cases, page after page, the earliest due first. */
export function useAgencyCases() {
  // Behind another screen, every saved case would otherwise fetch all the pages again.
  const skip = !useIsFocused();
  const { query, items: cases } = usePages(
    useSearchCasesInfiniteQuery(OPEN_BY_DUE_DATE, { skip }),
    'cases',
    MOST_CASES,
  );
  const capped = query.hasNextPage && cases.length >= MOST_CASES;
  return { query, cases, capped };
}
