import { isApproximate, isOpen, type Case } from '@doorproof/domain';
import { useTranslation } from 'react-i18next';
import { useDates, useTerms } from '../../hooks';
import { Card } from '../cards';
import { DetailRow } from '../rows';

interface CaseDetailsCardProps {
  item: Case;
}

export function CaseDetailsCard({ item }: CaseDetailsCardProps) {
  const { t } = useTranslation();
  const terms = useTerms();
  const dates = useDates();
  const overdue = isOpen(item.status) && item.dueDate < dates.today;

  return (
    <Card title={t('review.case.details')}>
      <DetailRow label={t('desk.column.customer')} value={item.customerName} />
      <DetailRow
        label={t('caseForm.customerPhone')}
        value={item.customerPhone}
      />
      <DetailRow label={t('desk.column.executive')} value={item.assigneeName} />
      <DetailRow
        label={t('caseForm.dueDate')}
        value={overdue ? dates.due(item.dueDate) : dates.date(item.dueDate)}
        tone={overdue ? 'red' : 'text'}
      />
      <DetailRow
        label={t('review.case.pin')}
        value={terms(`precision.${item.pinPrecision}`)}
        tone={isApproximate(item.pinPrecision) ? 'amber' : 'text'}
      />
      <DetailRow label={t('caseForm.client')} value={item.client} />
      <DetailRow
        label={t('caseForm.clientReference')}
        value={item.clientReference}
      />
      <DetailRow label={t('caseForm.instructions')} value={item.instructions} />
    </Card>
  );
}
