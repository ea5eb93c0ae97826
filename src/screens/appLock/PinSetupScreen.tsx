export const PinSetupScreen = () => null;
