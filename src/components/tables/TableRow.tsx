import { useState, type ReactNode, type Ref } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks';
import { SIZE, SPACE, tint } from '../../themes';
import { Touchable } from '../buttons';
import { Text } from '../text';
import { cellStyle, type TableColumn } from './columns';

interface TableRowProps<Item> {
  item: Item;
  columns: readonly TableColumn<Item, string>[];
  checkbox?: ReactNode;
  current: boolean;
  /** Given to the row that is current, or was last. */
  buttonRef?: Ref<View>;
  onOpen?: (item: Item) => unknown;
}

const drawn = (content: ReactNode) =>
  typeof content === 'string' || typeof content === 'number' ? (
    <Text variant="small" numberOfLines={2}>
      {content}
    </Text>
  ) : (
    content
  );

/** A pointer opens it anywhere. Its first cell is the button that keys and screen readers find. */
export function TableRow<Item>({
  item,
  columns,
  checkbox,
  current,
  buttonRef,
  onOpen,
}: TableRowProps<Item>) {
  const { colors } = useTheme();
  const [hovered, setHovered] = useState(false);
  const open = onOpen && (() => onOpen(item));

  return (
    <Pressable
      role="row"
      accessible={false}
      tabIndex={-1}
      onPress={open}
      onPointerEnter={() => setHovered(true)}
      onPointerLeave={() => setHovered(false)}
      style={({ pressed }) => [
        styles.row,
        !open && styles.inert,
        { borderColor: colors.separator },
        (hovered || pressed) && { backgroundColor: colors.quietCard },
        current && { backgroundColor: tint(colors.primary) },
      ]}
    >
      {checkbox && (
        <View role="cell" style={styles.middle}>
          {checkbox}
        </View>
      )}
      {columns.map((column, index) => (
        <View key={column.title} role="cell" style={cellStyle(column)}>
          {index === 0 && open ? (
            <Touchable
              ref={buttonRef}
              aria-current={current}
              onPress={open}
              style={styles.middle}
            >
              {drawn(column.cell(item))}
            </Touchable>
          ) : (
            drawn(column.cell(item))
          )}
        </View>
      ))}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZE.input,
    flexDirection: 'row',
    paddingVertical: SPACE.xs,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  inert: { cursor: 'auto' },
  middle: { minHeight: SIZE.touch, justifyContent: 'center' },
});
