import { useTranslation } from 'react-i18next';
import { Text } from '../../components';
import type { TableColumn } from '../../components/tables';
import { useTerms } from '../../hooks';
import type { Entry } from './entries';

/** The columns that say which case of the sheet a row is. */
export function useEntryColumns(): TableColumn<Entry>[] {
  const { t } = useTranslation();
  const terms = useTerms();
  return [
    {
      title: t('field.customer'),
      width: 170,
      grow: 1,
      cell: ({ row: { line, case: details } }) => (
        <>
          <Text variant="label" numberOfLines={1}>
            {details.customerName ?? t('intake.rows.noName')}
          </Text>
          <Text variant="caption" tone="muted">
            {details.visitType
              ? t('intake.rows.lineAndType', {
                  line,
                  type: terms(`visitType.${details.visitType}`),
                })
              : t('intake.rows.line', { line })}
          </Text>
        </>
      ),
    },
    {
      title: t('field.address'),
      width: 180,
      grow: 3,
      optional: true,
      cell: ({ row }) => row.case.address ?? '',
    },
  ];
}
