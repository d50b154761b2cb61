import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Pages } from '../../hooks';
import { SPACE } from '../../themes';
import { LoadingState } from '../states';
import { ListCell } from './ListCell';

interface CardListProps<Item> {
  pages: Pages<Item>;
  header?: ReactElement;
  /** The item to keep in view. */
  currentId?: string;
  renderCard: (item: Item) => ReactElement;
}

export function CardList<Item extends { id: string }>({
  pages: { query, items, searchKey, loadMore },
  header,
  currentId,
  renderCard,
}: CardListProps<Item>) {
  const list = useRef<FlashListRef<Item>>(null);
  const [refreshing, setRefreshing] = useState(false);
  const index = items.findIndex(({ id }) => id === currentId);

  useEffect(() => {
    list.current?.scrollToTop({ animated: false });
  }, [searchKey]);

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
      data={items}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <View style={styles.spaced}>{renderCard(item)}</View>
      )}
      CellRendererComponent={ListCell}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.spaced}
      ListFooterComponent={query.isFetchingNextPage ? <LoadingState /> : null}
      // Otherwise a new item would arrive above the top, out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
      refreshing={refreshing}
      onRefresh={refresh}
      onEndReached={loadMore}
    />
  );
}

const styles = StyleSheet.create({ spaced: { paddingBottom: SPACE.sm } });
