import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { Column } from '../components';
import { usePlatform, useWide } from '../hooks';
import { CasesScreen } from '../screens/cases';
import { MapScreen } from '../screens/map';
import { ProfileScreen } from '../screens/profile';
import { ReportsScreen } from '../screens/reports';
import { ReviewScreen } from '../screens/review';
import { AllCasesScreen } from '../screens/supervise';
import { SyncScreen } from '../screens/sync';
import { TodayScreen } from '../screens/today';
import type { TabRoutes } from '../types/routes';
import { everyStepInHistory } from './desk-addresses';
import { TabBar } from './TabBar';
import { useSupervises, useTabNames } from './useTabs';

const Tab = createBottomTabNavigator<TabRoutes>();

const renderTabBar = (props: BottomTabBarProps) => <TabBar {...props} />;
const leaveToRail = () => null;
const renderPage = ({ children }: PropsWithChildren) => <Page>{children}</Page>;

/** In a browser the other tabs stay on the page, where the Tab key would wander into them. */
function Page({ children }: PropsWithChildren) {
  const covered = { inert: !useIsFocused() };
  return (
    <Column grow {...covered}>
      {children}
    </Column>
  );
}

export function Tabs() {
  const { desk } = usePlatform();
  const wide = useWide();
  const names = useTabNames();
  const supervisor = useSupervises();

  return (
    <Tab.Navigator
      tabBar={wide ? leaveToRail : renderTabBar}
      backBehavior={desk ? 'fullHistory' : 'history'}
      UNSTABLE_router={desk && everyStepInHistory}
      screenLayout={renderPage}
      screenOptions={{ headerShown: false }}
    >
      {names.includes('Today') && (
        <Tab.Screen name="Today" component={TodayScreen} />
      )}
      <Tab.Screen
        name="Cases"
        component={supervisor ? AllCasesScreen : CasesScreen}
      />
      <Tab.Screen name="Map" component={MapScreen} />
      {names.includes('Review') && (
        <Tab.Screen name="Review" component={ReviewScreen} />
      )}
      {names.includes('Reports') && (
        <Tab.Screen name="Reports" component={ReportsScreen} />
      )}
      {names.includes('Sync') && (
        <Tab.Screen name="Sync" component={SyncScreen} />
      )}
      <Tab.Screen name="Profile" component={ProfileScreen} />
    </Tab.Navigator>
  );
}
