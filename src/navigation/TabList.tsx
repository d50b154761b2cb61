import { StyleSheet, View } from 'react-native';
import { SPACE } from '../themes';
import { TabButton } from './TabButton';
import { useTabCounts, useTabNames, type TabName } from './useTabs';

interface TabListProps {
  rail?: boolean;
  /** The first tab, when none is named. */
  current: string | undefined;
  onPress: (name: TabName) => void;
}

export function TabList({ rail = false, current, onPress }: TabListProps) {
  const names = useTabNames();
  const counts = useTabCounts();
  return (
    <View role="tablist" style={rail ? styles.down : styles.across}>
      {names.map(name => (
        <TabButton
          key={name}
          name={name}
          rail={rail}
          selected={name === (current ?? names[0])}
          count={counts[name] ?? 0}
          onPress={() => onPress(name)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  across: { flexDirection: 'row' },
  down: { gap: SPACE.xs, paddingHorizontal: SPACE.md },
});
