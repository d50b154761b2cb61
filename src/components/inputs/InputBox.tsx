import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks';
import { RADIUS, SIZE, SPACE } from '../../themes';
import { Icon } from '../icons';

interface InputBoxProps {
  icon?: LucideIcon;
  active?: boolean;
  invalid: boolean;
  compact?: boolean;
  children: ReactNode;
}

export function InputBox({
  icon,
  active,
  invalid,
  compact,
  children,
}: InputBoxProps) {
  const { colors } = useTheme();
  const calmEdge = active ? colors.green : colors.outline;
  const edge = invalid ? colors.red : calmEdge;
  return (
    <View
      style={[
        styles.box,
        compact && styles.compact,
        active && styles.active,
        {
          backgroundColor: colors.input,
          borderColor: edge,
          outlineColor: edge,
        },
      ]}
    >
      {icon && <Icon icon={icon} tone="muted" />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: SIZE.input,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.sm,
    borderWidth: 1,
  },
  compact: { minHeight: SIZE.touch, gap: SPACE.sm },
  active: { outlineStyle: 'solid', outlineWidth: 1 },
});
