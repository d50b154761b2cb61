import { useNavigation, type NavigationState } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Avatar, Column, Logo, Row, Text } from '../components';
import { useTheme, useWide } from '../hooks';
import { selectSession, useAppSelector } from '../redux';
import { SPACE, WIDTH } from '../themes';
import { TabList } from './TabList';

interface RailLayoutProps {
  state: NavigationState;
  children: ReactNode;
}

/** On a wide screen the tabs run down the side, and stay there while a screen is pushed over them. */
export function RailLayout({ state, children }: RailLayoutProps) {
  const wide = useWide();
  const tabs = state.routes.find(({ name }) => name === 'Tabs');
  return (
    <View style={styles.frame}>
      {wide && tabs && (
        <Rail current={tabs.state?.routes[tabs.state.index ?? 0]?.name} />
      )}
      <Column grow role="main">
        {children}
      </Column>
    </View>
  );
}

function Rail({ current }: { current: string | undefined }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const { user, organisation } = useAppSelector(selectSession);

  return (
    <View
      role="navigation"
      style={[
        styles.rail,
        {
          paddingTop: insets.top,
          paddingBottom: insets.bottom,
          paddingLeft: insets.left,
          backgroundColor: colors.tabBar,
          borderColor: colors.separator,
        },
      ]}
    >
      <ScrollView contentContainerStyle={styles.contents}>
        <Row aria-hidden style={styles.brand}>
          <Logo size={32} />
          <Text variant="heading">{t('common.appName')}</Text>
        </Row>
        <TabList
          rail
          current={current}
          onPress={screen =>
            navigation.navigate('Tabs', { screen, merge: true }, { pop: true })
          }
        />
        {user && (
          <Row style={styles.account}>
            <Avatar name={user.name} />
            <Column grow>
              <Text variant="label" numberOfLines={1}>
                {user.name}
              </Text>
              <Text variant="caption" tone="muted" numberOfLines={2}>
                {organisation?.name}
              </Text>
            </Column>
          </Row>
        )}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, flexDirection: 'row' },
  rail: { width: WIDTH.rail, borderRightWidth: StyleSheet.hairlineWidth },
  contents: { flexGrow: 1 },
  brand: { padding: SPACE.xl },
  account: { marginTop: 'auto', padding: SPACE.lg },
});
