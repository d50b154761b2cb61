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
      <DetailRow label={t('field.customer')} value={item.customerName} />
      <DetailRow label={t('field.customerPhone')} value={item.customerPhone} />
      <DetailRow label={t('field.assigneeId')} value={item.assigneeName} />
      <DetailRow
        label={t('field.dueDate')}
        value={overdue ? dates.due(item.dueDate) : dates.date(item.dueDate)}
        tone={overdue ? 'red' : 'text'}
      />
      <DetailRow
        label={t('field.pin')}
        value={terms(`precision.${item.pinPrecision}`)}
        tone={isApproximate(item.pinPrecision) ? 'amber' : 'text'}
      />
      <DetailRow label={t('field.client')} value={item.client} />
      <DetailRow
        label={t('field.clientReference')}
        value={item.clientReference}
      />
      <DetailRow label={t('field.instructions')} value={item.instructions} />
    </Card>
  );
}
