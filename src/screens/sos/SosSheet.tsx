export const SosSheet = () => null;
