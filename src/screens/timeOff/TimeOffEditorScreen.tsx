export const TimeOffEditorScreen = () => null;
