import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks';

interface DividerProps {
  upright?: boolean;
}

export function Divider({ upright }: DividerProps) {
  const { colors } = useTheme();
  return (
    <View
      style={[
        upright ? styles.upright : styles.level,
        { backgroundColor: colors.separator },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  level: { height: StyleSheet.hairlineWidth, alignSelf: 'stretch' },
  upright: { width: StyleSheet.hairlineWidth, alignSelf: 'stretch' },
});
