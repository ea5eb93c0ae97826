export const spacing = {
  xs: 4,
  sm: 8,
  gap: 12,
  gutter: 16,
  lg: 24,
  xl: 32,
};

export const radii = {
  control: 12,
  card: 16,
  sheet: 20,
  largeCard: 24,
  headerPanel: 96,
  pill: 999,
};

export const sizes = {
  control: 52,
  topBar: 56,
  touchTarget: 48,
};

/** Narrower screens get smaller titles and less decoration. */
export const NARROW_SCREEN_WIDTH = 360;

export const cardShadow = '0 2px 4px rgba(0, 0, 0, 0.1)';

export const TRANSITION_DURATION_MS = 220;

/** The largest font scale for text in bars of fixed width, such as the top bar and the tab bar. */
export const MAX_BAR_FONT_SCALE = 1.3;
