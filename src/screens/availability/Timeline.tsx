import {minutesInDay} from 'date-fns/constants';
import {StyleSheet, View, type ViewStyle} from 'react-native';

import type {TimeRange} from '../../api';
import {useStyles} from '../../context/AppThemeProvider';
import {radii, type Theme} from '../../theme';
import {parseClockTime} from './clockTime';
import {findOverlaps, getDurationMin, intersectsAnyRange} from './ranges';

interface TimelineProps {
  ranges: TimeRange[];
}

const getPosition = (range: TimeRange): ViewStyle => ({
  start: `${(parseClockTime(range.start) / minutesInDay) * 100}%`,
  width: `${(getDurationMin(range) / minutesInDay) * 100}%`,
});

/** A decorative 24-hour bar. The text beside it states the ranges and any overlap. */
export const Timeline = ({ranges}: TimelineProps) => {
  const styles = useStyles(createStyles);
  const overlaps = findOverlaps(ranges);

  return (
    <View style={styles.track}>
      {ranges.map((range, index) => (
        <View
          key={index}
          style={[
            styles.segment,
            intersectsAnyRange(range, overlaps) && styles.invalidSegment,
            getPosition(range),
          ]}
        />
      ))}
      {overlaps.map(overlap => (
        <View
          key={overlap.start}
          style={[styles.segment, styles.overlap, getPosition(overlap)]}
        />
      ))}
    </View>
  );
};

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    track: {
      height: 6,
      overflow: 'hidden',
      borderRadius: radii.pill,
      backgroundColor: colors.border,
    },
    segment: {
      position: 'absolute',
      height: '100%',
      borderRadius: radii.pill,
      backgroundColor: colors.primary,
    },
    invalidSegment: {backgroundColor: colors.error, opacity: 0.5},
    overlap: {borderRadius: 0, backgroundColor: colors.error},
  });
