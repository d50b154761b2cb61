import type { ReactElement } from 'react';
import { useWide, type Pages } from '../../hooks';
import { Table, type TableColumn } from '../tables';
import { CardList } from './CardList';

interface TableOrCardsProps<Item> {
  label: string;
  pages: Pages<Item>;
  columns: readonly TableColumn<Item>[];
  onOpen?: (item: Item) => void;
  renderCard: (item: Item) => ReactElement;
}

export function TableOrCards<Item extends { id: string }>({
  pages,
  renderCard,
  ...table
}: TableOrCardsProps<Item>) {
  return useWide() ? (
    <Table
      {...table}
      scroll
      scrollKey={pages.searchKey}
      rows={pages.items}
      keyOf={({ id }) => id}
      onEndReached={pages.loadMore}
    />
  ) : (
    <CardList pages={pages} renderCard={renderCard} />
  );
}
