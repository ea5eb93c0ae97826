import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';

import {useStyles} from '../context/AppThemeProvider';
import {
  radii,
  sizes,
  spacing,
  type Theme,
  TRANSITION_DURATION_MS,
} from '../theme';
import {Touchable} from './Touchable';

interface ToggleProps extends PropsWithChildren {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

const TRACK_WIDTH = 48;
const TRACK_PADDING = 3;
const THUMB_SIZE = 22;
const THUMB_TRAVEL = TRACK_WIDTH - THUMB_SIZE - 2 * TRACK_PADDING;

/** A switch. Its children precede the track and are part of the touch target. */
export const Toggle = ({label, isOn, onChange, children}: ToggleProps) => {
  const styles = useStyles(createStyles);
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      {
        translateX: withTiming(isOn ? THUMB_TRAVEL : 0, {
          duration: TRANSITION_DURATION_MS,
        }),
      },
    ],
  }));

  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={styles.target}>
      {children}
      <View style={[styles.track, isOn && styles.onTrack]}>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </Touchable>
  );
};

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    target: {
      minHeight: sizes.touchTarget,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.gap,
    },
    track: {
      width: TRACK_WIDTH,
      padding: TRACK_PADDING,
      borderRadius: radii.pill,
      backgroundColor: colors.inactiveControl,
    },
    onTrack: {backgroundColor: colors.primary},
    thumb: {
      width: THUMB_SIZE,
      height: THUMB_SIZE,
      borderRadius: radii.pill,
      backgroundColor: colors.surface,
    },
  });
