import type {ComponentProps} from 'react';
import {StyleSheet, View} from 'react-native';

import {Card} from '../../components/Card';
import {HeaderPanel} from '../../components/HeaderPanel';
import {LoadError} from '../../components/LoadError';
import {Screen} from '../../components/Screen';
import {ScrollContent} from '../../components/ScrollContent';
import {Skeleton, SkeletonBlock, SkeletonRow} from '../../components/Skeleton';
import {radii, spacing} from '../../theme';
import {StatisticsBarSkeleton} from './StatisticsBar';

/** The Bookings tab before its first response: a skeleton, or the error with Retry. */
export const BookingsPlaceholder = ({
  query,
}: ComponentProps<typeof LoadError>) => (
  <Screen color="brand">
    <ScrollContent scrollEnabled={Boolean(query.error)}>
      {query.error ? <LoadError query={query} /> : <BookingsSkeleton />}
    </ScrollContent>
  </Screen>
);

const BookingsSkeleton = () => (
  <Skeleton>
    <HeaderPanel color="surface">
      <View style={styles.identity}>
        <SkeletonBlock width={56} height={56} radius={radii.pill} />
        <View style={styles.titles}>
          <SkeletonBlock width="60%" height={22} />
          <SkeletonBlock width="40%" />
        </View>
      </View>
      <SkeletonBlock width="75%" height={24} />
    </HeaderPanel>
    <StatisticsBarSkeleton />
    <Card style={styles.featured}>
      <SkeletonBlock width="35%" />
      <SkeletonBlock width="55%" height={20} />
      <SkeletonBlock height={36} />
    </Card>
    <SkeletonRow />
    <SkeletonRow />
    <SkeletonRow />
  </Skeleton>
);

const styles = StyleSheet.create({
  identity: {flexDirection: 'row', alignItems: 'center', gap: spacing.gap},
  titles: {flex: 1, gap: spacing.sm},
  featured: {gap: spacing.gap},
});
