import type {PropsWithChildren, ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {spacing} from '../../theme';
import {usePinMetrics} from './usePinMetrics';

interface PinLayoutProps extends PropsWithChildren {
  icon: ReactNode;
}

export const PIN_ICON_SIZE = 56;

/** A centered column that scrolls when large text makes it taller than the screen. */
export const PinLayout = ({icon, children}: PinLayoutProps) => {
  const insets = useSafeAreaInsets();
  const {hasIcon, rowGap} = usePinMetrics();
  return (
    <ScrollView
      bounces={false}
      contentContainerStyle={[
        styles.content,
        {rowGap, paddingBottom: insets.bottom + rowGap},
      ]}>
      {hasIcon && <View style={styles.icon}>{icon}</View>}
      {children}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
  },
  icon: {alignSelf: 'center'},
});
