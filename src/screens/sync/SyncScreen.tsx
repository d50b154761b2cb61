import CloudCheck from 'lucide-react-native/icons/cloud-check';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  Button,
  EmptyState,
  OfflineBanner,
  Screen,
  Text,
} from '../../components';
import { useDates, useFailureText, useOnline } from '../../hooks';
import {
  selectDamagedCount,
  selectOutbox,
  selectSyncStatus,
  useAppSelector,
  useField,
  type OutboxItem,
} from '../../redux';
import { OutboxCard } from './OutboxCard';

// Sending and waiting rank alike, so that no card jumps as its turn comes.
const RANKS: Record<OutboxItem['state'], number> = {
  failed: 0,
  sending: 1,
  waiting: 1,
  delivered: 2,
};

export function SyncScreen() {
  const { t } = useTranslation();
  const dates = useDates();
  const failureText = useFailureText();
  const { outbox } = useField();
  const online = useOnline();
  const { pulling, lastSyncAt, pullFailure } = useAppSelector(selectSyncStatus);

  return (
    <Screen
      title={t('common.tabs.Sync')}
      footer={
        <>
          <Text variant="small" tone="muted" centred>
            {lastSyncAt === null
              ? t('sync.never')
              : t('sync.last', { time: dates.dateTime(lastSyncAt) })}
          </Text>
          <Button
            icon={RefreshCw}
            label={t('sync.now')}
            busy={pulling}
            onPress={outbox.syncNow}
          />
        </>
      }
    >
      <OfflineBanner message={t('sync.offline')} />
      {online && pullFailure && (
        <Banner
          tone="amber"
          title={t('sync.failed')}
          message={failureText(pullFailure)}
        />
      )}
      <Outbox />
    </Screen>
  );
}

function Outbox() {
  const { t } = useTranslation();
  const items = [...useAppSelector(selectOutbox)].sort(
    (one, other) => RANKS[one.state] - RANKS[other.state],
  );
  const damaged = useAppSelector(selectDamagedCount);

  return (
    <>
      {damaged > 0 && (
        <Banner tone="red" message={t('sync.damaged', { count: damaged })} />
      )}
      {items.map(item => (
        <OutboxCard key={item.visit.id} item={item} />
      ))}
      {items.length + damaged === 0 && (
        <EmptyState
          icon={CloudCheck}
          title={t('sync.empty.title')}
          message={t('sync.empty.message')}
        />
      )}
    </>
  );
}
