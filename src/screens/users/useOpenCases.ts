import type { User } from '@doorproof/domain';
import { useSearchCasesInfiniteQuery } from '../../redux/queries/case-queries';
import { openCasesOf } from '../../services/users/hand-over';

export function useOpenCases({ id }: User) {
  const query = useSearchCasesInfiniteQuery(openCasesOf(id));
  const { cases = [], more = false } = query.currentData?.pages[0] ?? {};
  return { query, cases, more };
}

export type OpenCases = ReturnType<typeof useOpenCases>;
