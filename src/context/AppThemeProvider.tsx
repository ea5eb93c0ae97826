import {
  createContext,
  type PropsWithChildren,
  useContext,
  useMemo,
} from 'react';
import {useColorScheme} from 'react-native';
import {PaperProvider} from 'react-native-paper';

import {darkTheme, lightTheme, type Theme} from '../theme';
import {createPaperTheme} from '../theme/libraryThemes';

const AppThemeContext = createContext(lightTheme);

export const AppThemeProvider = ({children}: PropsWithChildren) => {
  // The appearance setting overrides this scheme. See `addAppearanceListeners`.
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  const paperTheme = useMemo(() => createPaperTheme(theme), [theme]);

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
