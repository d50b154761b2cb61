import { StyleSheet, View } from 'react-native';
import { Row, Text } from '../../../components';
import { useSeriesColor } from '../../../components/maps';
import { RADIUS, SIZE } from '../../../themes';
import type { Member } from '../useAllocation';

/** An executive's name, after the colour of their dots on the map. */
export function MemberName({ name, series }: Member) {
  const colorOf = useSeriesColor();
  return (
    <Row style={styles.shrinks}>
      <View style={[styles.dot, { backgroundColor: colorOf(series) }]} />
      <Text variant="label">{name}</Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  dot: {
    width: SIZE.smallIcon,
    height: SIZE.smallIcon,
    borderRadius: RADIUS.pill,
  },
  shrinks: { flexShrink: 1 },
});
