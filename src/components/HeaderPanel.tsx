import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';

import {useAppTheme} from '../context/AppThemeProvider';
import {radii, spacing} from '../theme';

interface HeaderPanelProps extends PropsWithChildren {
  color: 'surface' | 'brand';
  /** How far the next element covers the panel's lower edge. */
  overlap?: number;
}

/** The panel with one large corner that opens a screen. It extends over the list's padding. */
export const HeaderPanel = ({
  color,
  overlap = spacing.lg,
  children,
}: HeaderPanelProps) => {
  const {colors} = useAppTheme();
  return (
    <View
      style={[
        styles.panel,
        {
          backgroundColor: colors[color],
          paddingBottom: overlap + (children ? spacing.gutter : 0),
          marginBottom: -overlap - spacing.gap,
        },
      ]}>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  panel: {
    gap: spacing.gap,
    margin: -spacing.gutter,
    padding: spacing.gutter,
    borderBottomRightRadius: radii.headerPanel,
  },
});
