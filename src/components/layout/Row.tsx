import {
  StyleSheet,
  View,
  type FlexAlignType,
  type ViewProps,
} from 'react-native';
import { SPACE, type Space } from '../../themes';

interface RowProps extends ViewProps {
  gap?: Space;
  align?: FlexAlignType;
  wrap?: boolean;
  /** Pushes the children to the two ends. */
  spread?: boolean;
}

export function Row({
  gap = 'sm',
  align = 'center',
  wrap,
  spread,
  style,
  ...rest
}: RowProps) {
  return (
    <View
      style={[
        styles.row,
        { gap: SPACE[gap], alignItems: align },
        wrap && styles.wrap,
        spread && styles.spread,
        style,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
});
