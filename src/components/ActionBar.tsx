import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';

import {useStyles} from '../context/AppThemeProvider';
import {useHomeIndicatorInset} from '../hooks/useContentStyle';
import {spacing, type Theme} from '../theme';

/** A row of buttons that stays at the bottom of a screen. */
export const ActionBar = ({children}: PropsWithChildren) => {
  const styles = useStyles(createStyles);
  const paddingBottom = spacing.gap + useHomeIndicatorInset();
  return <View style={[styles.bar, {paddingBottom}]}>{children}</View>;
};

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      gap: spacing.gap,
      paddingHorizontal: spacing.gutter,
      paddingTop: spacing.gap,
      borderTopWidth: 1,
      borderTopColor: colors.border,
      backgroundColor: colors.surface,
    },
  });
