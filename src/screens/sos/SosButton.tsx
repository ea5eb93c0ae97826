export const SosButton = () => null;
