import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { useContext, type PropsWithChildren } from 'react';
import { Column } from '../components';
import { usePlatform, useWide } from '../hooks';
import { MapScreen } from '../screens/map';
import { ProfileScreen } from '../screens/profile';
import { ReportsScreen } from '../screens/reports';
import { ReviewScreen } from '../screens/review';
import { AllCasesScreen } from '../screens/supervise';
import { TodayScreen } from '../screens/today';
import type { TabRoutes } from '../types/routes';
import { everyStepInHistory } from './desk-addresses';
import { FieldScreensContext } from './field-screens-context';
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
  const field = useContext(FieldScreensContext);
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
        component={field && !supervisor ? field.Cases : AllCasesScreen}
      />
      <Tab.Screen name="Map" component={MapScreen} />
      {names.includes('Review') && (
        <Tab.Screen name="Review" component={ReviewScreen} />
      )}
      {names.includes('Reports') && (
        <Tab.Screen name="Reports" component={ReportsScreen} />
      )}
      {field && <Tab.Screen name="Sync" component={field.Sync} />}
      <Tab.Screen name="Profile" component={ProfileScreen} />
    </Tab.Navigator>
  );
}
