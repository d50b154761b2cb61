export { PasswordScreen } from './PasswordScreen';
export { ProfileScreen } from './ProfileScreen';
