export const DayBookingsScreen = () => null;
