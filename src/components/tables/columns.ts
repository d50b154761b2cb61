import type { ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
import { SPACE } from '../../themes';

export interface TableColumn<Item, SortKey extends string = never> {
  title: string;
  /** The least room that it needs. */
  width: number;
  /** Its share of any spare room. */
  grow?: number;
  /** Left out, last first, when the table is too narrow for every column. */
  optional?: boolean;
  numeric?: boolean;
  sortKey?: SortKey;
  /** A string or a number is drawn as plain text. */
  cell: (item: Item) => ReactNode;
}

export interface Sorting<SortKey extends string> {
  sort: SortKey;
  order: 'asc' | 'desc';
}

type Measures = Pick<
  TableColumn<never>,
  'width' | 'grow' | 'optional' | 'numeric'
>;

export function fitColumns<Column extends Measures>(
  columns: readonly Column[],
  room: number,
): readonly Column[] {
  const needed = columns.reduce((sum, { width }) => sum + width, 0);
  const spare = columns.filter(({ optional }) => optional).at(-1);
  return needed > room && spare
    ? fitColumns(
        columns.filter(column => column !== spare),
        room,
      )
    : columns;
}

export const cellStyle = ({
  width,
  grow = 0,
  numeric,
}: Measures): ViewStyle => ({
  flexBasis: width,
  flexGrow: grow,
  flexShrink: 1,
  alignItems: numeric ? 'flex-end' : 'stretch',
  justifyContent: 'center',
  paddingHorizontal: SPACE.md,
});
