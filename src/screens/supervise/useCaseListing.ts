import { ANY_OPEN, LIMITS } from '@doorproof/domain';
import { useState } from 'react';
import { useCaseSearch, useDates, useDebounced, useWide } from '../../hooks';
import type { CaseFilters, TabProps } from '../../types/routes';

/**
 * The filters are route params, so that they can be linked to and bookmarked.
 * The search text is not: it names customers, and a browser keeps its addresses.
 */
export function useCaseListing({ route, navigation }: TabProps<'Cases'>) {
  const dates = useDates();
  const wide = useWide();
  const { open: _open, ...filters } = route.params ?? {};
  const { due, ...plain } = filters;

  // A count elsewhere links here with its own filters, and old text would hide some of its cases.
  const [typed, setTyped] = useState({ text: '', under: '' });
  const text = typed.under === JSON.stringify(filters) ? typed.text : '';
  const setText = (next: string, changes?: CaseFilters) =>
    setTyped({ text: next, under: JSON.stringify({ ...filters, ...changes }) });
  const settled = useDebounced(text.trim());
  const q = text && settled;

  const dueRanges = {
    overdue: { dueTo: dates.fromToday(-1) },
    today: { dueFrom: dates.today, dueTo: dates.today },
    tomorrow: { dueFrom: dates.fromToday(1), dueTo: dates.fromToday(1) },
  };
  const search = useCaseSearch({
    ...plain,
    ...(due && { ...dueRanges[due], status: plain.status ?? ANY_OPEN }),
    ...(q && { q }),
    limit: wide ? LIMITS.page.max : LIMITS.page.usual,
  });
  const { sort: _sort, order: _order, ...limits } = filters;

  return {
    search,
    text,
    setText,
    filters,
    narrowed: q !== '' || Object.values(limits).some(Boolean),
    change(changes: CaseFilters) {
      setText(text, changes);
      navigation.setParams(changes);
    },
    clear() {
      setText('');
      navigation.replaceParams({});
    },
  };
}

export type CaseListing = ReturnType<typeof useCaseListing>;
