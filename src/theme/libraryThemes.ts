import {
  DefaultTheme,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  type MD3Theme,
} from 'react-native-paper';

import {fontFamilies, type Theme} from '.';

export const createPaperTheme = ({isDark, colors}: Theme): MD3Theme => {
  const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme;
  return {
    ...baseTheme,
    fonts: configureFonts({
      config: {
        fontFamily: fontFamilies.regular,
        fontWeight: '400',
        letterSpacing: 0,
      },
    }),
    colors: {
      ...baseTheme.colors,
      ...colors,
      onSurface: colors.text,
      onSurfaceVariant: colors.textSecondary,
      outline: colors.border,
      elevation: {
        ...baseTheme.colors.elevation,
        level2: colors.surface,
        level3: colors.surface,
      },
    },
  };
};

export const createNavigationTheme = ({
  isDark,
  colors,
}: Theme): NavigationTheme => ({
  ...DefaultTheme,
  dark: isDark,
  colors: {...colors, card: colors.surface, notification: colors.error},
});
