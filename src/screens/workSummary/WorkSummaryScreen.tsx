export const WorkSummaryScreen = () => null;
