import { ANY_OPEN } from '@doorproof/domain';
import { useState } from 'react';
import { useCaseSearch, useDates, useDebounced } from '../../hooks';
import type { CaseFilters, TabProps } from '../../types/routes';

/**
 * The filters are route params, so that they can be linked to and bookmarked.
 * The search text is not: it names customers, and a browser keeps its addresses.
 */
export function useCaseListing({ route, navigation }: TabProps<'Cases'>) {
  const dates = useDates();
  const [text, setText] = useState('');
  const q = useDebounced(text.trim());
  const { open: _open, ...filters } = route.params ?? {};
  const { due, ...plain } = filters;

  const dueRanges = {
    overdue: { dueTo: dates.fromToday(-1) },
    today: { dueFrom: dates.today, dueTo: dates.today },
    tomorrow: { dueFrom: dates.fromToday(1), dueTo: dates.fromToday(1) },
  };
  const search = useCaseSearch({
    ...plain,
    ...(due && { ...dueRanges[due], status: plain.status ?? ANY_OPEN }),
    ...(q && { q }),
  });
  const { sort: _sort, order: _order, ...limits } = filters;

  return {
    search,
    text,
    setText,
    filters,
    narrowed: q !== '' || Object.values(limits).some(Boolean),
    change: (changes: CaseFilters) => navigation.setParams(changes),
    clear() {
      setText('');
      navigation.replaceParams({});
    },
  };
}

export type CaseListing = ReturnType<typeof useCaseListing>;
