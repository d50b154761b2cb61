import { isOpen, type Case } from '@doorproof/domain';
import { useTranslation } from 'react-i18next';
import { useDates, useTerms } from '../../hooks';
import type { CaseFilters } from '../../types/routes';
import { StatusChip } from '../chips';
import { Row } from '../layout';
import type { TableColumn } from '../tables';
import { Text } from '../text';
import { CaseMarks } from './CaseMarks';

type CaseColumn = TableColumn<Case, NonNullable<CaseFilters['sort']>>;

/** The columns that a table of cases chooses from. */
export function useCaseColumns() {
  const { t } = useTranslation();
  const terms = useTerms();
  const dates = useDates();

  return {
    customer: {
      title: t('field.customer'),
      sortKey: 'customerName',
      width: 170,
      grow: 6,
      cell: item => (
        <TwoLines first={item.customerName} second={item.address} />
      ),
    },
    status: {
      title: t('desk.column.status'),
      width: 144,
      optional: true,
      cell: item => <StatusChip status={item.status} />,
    },
    due: {
      title: t('desk.column.due'),
      sortKey: 'dueDate',
      width: 84,
      grow: 1,
      optional: true,
      cell: item => (
        <>
          <Text variant="small">{dates.shortDate(item.dueDate)}</Text>
          {isOpen(item.status) && item.dueDate < dates.today && (
            <Text variant="caption" tone="red">
              {t('cases.summary.overdue')}
            </Text>
          )}
        </>
      ),
    },
    reference: {
      title: t('field.reference'),
      sortKey: 'reference',
      width: 116,
      grow: 1,
      optional: true,
      cell: item => (
        <TwoLines
          first={item.reference}
          second={terms(`visitType.${item.visitType}`)}
        />
      ),
    },
    executive: {
      title: t('field.assigneeId'),
      width: 130,
      grow: 1,
      optional: true,
      cell: item => item.assigneeName,
    },
    findings: {
      title: t('desk.column.findings'),
      width: 192,
      optional: true,
      cell: item => (
        <Row wrap gap="xs">
          <CaseMarks item={item} brief />
        </Row>
      ),
    },
    moved: {
      title: t('desk.column.moved'),
      sortKey: 'statusChangedAt',
      width: 108,
      grow: 1,
      optional: true,
      cell: item => (
        <Text variant="caption" tone="muted">
          {dates.ago(item.statusChangedAt)}
        </Text>
      ),
    },
    client: {
      title: t('field.client'),
      width: 170,
      grow: 1,
      optional: true,
      cell: item => (
        <TwoLines first={item.client} second={item.clientReference} />
      ),
    },
  } satisfies Record<string, CaseColumn>;
}

function TwoLines({
  first,
  second,
}: Record<'first' | 'second', string | null>) {
  return (
    <>
      <Text variant="label" numberOfLines={1}>
        {first}
      </Text>
      <Text variant="caption" tone="muted" numberOfLines={1}>
        {second}
      </Text>
    </>
  );
}
