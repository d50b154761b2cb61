import { ACTIVITY_KINDS, type Activity } from '@doorproof/domain';
import ListFilter from 'lucide-react-native/icons/list-filter';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Dropdown,
  EmptyState,
  PagedList,
  RefreshButton,
  Screen,
  TableOrCards,
} from '../../components';
import { usePages } from '../../hooks';
import { useListActivityInfiniteQuery } from '../../redux/queries/user-queries';
import { ActivityCard, useActivityColumns } from './ActivityEntry';

export function ActivityScreen() {
  const { t } = useTranslation();
  const [kind, setKind] = useState<Activity['kind']>();
  const columns = useActivityColumns();
  const log = usePages(
    useListActivityInfiniteQuery({ query: { kind } }),
    'activity',
  );
  const kindFilter = (
    <Dropdown
      label={t('users.activity.filter')}
      labelHidden
      icon={ListFilter}
      options={[undefined, ...ACTIVITY_KINDS].map(value => ({
        value,
        label: t(`users.activity.kind.${value ?? 'all'}`),
      }))}
      value={kind}
      onChange={setKind}
    />
  );

  return (
    <Screen
      title={t('users.activity.title')}
      width="broad"
      scroll={false}
      actions={<RefreshButton busy={log.query.isFetching} />}
    >
      <PagedList
        pages={log}
        toolbar={kindFilter}
        empty={
          <EmptyState
            icon={ScrollText}
            title={t('users.activity.none.title')}
            message={t('users.activity.none.message')}
          />
        }
      >
        <TableOrCards
          label={t('users.activity.title')}
          pages={log}
          columns={columns}
          renderCard={activity => <ActivityCard activity={activity} />}
        />
      </PagedList>
    </Screen>
  );
}
