import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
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
