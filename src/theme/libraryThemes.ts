import {
  DefaultTheme as navigationTheme,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import type {MD3Theme} from 'react-native-paper';
// Paper's Babel plugin cannot rewrite an import of `MD3LightTheme`, and would bundle all of Paper.
import {configureFonts, DefaultTheme as paperTheme} from 'react-native-paper';

import {fontFamilies, type Theme} from '.';

export const createPaperTheme = ({isDark, colors}: Theme): MD3Theme => ({
  ...paperTheme,
  dark: isDark,
  fonts: configureFonts({
    config: {
      fontFamily: fontFamilies.regular,
      fontWeight: '400',
      letterSpacing: 0,
    },
  }),
  colors: {
    ...paperTheme.colors,
    ...colors,
    onSurface: colors.text,
    onSurfaceVariant: colors.textSecondary,
    outline: colors.border,
    elevation: {
      ...paperTheme.colors.elevation,
      level2: colors.surface,
      level3: colors.surface,
    },
  },
});

export const createNavigationTheme = ({
  isDark,
  colors,
}: Theme): NavigationTheme => ({
  ...navigationTheme,
  dark: isDark,
  colors: {...colors, card: colors.surface, notification: colors.error},
});
