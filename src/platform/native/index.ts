export { registerHeadlessTurn } from './background-turns';
export { createNativePlatform } from './native-platform';
