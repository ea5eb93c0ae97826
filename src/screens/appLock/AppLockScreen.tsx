export const AppLockScreen = () => null;
