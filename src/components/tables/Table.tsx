import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSize, useTheme } from '../../hooks';
import { RADIUS, SIZE } from '../../themes';
import { Checkbox } from '../inputs';
import { fitColumns, type TableColumn } from './columns';
import { TableHead, type SortProps } from './TableHead';
import { TableRow } from './TableRow';
import { useRowFocus } from './useRowFocus';

interface Selection<Item> {
  keys: ReadonlySet<string>;
  onChange: (keys: ReadonlySet<string>) => void;
  /** What a screen reader calls the row that a checkbox selects. */
  nameOf: (item: Item) => string;
}

interface TableProps<Item, SortKey extends string> extends SortProps<SortKey> {
  label: string;
  columns: readonly TableColumn<Item, SortKey>[];
  rows: readonly Item[];
  keyOf: (item: Item) => string;
  onOpen?: (item: Item) => unknown;
  /** The row whose detail is showing. */
  currentKey?: string;
  selection?: Selection<Item>;
  /** Takes the height that is left, and scrolls its rows under the headings. */
  scroll?: boolean;
  /** The rows scroll back to their top when this changes. */
  scrollKey?: string;
  onEndReached?: () => void;
}

export function Table<Item, SortKey extends string = never>({
  label,
  columns,
  rows,
  keyOf,
  onOpen,
  currentKey,
  selection,
  scroll,
  scrollKey,
  onEndReached,
  ...sortProps
}: TableProps<Item, SortKey>) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { width, onLayout } = useSize();
  const { fontScale } = useWindowDimensions();
  const room = width - (selection ? SIZE.touch : 0);
  const fitted = fitColumns(columns, room / fontScale);

  const list = useRef<FlatList<Item>>(null);
  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollKey]);

  const bookmark = useRowFocus(currentKey);

  const renderRow = (item: Item): ReactElement => (
    <TableRow
      key={keyOf(item)}
      item={item}
      columns={fitted}
      current={keyOf(item) === currentKey}
      buttonRef={keyOf(item) === bookmark.key ? bookmark.ref : undefined}
      onOpen={onOpen}
      checkbox={
        selection && (
          <Selector
            {...selection}
            label={t('desk.table.select', { name: selection.nameOf(item) })}
            covers={[keyOf(item)]}
          />
        )
      }
    />
  );

  return (
    <View
      role="table"
      aria-label={label}
      onLayout={onLayout}
      style={[
        styles.table,
        scroll && styles.shrinks,
        { borderColor: colors.separator },
      ]}
    >
      <TableHead
        {...sortProps}
        columns={fitted}
        checkbox={
          selection && (
            <Selector
              {...selection}
              label={t('desk.table.selectAll')}
              covers={rows.map(keyOf)}
            />
          )
        }
      />
      {scroll ? (
        // FlashList recycles its rows, which would scramble their order for the Tab key.
        <FlatList
          ref={list}
          role="rowgroup"
          // Keys need something to focus before they can scroll.
          tabIndex={onOpen || selection ? undefined : 0}
          data={rows}
          keyExtractor={keyOf}
          renderItem={({ item }) => renderRow(item)}
          initialNumToRender={20}
          windowSize={5}
          onEndReached={onEndReached}
          keyboardShouldPersistTaps="handled"
        />
      ) : (
        rows.map(renderRow)
      )}
    </View>
  );
}

interface SelectorProps extends Pick<Selection<never>, 'keys' | 'onChange'> {
  label: string;
  covers: readonly string[];
}

function Selector({ label, covers, keys, onChange }: SelectorProps) {
  const selected = covers.filter(key => keys.has(key)).length;

  function select(checked: boolean) {
    const next = new Set(keys);
    covers.forEach(key => (checked ? next.add(key) : next.delete(key)));
    onChange(next);
  }

  return (
    <Checkbox
      labelHidden
      label={label}
      value={selected > 0 && (selected === covers.length || 'mixed')}
      onChange={select}
    />
  );
}

const styles = StyleSheet.create({
  table: {
    overflow: 'hidden',
    borderRadius: RADIUS.sm,
    borderWidth: StyleSheet.hairlineWidth,
  },
  shrinks: { flexShrink: 1 },
});
