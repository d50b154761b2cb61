import { ACTIVITY_KINDS, type Activity } from '@doorproof/domain';
import ListFilter from 'lucide-react-native/icons/list-filter';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Dropdown,
  EmptyState,
  IconButton,
  OfflineBanner,
  PagedList,
  Screen,
  Toolbar,
} from '../../components';
import { useListActivityInfiniteQuery } from '../../redux/queries/user-queries';
import { ActivityCard } from './ActivityCard';

export function ActivityScreen() {
  const { t } = useTranslation();
  const [kind, setKind] = useState<Activity['kind']>();
  const log = useListActivityInfiniteQuery({ query: { kind } });

  return (
    <Screen
      title={t('users.activity.title')}
      scroll={false}
      actions={
        <IconButton
          icon={RefreshCw}
          label={t('common.refresh')}
          busy={log.isFetching}
          onPress={log.refetch}
        />
      }
    >
      <Toolbar>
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
        {log.currentData && <OfflineBanner />}
      </Toolbar>
      <PagedList
        query={log}
        itemsOf={page => page.activity}
        empty={
          <EmptyState
            icon={ScrollText}
            title={t('users.activity.none.title')}
            message={t('users.activity.none.message')}
          />
        }
      >
        {activity => <ActivityCard activity={activity} />}
      </PagedList>
    </Screen>
  );
}
