export const SosBanner = () => null;
