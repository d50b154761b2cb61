import { ANY_OPEN } from '@doorproof/domain';
import { useTranslation } from 'react-i18next';
import {
  Column,
  Loaded,
  RefreshButton,
  Row,
  Screen,
  StaleBanner,
} from '../../components';
import {
  AddCaseButtons,
  useCaseColumns,
  WorkloadCard,
} from '../../components/case-lists';
import { useDates, useRefetchOnReturn, useWide } from '../../hooks';
import { useGetTodayQuery } from '../../redux/queries/case-queries';
import type { TabProps } from '../../types/routes';
import { Shortlist } from './Shortlist';
import { TeamLoad } from './TeamLoad';

const SHORTLIST_WIDTH = 420;

export function TodayScreen({ navigation }: TabProps<'Today'>) {
  const { t } = useTranslation();
  const dates = useDates();
  const wide = useWide();
  const { customer, executive, due, findings, moved, status } =
    useCaseColumns();
  const query = useGetTodayQuery({});
  useRefetchOnReturn(query.refetch);

  const listDue = (open?: string) =>
    navigation.navigate('Cases', {
      status: ANY_OPEN,
      sort: 'dueDate',
      order: 'asc',
      open,
    });

  return (
    <Screen
      title={t('desk.today.title', {
        date: dates.shortDate(query.data?.date ?? dates.today),
      })}
      width="full"
      actions={
        <>
          <RefreshButton busy={query.isFetching} />
          {wide && <AddCaseButtons />}
        </>
      }
    >
      <Loaded query={query}>
        {today => (
          <>
            <StaleBanner query={query} />
            <WorkloadCard today={today} />
            <Row wrap gap="lg" align="flex-start">
              <Column basis={SHORTLIST_WIDTH}>
                <Shortlist
                  title={t('desk.today.due')}
                  none={t('desk.today.noneDue')}
                  query={{
                    status: ANY_OPEN,
                    dueTo: today.date,
                    sort: 'dueDate',
                  }}
                  columns={[customer, executive, due, status]}
                  onOpen={listDue}
                />
              </Column>
              <Column basis={SHORTLIST_WIDTH}>
                <Shortlist
                  title={t('desk.today.waiting')}
                  none={t('review.queue.empty.message')}
                  query={{ status: 'submitted', sort: 'statusChangedAt' }}
                  columns={[customer, findings, moved, executive]}
                  onOpen={open => navigation.navigate('Review', { open })}
                />
              </Column>
            </Row>
            <TeamLoad
              executives={today.executives}
              onOpen={({ id }) =>
                navigation.navigate('Cases', {
                  assigneeId: id,
                  status: ANY_OPEN,
                })
              }
            />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
