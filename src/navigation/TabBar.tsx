import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Logo, Row, Text } from '../components';
import { useTheme, useWide } from '../hooks';
import { SPACE, WIDTH } from '../themes';
import type { TabRoutes } from '../types/routes';
import { TabButton } from './TabButton';

/** Along the foot of a phone, and a rail down the side of a wide screen. */
export function TabBar({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const rail = useWide();

  return (
    <View
      role="navigation"
      style={[
        rail
          ? [styles.rail, { paddingTop: insets.top }]
          : [styles.bar, { paddingRight: insets.right }],
        {
          paddingBottom: insets.bottom,
          paddingLeft: insets.left,
          backgroundColor: colors.tabBar,
          borderColor: colors.separator,
        },
      ]}
    >
      {rail && (
        <Row aria-hidden style={styles.brand}>
          <Logo size={32} />
          <Text variant="heading">{t('common.appName')}</Text>
        </Row>
      )}
      <View role="tablist" style={rail ? styles.railTabs : styles.barTabs}>
        {state.routes.map((route, index) => (
          <TabButton
            key={route.key}
            name={route.name as keyof TabRoutes}
            rail={rail}
            selected={index === state.index}
            count={Number(descriptors[route.key]?.options.tabBarBadge ?? 0)}
            onPress={() => {
              navigation.emit({
                type: 'tabPress',
                target: route.key,
                canPreventDefault: true,
              });
              navigation.navigate(route.name, route.params);
            }}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: StyleSheet.hairlineWidth },
  barTabs: { flexDirection: 'row' },
  rail: { width: WIDTH.rail, borderRightWidth: StyleSheet.hairlineWidth },
  railTabs: { gap: SPACE.xs, paddingHorizontal: SPACE.md },
  brand: { padding: SPACE.xl },
});
