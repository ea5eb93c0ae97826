export const CalendarFeedScreen = () => null;
