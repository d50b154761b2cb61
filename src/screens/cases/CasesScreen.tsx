import { FlashList, type ListRenderItem } from '@shopify/flash-list';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Column,
  EmptyState,
  ErrorState,
  IconButton,
  ListCell,
  LoadingState,
  Screen,
  SearchField,
} from '../../components';
import { useOnline } from '../../hooks';
import {
  selectHasPulled,
  selectShownCases,
  selectSyncStatus,
  useAppSelector,
  useField,
} from '../../redux';
import type { ApiFailure } from '../../services';
import { SPACE } from '../../themes';
import { CaseListRow } from './CaseListRow';
import { CaseOrderChoice } from './CaseOrderChoice';
import { Notices } from './Notices';
import { RefusedVisits } from './RefusedVisits';
import { useCaseOrder } from './useCaseOrder';
import { useCaseRows, type CaseRow } from './useCaseRows';
import { Workload } from './Workload';

interface Refresh {
  /** Why the last one failed. */
  failure: ApiFailure | null;
  refreshing: boolean;
  onRefresh: () => void;
}

export function CasesScreen() {
  const { t } = useTranslation();
  const { outbox } = useField();
  const hasPulled = useAppSelector(selectHasPulled);
  const failure = useAppSelector(state => selectSyncStatus(state).pullFailure);
  const [refreshing, setRefreshing] = useState(false);
  const Content = hasPulled ? CaseList : FirstLoad;

  function refresh() {
    setRefreshing(true);
    void outbox.refresh().then(() => setRefreshing(false));
  }

  return (
    <Screen
      scroll={false}
      title={t('common.tabs.Cases')}
      actions={
        <IconButton
          icon={RefreshCw}
          label={t('common.refresh')}
          busy={refreshing}
          onPress={refresh}
        />
      }
    >
      <Content failure={failure} refreshing={refreshing} onRefresh={refresh} />
    </Screen>
  );
}

function FirstLoad({ failure, refreshing, onRefresh }: Refresh) {
  const online = useOnline();
  return refreshing || (online && !failure) ? (
    <LoadingState />
  ) : (
    <ErrorState failure={failure ?? { kind: 'network' }} onRetry={onRefresh} />
  );
}

const renderRow: ListRenderItem<CaseRow> = ({ item }) => (
  <CaseListRow row={item} />
);

// FlashList would otherwise follow a case to its new place when the order changes.
const STAY_PUT = { disabled: true };
// As on a phone. In a browser FlashList would draw twice as far beyond the screen.
const DRAW_AHEAD = 250;

function CaseList({ failure, refreshing, onRefresh }: Refresh) {
  const { t } = useTranslation();
  const cases = useAppSelector(selectShownCases);
  const [query, setQuery] = useState('');
  const [scrolled, setScrolled] = useState(false);
  const order = useCaseOrder();
  const rows = useCaseRows(cases, query, order.from);
  const lack = cases.length === 0 ? 'empty' : 'noMatch';
  // A search puts the rest away, so that its results show above the keyboard.
  const browsing = query === '' || cases.length === 0;

  return (
    <FlashList
      data={rows}
      renderItem={renderRow}
      CellRendererComponent={ListCell}
      keyExtractor={row => row.key}
      getItemType={row => row.type}
      refreshing={refreshing}
      onRefresh={onRefresh}
      // At the top, FlashList draws the header's height beyond the screen in any case.
      drawDistance={scrolled ? DRAW_AHEAD : 0}
      onScroll={() => setScrolled(true)}
      maintainVisibleContentPosition={STAY_PUT}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.list}
      ListHeaderComponent={
        <Column gap="md">
          {browsing && <Notices failure={failure} />}
          {cases.length > 0 && (
            <>
              {browsing && <Workload cases={cases} />}
              <SearchField
                label={t('cases.search')}
                value={query}
                onChange={setQuery}
              />
              {browsing && <CaseOrderChoice {...order} />}
            </>
          )}
        </Column>
      }
      ListFooterComponent={RefusedVisits}
      ListEmptyComponent={
        <EmptyState
          icon={lack === 'empty' ? ClipboardCheck : SearchX}
          title={t(`cases.${lack}.title`)}
          message={t(`cases.${lack}.message`)}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, padding: SPACE.lg, paddingTop: SPACE.xs },
});
