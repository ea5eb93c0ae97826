import {StyleSheet, View} from 'react-native';

import {Card} from '../../components/Card';
import {HeaderPanel} from '../../components/HeaderPanel';
import {
  Skeleton,
  SkeletonBlock,
  SkeletonDetail,
} from '../../components/Skeleton';
import {spacing} from '../../theme';

export const BookingDetailsSkeleton = () => (
  <Skeleton>
    <HeaderPanel color="brand">
      <View style={styles.titles}>
        <SkeletonBlock width="55%" height={30} />
        <SkeletonBlock width="40%" height={18} />
        <SkeletonBlock width={84} height={24} />
      </View>
    </HeaderPanel>
    <Card style={styles.details}>
      <SkeletonDetail />
      <SkeletonDetail />
      <SkeletonDetail />
      <SkeletonDetail />
    </Card>
  </Skeleton>
);

const styles = StyleSheet.create({
  titles: {gap: spacing.gap, opacity: 0.5},
  details: {gap: spacing.lg},
});
