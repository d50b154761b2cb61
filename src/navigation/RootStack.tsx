import { supervises, type User } from '@doorproof/domain';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useContext, type ComponentProps } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { usePlatform } from '../hooks';
import type { Platform } from '../platform';
import { selectSession, useAppSelector } from '../redux';
import {
  OneTimeCodeScreen,
  PhoneOnlyScreen,
  SetPasswordScreen,
  SignInScreen,
} from '../screens/auth';
import { ImportScreen } from '../screens/intake';
import { PasswordScreen } from '../screens/profile';
import { CaseFileScreen, CaseFormScreen } from '../screens/supervise';
import { ActivityScreen, UserScreen, UsersScreen } from '../screens/users';
import type { StackRoutes } from '../types/routes';
import type { FieldScreens } from './field-screens';
import { FieldScreensContext } from './field-screens-context';
import { RailLayout } from './RailLayout';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<StackRoutes>();

const renderLayout = (props: ComponentProps<typeof RailLayout>) => (
  <RailLayout {...props} />
);

function screensFor(
  user: User | null,
  passwordPrompt: boolean,
  { desk }: Platform,
  field: FieldScreens | undefined,
) {
  if (!user) {
    return (
      <>
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="OneTimeCode" component={OneTimeCodeScreen} />
      </>
    );
  }
  if (passwordPrompt) {
    return <Stack.Screen name="SetPassword" component={SetPasswordScreen} />;
  }
  if (!field && !supervises(user.role)) {
    return <Stack.Screen name="PhoneOnly" component={PhoneOnlyScreen} />;
  }
  return (
    <Stack.Group navigationKey={user.role}>
      <Stack.Screen name="Tabs" component={Tabs} />
      {field && (
        <>
          <Stack.Screen name="CaseDetail" component={field.CaseDetail} />
          <Stack.Screen name="Visit" component={field.Visit} />
        </>
      )}
      {supervises(user.role) && (
        <>
          <Stack.Screen name="CaseFile" component={CaseFileScreen} />
          <Stack.Screen name="CaseForm" component={CaseFormScreen} />
        </>
      )}
      {desk && <Stack.Screen name="Import" component={ImportScreen} />}
      {user.role === 'admin' && (
        <>
          <Stack.Screen name="Users" component={UsersScreen} />
          <Stack.Screen name="User" component={UserScreen} />
          <Stack.Screen name="Activity" component={ActivityScreen} />
        </>
      )}
      <Stack.Screen name="Password" component={PasswordScreen} />
    </Stack.Group>
  );
}

export function RootStack() {
  const platform = usePlatform();
  const field = useContext(FieldScreensContext);
  const { user, passwordPrompt } = useAppSelector(selectSession);
  const animation = useReducedMotion() ? 'none' : 'slide_from_right';
  return (
    <Stack.Navigator
      layout={renderLayout}
      // A bookmark that led to Sign-in opens once the user is signed in.
      UNSTABLE_routeNamesChangeBehavior="lastUnhandled"
      screenOptions={{ headerShown: false, animation }}
    >
      {screensFor(user, passwordPrompt, platform, field)}
    </Stack.Navigator>
  );
}
