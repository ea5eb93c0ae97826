export const RemindersRow = () => null;
