export const RemindersScreen = () => null;
