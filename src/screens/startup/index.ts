export { CrashScreen } from './CrashScreen';
export { RootedWarning } from './RootedWarning';
export { StartupGate } from './StartupGate';
