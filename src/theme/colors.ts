export const lightColors = {
  brand: '#007B8E',
  brandStrong: '#064E5B',
  onBrand: '#FFFFFF',
  brandControl: '#00697A',
  primary: '#007B8E',
  onPrimary: '#FFFFFF',
  primaryContainer: '#E8F6F8',
  onPrimaryContainer: '#006574',
  accent: '#119FB3',
  background: '#F5F7FA',
  surface: '#FFFFFF',
  inputBackground: '#F8FAFC',
  text: '#14303A',
  textSecondary: '#566B73',
  border: '#E2E8F0',
  inactiveControl: '#82949B',
  success: '#17693C',
  successContainer: '#E3F5EA',
  warning: '#8A4B00',
  warningContainer: '#FFF1DB',
  error: '#C62828',
  errorContainer: '#FDECEC',
  // An SOS is the same red in both themes.
  emergency: '#C62828',
  onEmergency: '#FFFFFF',
  rating: '#E39A0B',
  backdrop: '#00000099',
  transparent: '#00000000',
  // Scanners need dark modules on a light ground in both themes.
  qrForeground: '#14303A',
  qrBackground: '#FFFFFF',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...lightColors,
  brand: '#061E23',
  brandStrong: '#0A5F6D',
  brandControl: '#14363D',
  primary: '#3CC6DB',
  onPrimary: '#04262C',
  primaryContainer: '#14363D',
  onPrimaryContainer: '#7ADCEA',
  accent: '#3CC6DB',
  background: '#0F161A',
  surface: '#1F2B32',
  inputBackground: '#161F24',
  text: '#EEF4F6',
  textSecondary: '#A0B2B9',
  border: '#33424A',
  success: '#74DB9E',
  successContainer: '#14351F',
  warning: '#FFC773',
  warningContainer: '#3D2C0F',
  error: '#FF8A80',
  errorContainer: '#431C1C',
};

export interface ColorPair {
  foreground: ColorName;
  background: ColorName;
}

/** The color pairs of chips, notices and icon tiles. */
export const tones = {
  primary: {foreground: 'onPrimaryContainer', background: 'primaryContainer'},
  success: {foreground: 'success', background: 'successContainer'},
  warning: {foreground: 'warning', background: 'warningContainer'},
  error: {foreground: 'error', background: 'errorContainer'},
  neutral: {foreground: 'textSecondary', background: 'border'},
} satisfies Record<string, ColorPair>;

export type Tone = keyof typeof tones;
