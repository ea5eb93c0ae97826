import {
  createContext,
  type PropsWithChildren,
  useContext,
  useEffect,
  useMemo,
} from 'react';
import {Appearance, useColorScheme} from 'react-native';
import {PaperProvider} from 'react-native-paper';

import {useAppSelector} from '../store/hooks';
import {selectAppearancePreference} from '../store/preferencesSlice';
import {darkTheme, lightTheme, type Theme} from '../theme';
import {createPaperTheme} from '../theme/libraryThemes';

const AppThemeContext = createContext(lightTheme);

export const AppThemeProvider = ({children}: PropsWithChildren) => {
  const appearance = useAppSelector(selectAppearancePreference);
  const systemScheme = useColorScheme();
  const colorScheme = appearance === 'system' ? systemScheme : appearance;
  const theme = colorScheme === 'dark' ? darkTheme : lightTheme;
  const paperTheme = useMemo(() => createPaperTheme(theme), [theme]);

  // The keyboard and the native pickers follow this setting.
  useEffect(() => {
    Appearance.setColorScheme(appearance === 'system' ? 'auto' : appearance);
  }, [appearance]);

  return (
    <AppThemeContext value={theme}>
      <PaperProvider theme={paperTheme}>{children}</PaperProvider>
    </AppThemeContext>
  );
};

export const useAppTheme = (): Theme => useContext(AppThemeContext);

export const useStyles = <Styles,>(
  createStyles: (theme: Theme) => Styles,
): Styles => {
  const theme = useAppTheme();
  return useMemo(() => createStyles(theme), [createStyles, theme]);
};
