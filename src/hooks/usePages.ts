import { useEffect, useMemo } from 'react';
import type { Failure } from './useFailureText';

interface Progress<Page> {
  data?: { pages: Page[] };
  error?: Failure;
  hasNextPage: boolean;
}

interface PagesQuery<Page> extends Progress<Page> {
  currentData?: unknown;
  originalArgs?: unknown;
  isFetching: boolean;
  isFetchingNextPage: boolean;
  refetch: () => Promise<unknown>;
  fetchNextPage: () => Promise<Progress<Page>>;
}

export interface Pages<Item> {
  query: PagesQuery<unknown>;
  items: Item[];
  /** These are the last search's items. They stay while the next loads, so that the list does not blink. */
  outdated: boolean;
  /** Changes with the search, and not with its results. */
  searchKey: string;
  loadMore: () => void;
  loadUpTo: (most: number) => Promise<Item[]>;
}

type PageOf<Field extends string> = Record<Field, { id: string }[]>;

function itemsOf<Field extends string, Page extends PageOf<Field>>(
  data: Progress<Page>['data'],
  field: Field,
): Page[Field][number][] {
  const items = data?.pages.flatMap(page => page[field]) ?? [];
  // An item that changes between two pages can be on both.
  return [...new Map(items.map(item => [item.id, item])).values()];
}

/** A list that the server gives a page at a time, under `field`. It loads the first `eager` items unasked. */
export function usePages<Field extends string, Page extends PageOf<Field>>(
  query: PagesQuery<Page>,
  field: Field,
  eager = 0,
): Pages<Page[Field][number]> {
  const { error, hasNextPage, isFetching, fetchNextPage } = query;
  const outdated = query.currentData === undefined;
  const data = outdated && error ? undefined : query.data;
  const items = useMemo(() => itemsOf(data, field), [data, field]);
  const canLoad = hasNextPage && !isFetching && !outdated;
  const wantsMore = canLoad && !error && items.length < eager;

  useEffect(() => {
    if (wantsMore) {
      void fetchNextPage();
    }
  }, [wantsMore, items, fetchNextPage]);

  return {
    query: { ...query, currentData: data },
    items,
    outdated,
    searchKey: JSON.stringify(query.originalArgs),
    loadMore: () => void (canLoad && fetchNextPage()),
    async loadUpTo(most) {
      let loaded: Progress<Page> = { data, hasNextPage };
      while (
        loaded.hasNextPage &&
        !loaded.error &&
        itemsOf(loaded.data, field).length < most
      ) {
        loaded = await fetchNextPage();
      }
      return itemsOf(loaded.data, field).slice(0, most);
    },
  };
}
