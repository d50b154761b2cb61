export const UsersScreen = () => null;
export const ActivityScreen = () => null;
