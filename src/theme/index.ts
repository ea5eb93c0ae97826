import {type Colors, darkColors, lightColors} from './colors';

export {type ColorName, type ColorPair, type Tone, tones} from './colors';
export * from './metrics';
export * from './typography';

export interface Theme {
  isDark: boolean;
  colors: Colors;
}

export const lightTheme: Theme = {isDark: false, colors: lightColors};
export const darkTheme: Theme = {isDark: true, colors: darkColors};
