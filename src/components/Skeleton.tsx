import {type PropsWithChildren, useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {
  type DimensionValue,
  StyleSheet,
  View,
  type ViewProps,
} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import {useAppTheme} from '../context/AppThemeProvider';
import {radii, spacing} from '../theme';
import {Card} from './Card';

interface SkeletonProps extends PropsWithChildren {
  style?: ViewProps['style'];
}

interface SkeletonBlockProps {
  width?: DimensionValue;
  height?: number;
  radius?: number;
}

const PULSE_DURATION_MS = 800;

/** Groups placeholder blocks into one "Loading" element for screen readers. */
export const Skeleton = ({style, children}: SkeletonProps) => {
  const {t} = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      style={[styles.group, style]}>
      {children}
    </View>
  );
};

export const SkeletonBlock = ({
  width = '100%',
  height = 14,
  radius = radii.control,
}: SkeletonBlockProps) => {
  const {colors} = useAppTheme();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({opacity: opacity.get()}));

  useEffect(() => {
    opacity.set(
      withRepeat(withTiming(0.45, {duration: PULSE_DURATION_MS}), -1, true),
    );
  }, [opacity]);

  return (
    <Animated.View
      style={[
        {width, height, borderRadius: radius, backgroundColor: colors.border},
        pulseStyle,
      ]}
    />
  );
};

/** The placeholder of a leading tile and two lines of text. */
export const SkeletonDetail = () => (
  <View style={styles.row}>
    <SkeletonBlock width={44} height={44} />
    <View style={styles.lines}>
      <SkeletonBlock width="70%" height={16} />
      <SkeletonBlock width="45%" />
    </View>
  </View>
);

export const SkeletonRow = () => (
  <Card>
    <SkeletonDetail />
  </Card>
);

/** The placeholder of a card with a `StatusMessage`. */
export const SkeletonStatus = () => (
  <Card style={styles.status}>
    <SkeletonBlock width={88} height={88} radius={radii.pill} />
    <SkeletonBlock width="70%" height={24} />
    <SkeletonBlock />
    <SkeletonBlock width="60%" />
  </Card>
);

const styles = StyleSheet.create({
  group: {gap: spacing.gap},
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.gap},
  status: {alignItems: 'center', gap: spacing.gutter, padding: spacing.lg},
  lines: {flex: 1, gap: spacing.sm},
});
