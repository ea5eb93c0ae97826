export const DEEP_LINK_PREFIX = 'vetiver://';

/** The paths that src/navigation/linking.ts maps to screens. */
export type DeepLinkPath =
  'bookings' | `bookings/${string}` | 'reviews' | 'spas';

export const buildDeepLink = (path: DeepLinkPath): string =>
  DEEP_LINK_PREFIX + path;
