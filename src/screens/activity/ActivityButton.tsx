export const ActivityButton = () => null;
