import type { ReactNode } from 'react';
import type { CaseSearch } from '../../hooks';
import { StaleBanner } from '../feedback';
import { Loaded } from '../states';

interface SearchResultsProps {
  search: CaseSearch;
  empty: ReactNode;
  children: ReactNode;
}

/** A list of cases, or why there is none. */
export function SearchResults({
  search: { query, cases },
  empty,
  children,
}: SearchResultsProps) {
  return (
    <Loaded query={query}>
      {() => (
        <>
          <StaleBanner query={query} />
          {cases.length === 0 ? empty : children}
        </>
      )}
    </Loaded>
  );
}
