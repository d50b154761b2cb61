import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from '../layout';

interface ListWithPaneProps {
  pane: ReactNode;
  /** What the list keeps of the width while the pane is open. */
  listWidth: `${number}%`;
  children: ReactNode;
}

export function ListWithPane({ pane, listWidth, children }: ListWithPaneProps) {
  return (
    <View style={styles.split}>
      <View style={pane ? [styles.beside, { width: listWidth }] : styles.alone}>
        {children}
      </View>
      {pane && <Divider upright />}
      {pane}
    </View>
  );
}

const styles = StyleSheet.create({
  split: { flex: 1, flexDirection: 'row' },
  alone: { flex: 1 },
  beside: { minWidth: 290 },
});
