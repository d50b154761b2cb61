import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFailureText, type Failure } from '../../hooks';
import { SPACE } from '../../themes';
import { Banner } from '../feedback';
import { Loaded, LoadingState } from '../states';

interface PagedListProps<Page, Item> {
  query: {
    currentData?: { pages: Page[] };
    error?: Failure;
    isFetching: boolean;
    hasNextPage: boolean;
    refetch: () => unknown;
    fetchNextPage: () => unknown;
  };
  itemsOf: (page: Page) => Item[];
  empty: ReactElement;
  children: (item: Item) => ReactElement;
}

/** A list from the server that loads its next page as the end comes near. */
export function PagedList<Page, Item extends { id: string }>({
  query,
  itemsOf,
  empty,
  children,
}: PagedListProps<Page, Item>) {
  const { t } = useTranslation();
  const failureText = useFailureText();
  const foot = query.error ? (
    <Banner
      tone="red"
      message={failureText(query.error)}
      action={{
        label: t('common.retry'),
        onPress: query.hasNextPage ? query.fetchNextPage : query.refetch,
      }}
    />
  ) : query.hasNextPage ? (
    <LoadingState />
  ) : null;

  return (
    <Loaded query={query}>
      {({ pages }) => {
        const items = pages.flatMap(itemsOf);
        return items.length === 0 ? (
          empty
        ) : (
          <FlashList
            data={items}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => (
              <View style={styles.item}>{children(item)}</View>
            )}
            onEndReached={() => query.hasNextPage && query.fetchNextPage()}
            ListFooterComponent={foot}
            // A new first row should come into view, not be added above it.
            maintainVisibleContentPosition={{ disabled: true }}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            tabIndex={0}
            contentContainerStyle={styles.list}
          />
        );
      }}
    </Loaded>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.sm },
  item: { paddingBottom: SPACE.sm },
});
