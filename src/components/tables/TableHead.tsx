import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks';
import { SIZE, SPACE } from '../../themes';
import { Touchable } from '../buttons';
import { Icon } from '../icons';
import { Text } from '../text';
import { cellStyle, type Sorting, type TableColumn } from './columns';

export interface SortProps<SortKey extends string> {
  sorting?: Sorting<SortKey>;
  onSort?: (sorting: Sorting<SortKey>) => void;
}

interface TableHeadProps<
  Item,
  SortKey extends string,
> extends SortProps<SortKey> {
  columns: readonly TableColumn<Item, SortKey>[];
  checkbox?: ReactNode;
}

const ORDERS = {
  asc: { spoken: 'ascending', icon: ArrowUp, tone: 'text', next: 'desc' },
  desc: { spoken: 'descending', icon: ArrowDown, tone: 'text', next: 'asc' },
  none: { spoken: undefined, icon: ChevronsUpDown, tone: 'muted', next: 'asc' },
} as const;

export function TableHead<Item, SortKey extends string>({
  columns,
  checkbox,
  sorting,
  onSort,
}: TableHeadProps<Item, SortKey>) {
  const { colors } = useTheme();
  return (
    <View
      role="row"
      style={[styles.head, { backgroundColor: colors.quietCard }]}
    >
      {checkbox && <View role="cell">{checkbox}</View>}
      {columns.map(column => {
        const { title, sortKey } = column;
        const { spoken, icon, tone, next } =
          ORDERS[sorting && sorting.sort === sortKey ? sorting.order : 'none'];
        const words = (
          <Text variant="caption" tone={tone}>
            {title}
          </Text>
        );
        return (
          <View
            key={title}
            role="columnheader"
            aria-sort={spoken}
            style={cellStyle(column)}
          >
            {sortKey && onSort ? (
              <Touchable
                onPress={() => onSort({ sort: sortKey, order: next })}
                style={styles.sorter}
              >
                {words}
                <Icon icon={icon} tone={tone} size={SIZE.smallIcon} />
              </Touchable>
            ) : (
              words
            )}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  head: { minHeight: SIZE.touch, flexDirection: 'row' },
  sorter: {
    minHeight: SIZE.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    outlineOffset: -2,
  },
});
