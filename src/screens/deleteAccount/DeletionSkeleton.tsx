import {StyleSheet} from 'react-native';

import {Card} from '../../components/Card';
import {Skeleton, SkeletonBlock, SkeletonRow} from '../../components/Skeleton';
import {radii, spacing} from '../../theme';

export const DeletionSkeleton = () => (
  <Skeleton>
    <Card style={styles.status}>
      <SkeletonBlock width={88} height={88} radius={radii.pill} />
      <SkeletonBlock width="70%" height={24} />
      <SkeletonBlock />
      <SkeletonBlock width="50%" />
    </Card>
    <SkeletonRow />
    <SkeletonRow />
  </Skeleton>
);

const styles = StyleSheet.create({
  status: {alignItems: 'center', gap: spacing.gap, padding: spacing.xl},
});
