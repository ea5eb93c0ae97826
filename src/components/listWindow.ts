/**
 * The `windowSize` of a long list: the visible rows and three screens on each side. The default
 * of 21 screens would mount almost all of a 200-booking schedule.
 */
export const LIST_WINDOW_SIZE = 7;
