import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { PinMap } from '../../components/maps';
import { RADIUS } from '../../themes';

export function DotMap(props: ComponentProps<typeof PinMap>) {
  return (
    <View style={styles.frame}>
      <PinMap dots {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    minHeight: 200,
    overflow: 'hidden',
    borderRadius: RADIUS.sm,
  },
});
