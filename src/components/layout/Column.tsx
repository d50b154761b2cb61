import {
  StyleSheet,
  View,
  type FlexAlignType,
  type ViewProps,
} from 'react-native';
import { SPACE, type Space } from '../../themes';

interface ColumnProps extends ViewProps {
  gap?: Space;
  align?: FlexAlignType;
  /** Takes the room that its siblings leave. */
  grow?: boolean;
  /** In a wrapping row, it grows from this width, or else takes a line of its own. */
  basis?: number;
}

export function Column({
  gap,
  align,
  grow,
  basis,
  style,
  ...rest
}: ColumnProps) {
  return (
    <View
      style={[
        { gap: gap && SPACE[gap], alignItems: align },
        grow && styles.grow,
        basis !== undefined && [styles.flexible, { flexBasis: basis }],
        style,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  grow: { flex: 1 },
  flexible: { flexGrow: 1, flexShrink: 1 },
});
