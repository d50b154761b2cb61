import { ANY_OPEN, CASE_STATUSES, OUTCOMES } from '@doorproof/domain';
import { useTranslation } from 'react-i18next';
import type { Choice } from '../../components';
import {
  useClientChoices,
  useDates,
  useExecutiveChoices,
  useFlagChoices,
  useTerms,
} from '../../hooks';
import type { CaseFilters } from '../../types/routes';

/** One thing to filter by. Each choice's value is its change to the filters. */
export interface Facet {
  label: string;
  options: Choice<CaseFilters>[];
  /** Undefined while the facet lets every case through. */
  value: CaseFilters | undefined;
}

export function useFacets(filters: CaseFilters): Facet[] {
  const { t } = useTranslation();
  const terms = useTerms();
  const dates = useDates();
  const executives = useExecutiveChoices({ withLeavers: true });
  const clients = useClientChoices();
  const flags = useFlagChoices();
  const any = t('desk.filter.any');

  function facet<Key extends keyof CaseFilters>(
    key: Key,
    label: string,
    choices: Choice<CaseFilters[Key]>[],
  ): Facet {
    const options = choices.map(choice => ({
      label: choice.label,
      value: { [key]: choice.value },
    }));
    const chosen = filters[key];
    return {
      label,
      options: [{ label: any, value: { [key]: undefined } }, ...options],
      value: chosen
        ? (options.find(({ value }) => value[key] === chosen)?.value ?? {})
        : undefined,
    };
  }

  // Only a link from Reports sets the days, so here they can only be lifted.
  function period(from: string, to: string): Facet {
    const value = { from, to };
    return {
      label: t('common.period'),
      options: [
        { label: any, value: { from: undefined, to: undefined } },
        { label: dates.range(from, to), value },
      ],
      value,
    };
  }

  return [
    facet('status', t('desk.column.status'), [
      { value: ANY_OPEN, label: t('desk.load.open') },
      ...CASE_STATUSES.map(value => ({
        value,
        label: terms(`status.${value}`),
      })),
    ]),
    facet('due', t('desk.column.due'), [
      { value: 'overdue', label: t('cases.summary.overdue') },
      { value: 'today', label: t('common.due.today') },
      { value: 'tomorrow', label: t('common.due.tomorrow') },
    ]),
    facet('assigneeId', t('field.assigneeId'), executives.options),
    facet('client', t('field.client'), clients),
    facet(
      'outcome',
      terms('answer.outcome'),
      OUTCOMES.map(value => ({ value, label: terms(`outcome.${value}`) })),
    ),
    facet('flag', t('review.flags.label'), flags),
    ...(filters.from && filters.to ? [period(filters.from, filters.to)] : []),
  ];
}
