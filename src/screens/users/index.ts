export { ActivityScreen } from './ActivityScreen';
export { UsersScreen } from './UsersScreen';
export { UserScreen } from './UserScreen';
