import Check from 'lucide-react-native/icons/check';
import type { Ref } from 'react';
import { StyleSheet, type CellRendererProps, type View } from 'react-native';
import { SIZE, SPACE } from '../../themes';
import { Touchable } from '../buttons';
import { Icon } from '../icons';
import { Text } from '../text';

interface ListedOption {
  label: string;
  chosen: boolean;
  ref?: Ref<View>;
  choose: () => void;
}

export function DropdownOption({
  item,
  onLayout,
}: CellRendererProps<ListedOption>) {
  return (
    <Touchable
      ref={item.ref}
      role="menuitem"
      aria-label={item.label}
      aria-current={item.chosen}
      onLayout={onLayout}
      onPress={item.choose}
      style={styles.option}
    >
      <Text tone={item.chosen ? 'green' : 'text'}>{item.label}</Text>
      {item.chosen && <Icon icon={Check} tone="green" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    minHeight: SIZE.touch,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    outlineOffset: -2,
  },
});
