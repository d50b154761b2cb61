import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../themes';

/** Centres what stands in for a screen's content. */
export function StateFrame({ children }: PropsWithChildren) {
  return <View style={styles.frame}>{children}</View>;
}

const styles = StyleSheet.create({
  frame: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.lg,
    padding: SPACE.xxl,
  },
});
