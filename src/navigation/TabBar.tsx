import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../hooks';
import { TabList } from './TabList';

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { colors } = useTheme();
  return (
    <View
      role="navigation"
      style={[
        styles.bar,
        {
          paddingBottom: insets.bottom,
          paddingLeft: insets.left,
          paddingRight: insets.right,
          backgroundColor: colors.tabBar,
          borderColor: colors.separator,
        },
      ]}
    >
      <TabList
        current={state.routeNames[state.index]}
        onPress={name => navigation.navigate(name, undefined, { merge: true })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: StyleSheet.hairlineWidth },
});
