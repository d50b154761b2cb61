import { ANY_OPEN, type ApiReply } from '@doorproof/domain';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { CaseFilters, TabProps } from '../../types/routes';
import { SummaryCard } from '../cards';

interface WorkloadCardProps {
  today: ApiReply<'getToday'>;
}

/** The day's figures. Each leads to the cases that it counts. */
export function WorkloadCard({ today }: WorkloadCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation<TabProps<'Cases'>['navigation']>();
  const listing = (filters: CaseFilters) => () =>
    navigation.navigate('Cases', filters);

  return (
    <SummaryCard
      figures={[
        {
          label: t('cases.summary.overdue'),
          value: today.overdue,
          tone: today.overdue > 0 ? 'red' : 'green',
          onPress: listing({ due: 'overdue' }),
        },
        {
          label: t('common.due.today'),
          value: today.dueToday,
          onPress: listing({ due: 'today' }),
        },
        {
          label: t('desk.load.open'),
          value: today.open,
          onPress: listing({ status: ANY_OPEN }),
        },
        {
          label: t('desk.load.toReview'),
          value: today.waitingForReview,
          onPress: () => navigation.navigate('Review'),
        },
      ]}
    />
  );
}
