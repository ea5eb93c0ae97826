import {StyleSheet, View} from 'react-native';

import {Card} from '../../components/Card';
import {Skeleton, SkeletonBlock} from '../../components/Skeleton';
import {spacing} from '../../theme';

const BAR_HEIGHTS = [84, 120, 48, 108, 72, 96, 36];
const FIGURE_COUNT = 3;

export const ChartSkeleton = () => (
  <Skeleton style={styles.chart}>
    <SkeletonBlock width={120} height={36} />
    <View style={styles.bars}>
      {BAR_HEIGHTS.map(height => (
        <SkeletonBlock key={height} width="10%" height={height} radius={6} />
      ))}
    </View>
    <SkeletonBlock width="95%" />
    <SkeletonBlock width="50%" />
  </Skeleton>
);

export const FiguresSkeleton = () => (
  <View style={styles.figures}>
    {Array.from({length: FIGURE_COUNT}, (_, index) => (
      <Card key={index} style={styles.figure}>
        <SkeletonBlock width="60%" height={20} />
        <SkeletonBlock />
      </Card>
    ))}
  </View>
);

const styles = StyleSheet.create({
  chart: {alignItems: 'center', paddingBottom: spacing.sm},
  bars: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-around',
  },
  figures: {flexDirection: 'row', gap: spacing.sm},
  figure: {flex: 1, gap: spacing.sm},
});
