import { OUTCOMES, type Report } from '@doorproof/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkButton, SearchField, Section, Text } from '../../components';
import { Table, type Sorting, type TableColumn } from '../../components/tables';
import { useNumbers, useTerms } from '../../hooks';
import { useRates } from './useRates';

type Executive = Report['executives'][number];

interface ExecutiveTableProps {
  executives: readonly Executive[];
  onOpen: (id: string) => void;
}

const ROWS_AT_A_TIME = 25;

const flagsOf = ({ byFlag }: Executive) =>
  Object.values(byFlag).reduce((sum, count) => sum + count, 0);

const MEASURES = {
  cases: (executive: Executive) => executive.total,
  flags: flagsOf,
  mismatch: (executive: Executive) => executive.locationMismatch.share,
  onTime: (executive: Executive) => executive.onTime.share,
  turnaround: (executive: Executive) => executive.turnaroundMs ?? 0,
};
type Measure = keyof typeof MEASURES;
type Column = TableColumn<Executive, Measure>;

function useColumns(): Column[] {
  const { t } = useTranslation();
  const terms = useTerms();
  const { count } = useNumbers();
  const ratesOf = useRates();
  const figure = (
    title: string,
    cell: Column['cell'],
    more?: Partial<Column>,
  ): Column => ({
    title,
    cell,
    width: 88,
    numeric: true,
    optional: true,
    ...more,
  });

  return [
    {
      title: t('field.assigneeId'),
      width: 110,
      grow: 1,
      cell: ({ name }) => name,
    },
    figure(t('reports.cases'), ({ total }) => count(total), {
      sortKey: 'cases',
      width: 80,
      optional: false,
    }),
    figure(t('reports.flags'), executive => count(flagsOf(executive)), {
      sortKey: 'flags',
      width: 80,
    }),
    ...(['mismatch', 'onTime', 'turnaround'] as const).map(rate =>
      figure(t(`reports.${rate}`), executive => ratesOf(executive)[rate], {
        sortKey: rate,
        width: 112,
      }),
    ),
    ...OUTCOMES.map(outcome =>
      figure(
        terms(`outcome.${outcome}`),
        ({ byOutcome }) => count(byOutcome[outcome]),
        { width: 96 },
      ),
    ),
    ...(['approved', 'rejected'] as const).map(status =>
      figure(terms(`status.${status}`), ({ byStatus }) =>
        count(byStatus[status]),
      ),
    ),
  ];
}

export function ExecutiveTable({ executives, onOpen }: ExecutiveTableProps) {
  const { t } = useTranslation();
  const columns = useColumns();
  const [search, setSearch] = useState('');
  const [shown, setShown] = useState(ROWS_AT_A_TIME);
  const [sorting, setSorting] = useState<Sorting<Measure>>({
    sort: 'cases',
    order: 'desc',
  });

  const measure = MEASURES[sorting.sort];
  const direction = sorting.order === 'asc' ? 1 : -1;
  const rows = executives
    .filter(({ name }) =>
      name.toLowerCase().includes(search.trim().toLowerCase()),
    )
    .sort((one, other) => direction * (measure(one) - measure(other)));

  return (
    <Section
      title={t('reports.byExecutive')}
      aside={
        <Text variant="caption" tone="muted">
          {t('reports.openExecutive')}
        </Text>
      }
    >
      {executives.length > ROWS_AT_A_TIME && (
        <SearchField
          label={t('reports.findExecutive')}
          value={search}
          onChange={setSearch}
        />
      )}
      <Table
        label={t('reports.byExecutive')}
        columns={columns}
        rows={rows.slice(0, shown)}
        keyOf={({ id }) => id}
        sorting={sorting}
        onSort={setSorting}
        onOpen={({ id }) => onOpen(id)}
      />
      {rows.length === 0 && (
        <Text variant="small" tone="muted" centred>
          {t('common.noMatch')}
        </Text>
      )}
      {rows.length > shown && (
        <LinkButton
          centred
          label={t('common.showMore')}
          onPress={() => setShown(shown + ROWS_AT_A_TIME)}
        />
      )}
    </Section>
  );
}
