import { describeProblem } from '@doorproof/domain';
import { useTranslation } from 'react-i18next';
import { Text } from '../../../components';
import { PrecisionChip } from '../../../components/maps';
import { Table } from '../../../components/tables';
import { useTerms } from '../../../hooks';
import type { Entry } from '../entries';
import { useColumnName } from '../useColumnName';
import { useEntryColumns } from '../useEntryColumns';

interface EntryTableProps {
  entries: readonly Entry[];
  headings: readonly string[];
  currentKey?: string;
  onOpen: (key: string) => unknown;
}

export function EntryTable({
  entries,
  headings,
  currentKey,
  onOpen,
}: EntryTableProps) {
  const { t } = useTranslation();
  const terms = useTerms();
  const nameOf = useColumnName(headings);
  const columns = useEntryColumns();

  function stateOf({ standing, pin, row: { problems } }: Entry) {
    // A duplicate is the last problem to be found, and makes the others moot.
    const problem = standing === 'duplicate' ? problems.at(-1) : problems[0];
    if (!problem || standing === 'sent') {
      if (pin) return <PrecisionChip precision={pin.precision} />;
      return t(
        standing === 'locating'
          ? 'intake.rows.locating'
          : 'intake.rows.notFound',
      );
    }
    const message = describeProblem(problem, terms);
    return (
      <Text variant="small" tone={standing === 'problem' ? 'red' : 'muted'}>
        {problem.columnIndex === null
          ? message
          : t('intake.rows.problem', {
              column: nameOf(problem.columnIndex),
              message,
            })}
      </Text>
    );
  }

  return (
    <Table
      scroll
      label={t('intake.rows.table')}
      rows={entries}
      keyOf={entry => entry.key}
      currentKey={currentKey}
      onOpen={entry => onOpen(entry.key)}
      columns={[
        ...columns,
        { title: t('intake.rows.state'), width: 220, grow: 2, cell: stateOf },
      ]}
    />
  );
}
