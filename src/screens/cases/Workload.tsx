import { awaitsVisit, type Case } from '@doorproof/domain';
import { useTranslation } from 'react-i18next';
import { SummaryCard } from '../../components';
import { useDates } from '../../hooks';

interface WorkloadProps {
  cases: readonly Case[];
}

export function Workload({ cases }: WorkloadProps) {
  const { t } = useTranslation();
  const { today } = useDates();
  const toVisit = cases.filter(({ status }) => awaitsVisit(status));
  const dueToday = toVisit.filter(({ dueDate }) => dueDate === today).length;
  const overdue = toVisit.filter(({ dueDate }) => dueDate < today).length;
  return (
    <SummaryCard
      figures={[
        { label: t('cases.summary.toVisit'), value: toVisit.length },
        { label: t('cases.summary.dueToday'), value: dueToday },
        {
          label: t('cases.summary.overdue'),
          value: overdue,
          tone: overdue > 0 ? 'red' : 'green',
        },
      ]}
    />
  );
}
