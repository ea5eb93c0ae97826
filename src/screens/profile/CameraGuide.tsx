import {StyleSheet, View} from 'react-native';
import Svg, {Circle} from 'react-native-svg';

import {useAppTheme} from '../../context/AppThemeProvider';

// In percent of the viewfinder's shorter side.
const OPENING_RADIUS = 44;
const MASK_WIDTH = 200;

/** Dims the viewfinder outside a centered circle. The mask is a stroke that reaches past the edges. */
export const CameraGuide = () => {
  const {colors} = useAppTheme();
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.overlay]}>
      <Svg width="100%" height="100%" viewBox="-50 -50 100 100" fill="none">
        <Circle
          r={OPENING_RADIUS + MASK_WIDTH / 2}
          stroke={colors.backdrop}
          strokeWidth={MASK_WIDTH}
        />
        <Circle r={OPENING_RADIUS} stroke={colors.onBrand} strokeWidth={0.6} />
      </Svg>
    </View>
  );
};

const styles = StyleSheet.create({
  overlay: {pointerEvents: 'none'},
});
