import {StyleSheet} from 'react-native';

import {Card} from '../../components/Card';
import {Skeleton, SkeletonBlock} from '../../components/Skeleton';
import {radii, sizes, spacing} from '../../theme';

export const FeedSkeleton = () => (
  <Skeleton>
    <Card style={styles.card}>
      <SkeletonBlock width={88} height={88} radius={radii.pill} />
      <SkeletonBlock width="70%" height={24} />
      <SkeletonBlock />
      <SkeletonBlock width="60%" />
      <SkeletonBlock height={sizes.control} />
    </Card>
  </Skeleton>
);

const styles = StyleSheet.create({
  card: {alignItems: 'center', gap: spacing.gutter, padding: spacing.lg},
});
