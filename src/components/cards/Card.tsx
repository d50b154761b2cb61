import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from '../../hooks';
import { RADIUS, SPACE, type Tone } from '../../themes';
import { Touchable } from '../buttons';
import { Text } from '../text';

interface CardProps {
  title?: string;
  quiet?: boolean;
  /** No padding or gaps, for rows that reach its edges. */
  flush?: boolean;
  /** The colour of a bar down the left edge. */
  bar?: Tone;
  selected?: boolean;
  onPress?: () => unknown;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({
  title,
  quiet,
  flush,
  bar,
  selected,
  onPress,
  style,
  children,
}: CardProps) {
  const { colors } = useTheme();
  const Surface = onPress ? Touchable : View;
  return (
    <Surface
      {...(onPress && { onPress: () => onPress(), 'aria-current': selected })}
      style={[
        styles.card,
        !flush && styles.padded,
        quiet
          ? { backgroundColor: colors.quietCard, borderColor: colors.quietCard }
          : { backgroundColor: colors.card, borderColor: colors.cardEdge },
        selected && { borderColor: colors.green },
        style,
      ]}
    >
      {bar && <View style={[styles.bar, { backgroundColor: colors[bar] }]} />}
      {title !== undefined && (
        <Text role="heading" aria-level={2} variant="strong">
          {title}
        </Text>
      )}
      {children}
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: {
    overflow: 'hidden',
    borderRadius: RADIUS.sm,
    borderWidth: 1,
    outlineOffset: -2,
  },
  padded: { gap: SPACE.md, padding: SPACE.lg },
  bar: { position: 'absolute', top: 0, bottom: 0, left: 0, width: 5 },
});
