export { OneTimeCodeScreen } from './OneTimeCodeScreen';
export { PhoneOnlyScreen } from './PhoneOnlyScreen';
export { SetPasswordScreen } from './SetPasswordScreen';
export { SignInScreen } from './SignInScreen';
