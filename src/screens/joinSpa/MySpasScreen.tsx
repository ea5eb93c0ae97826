export const MySpasScreen = () => null;
