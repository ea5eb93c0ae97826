import {useWindowDimensions} from 'react-native';

import {spacing} from '../../theme';

interface PinMetrics {
  hasIcon: boolean;
  keySize: number;
  rowGap: number;
}

const COMPACT_SCREEN_HEIGHT = 760;
const REGULAR_METRICS = {hasIcon: true, keySize: 76, rowGap: spacing.gutter};
const COMPACT_METRICS = {hasIcon: false, keySize: 58, rowGap: spacing.sm};

/** The sizes at which the whole keypad fits on the screen. */
export const usePinMetrics = (): PinMetrics =>
  useWindowDimensions().height < COMPACT_SCREEN_HEIGHT
    ? COMPACT_METRICS
    : REGULAR_METRICS;
