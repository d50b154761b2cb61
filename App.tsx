import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import {
  ConfirmProvider,
  SettingsProvider,
  ToastProvider,
} from './src/components';
import { Navigation, type NavigationProps } from './src/navigation';
import type { Platform } from './src/platform';
import { RuntimeProvider } from './src/redux';
import { CrashScreen, RootedWarning, StartupGate } from './src/screens/startup';
import { runtimeOf } from './src/services';

export interface AppProps extends NavigationProps {
  platform: Platform;
}

export default function App({ platform, fieldScreens }: AppProps) {
  return (
    <RuntimeProvider runtime={runtimeOf(platform)}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <KeyboardProvider>
            <SettingsProvider>
              <ErrorBoundary
                FallbackComponent={CrashScreen}
                onError={error => platform.reportCrash(error)}
              >
                <ConfirmProvider>
                  <ToastProvider>
                    <StartupGate>
                      <Navigation fieldScreens={fieldScreens} />
                      <RootedWarning />
                    </StartupGate>
                  </ToastProvider>
                </ConfirmProvider>
              </ErrorBoundary>
            </SettingsProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </RuntimeProvider>
  );
}
