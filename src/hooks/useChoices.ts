import { FLAG_CODES, LIMITS } from '@doorproof/domain';
import { useTranslation } from 'react-i18next';
import { useClientNamesQuery } from '../redux/queries/case-queries';
import { useListUsersInfiniteQuery } from '../redux/queries/user-queries';
import { usePages } from './usePages';
import { useTerms } from './useTerms';

const EVERYONE = { query: { limit: LIMITS.page.max } };

export const useStaff = () =>
  usePages(useListUsersInfiniteQuery(EVERYONE), 'users', Infinity);

/** The executives who can be given a case. A filter also wants those who have left. */
export function useExecutiveChoices({ withLeavers = false } = {}) {
  const { items, query } = useStaff();
  const options = items
    .filter(
      ({ role, active }) => role === 'executive' && (active || withLeavers),
    )
    .map(({ id, name }) => ({ value: id, label: name }));
  return { options, query };
}

export function useClientChoices() {
  const { data } = useClientNamesQuery({});
  return data?.clients.map(client => ({ value: client, label: client })) ?? [];
}

export function useFlagChoices() {
  const { t } = useTranslation();
  const terms = useTerms();
  return [
    { value: 'any' as const, label: t('review.flags.any') },
    ...FLAG_CODES.map(value => ({ value, label: terms(`flag.${value}`) })),
  ];
}
