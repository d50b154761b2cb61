import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFailureText, useOnline, type CaseSearch } from '../../hooks';
import { Banner, OfflineBanner } from '../feedback';
import { Loaded } from '../states';

interface SearchResultsProps {
  search: CaseSearch;
  empty: ReactNode;
  children: ReactNode;
}

/** A list of cases, or why there is none. A list that could not be refreshed says so. */
export function SearchResults({
  search: { query, cases },
  empty,
  children,
}: SearchResultsProps) {
  const { t } = useTranslation();
  const failureText = useFailureText();
  const online = useOnline();

  return (
    <Loaded query={query}>
      {() => (
        <>
          <OfflineBanner />
          {online && query.error && (
            <Banner
              tone="red"
              message={failureText(query.error)}
              action={{ label: t('common.retry'), onPress: query.refetch }}
            />
          )}
          {cases.length === 0 ? empty : children}
        </>
      )}
    </Loaded>
  );
}
