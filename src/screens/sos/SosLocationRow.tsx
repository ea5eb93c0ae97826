export const SosLocationRow = () => null;
