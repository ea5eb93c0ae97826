import {StyleSheet, View} from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedProps,
} from 'react-native-reanimated';
import Svg, {Circle} from 'react-native-svg';

import {useAppTheme} from '../../context/AppThemeProvider';
import {DIAL_SIZE, RING_WIDTH} from './SosDial';

interface ProgressRingProps {
  /** From 0 to 1. */
  progress: SharedValue<number>;
}

const DISC_GAP = 4;
const STROKE_WIDTH = RING_WIDTH - DISC_GAP;
const RADIUS = (DIAL_SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

/** Fills the ring of a `SosDial` clockwise from the top. */
export const ProgressRing = ({progress}: ProgressRingProps) => {
  const {colors} = useAppTheme();
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: CIRCUMFERENCE * (1 - progress.get()),
  }));

  return (
    <View style={[StyleSheet.absoluteFill, styles.ring]}>
      <Svg width={DIAL_SIZE} height={DIAL_SIZE}>
        <AnimatedCircle
          cx={DIAL_SIZE / 2}
          cy={DIAL_SIZE / 2}
          r={RADIUS}
          fill="none"
          stroke={colors.error}
          strokeWidth={STROKE_WIDTH}
          strokeDasharray={CIRCUMFERENCE}
          animatedProps={animatedProps}
        />
      </Svg>
    </View>
  );
};

const styles = StyleSheet.create({
  ring: {pointerEvents: 'none', transform: [{rotate: '-90deg'}]},
});
