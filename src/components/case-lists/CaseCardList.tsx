import type { Case } from '@doorproof/domain';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CaseSearch } from '../../hooks';
import { SPACE } from '../../themes';
import { LoadingState } from '../states';

interface CaseCardListProps {
  search: CaseSearch;
  header?: ReactElement;
  /** The case to keep in view. */
  currentId?: string;
  renderCard: (item: Case) => ReactElement;
}

export function CaseCardList({
  search: { query, cases, loadMore },
  header,
  currentId,
  renderCard,
}: CaseCardListProps) {
  const list = useRef<FlashListRef<Case>>(null);
  const [refreshing, setRefreshing] = useState(false);
  const index = cases.findIndex(({ id }) => id === currentId);

  useEffect(() => {
    if (index >= 0) {
      void list.current?.scrollToIndex({ index, viewPosition: 0.5 });
    }
  }, [index]);

  function refresh() {
    setRefreshing(true);
    void query.refetch().then(() => setRefreshing(false));
  }

  return (
    <FlashList
      ref={list}
      data={cases}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <View style={styles.spaced}>{renderCard(item)}</View>
      )}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.spaced}
      ListFooterComponent={query.isFetchingNextPage ? <LoadingState /> : null}
      // Otherwise a new case would arrive above the top, out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      refreshing={refreshing}
      onRefresh={refresh}
      onEndReached={loadMore}
    />
  );
}

const styles = StyleSheet.create({ spaced: { paddingBottom: SPACE.sm } });
