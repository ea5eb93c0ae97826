import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useContext} from 'react';
import type {ViewStyle} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {spacing} from '../theme';

/** The `contentContainerStyle` of a screen's list: gutters, gaps and the home indicator's inset. */
export const useContentStyle = (): ViewStyle => {
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  return {
    gap: spacing.gap,
    padding: spacing.gutter,
    paddingBottom: spacing.gutter + (isAboveTabBar ? 0 : insets.bottom),
  };
};
