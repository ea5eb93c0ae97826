import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useContext} from 'react';
import type {ViewStyle} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {spacing} from '../theme';

/** The bottom safe-area inset, or 0 on a tab screen, where the tab bar covers it. */
export const useHomeIndicatorInset = (): number => {
  const insets = useSafeAreaInsets();
  return useContext(BottomTabBarHeightContext) === undefined
    ? insets.bottom
    : 0;
};

/** The `contentContainerStyle` of a screen's list. */
export const useContentStyle = (): ViewStyle => ({
  gap: spacing.gap,
  padding: spacing.gutter,
  paddingBottom: spacing.gutter + useHomeIndicatorInset(),
});
