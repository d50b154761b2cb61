import { MINUTE_MS, supervises } from '@doorproof/domain';
import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { usePlatform, useWide } from '../hooks';
import { selectUnsentCount, selectUser, useAppSelector } from '../redux';
import { useGetTodayQuery } from '../redux/queries/case-queries';
import { CasesScreen } from '../screens/cases';
import { MapScreen } from '../screens/map';
import { ProfileScreen } from '../screens/profile';
import { ReportsScreen } from '../screens/reports';
import { ReviewScreen } from '../screens/review';
import { AllCasesScreen } from '../screens/supervise';
import { SyncScreen } from '../screens/sync';
import { TodayScreen } from '../screens/today';
import type { TabRoutes } from '../types/routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();

const renderTabBar = (props: BottomTabBarProps) => <TabBar {...props} />;

export function Tabs() {
  const { field, desk } = usePlatform();
  const wide = useWide();
  const user = useAppSelector(selectUser);
  const supervisor = user !== null && supervises(user.role);
  const unsent = useAppSelector(selectUnsentCount);
  const { data: today } = useGetTodayQuery(
    {},
    { skip: !supervisor, pollingInterval: MINUTE_MS },
  );

  return (
    <Tab.Navigator
      tabBar={renderTabBar}
      backBehavior="history"
      screenOptions={{
        headerShown: false,
        tabBarPosition: wide ? 'left' : 'bottom',
      }}
    >
      {desk && <Tab.Screen name="Today" component={TodayScreen} />}
      <Tab.Screen
        name="Cases"
        component={supervisor ? AllCasesScreen : CasesScreen}
      />
      <Tab.Screen name="Map" component={MapScreen} />
      {supervisor && (
        <>
          <Tab.Screen
            name="Review"
            component={ReviewScreen}
            options={{ tabBarBadge: today?.waitingForReview }}
          />
          <Tab.Screen name="Reports" component={ReportsScreen} />
        </>
      )}
      {field && (
        <Tab.Screen
          name="Sync"
          component={SyncScreen}
          options={{ tabBarBadge: unsent }}
        />
      )}
      <Tab.Screen name="Profile" component={ProfileScreen} />
    </Tab.Navigator>
  );
}
