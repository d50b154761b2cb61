export { ActivityScreen } from './ActivityScreen';
export { UsersScreen } from './UsersScreen';
