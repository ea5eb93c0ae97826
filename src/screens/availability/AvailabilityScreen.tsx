export const AvailabilityScreen = () => null;
