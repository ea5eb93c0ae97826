export const AppLockRow = () => null;
