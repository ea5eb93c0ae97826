import type {ComponentProps} from 'react';
import {StyleSheet, View} from 'react-native';

import {Card} from '../../components/Card';
import {LoadError} from '../../components/LoadError';
import {Screen} from '../../components/Screen';
import {ScrollContent} from '../../components/ScrollContent';
import {Skeleton, SkeletonBlock} from '../../components/Skeleton';
import {radii, spacing} from '../../theme';
import {RATINGS} from './ratings';

/** The Reviews tab before its first response: a skeleton, or the error with Retry. */
export const ReviewsPlaceholder = ({
  query,
}: ComponentProps<typeof LoadError>) => (
  <Screen>
    <ScrollContent tabIndex={0}>
      {query.error ? <LoadError query={query} /> : <ReviewsSkeleton />}
    </ScrollContent>
  </Screen>
);

export const ReviewCardSkeleton = () => (
  <Card style={styles.review}>
    <SkeletonBlock width={90} />
    <SkeletonBlock />
    <SkeletonBlock width="70%" />
    <SkeletonBlock width="40%" height={24} />
  </Card>
);

const ReviewsSkeleton = () => (
  <Skeleton>
    <Card style={styles.summary}>
      <SkeletonBlock width={90} height={100} />
      <View style={styles.distribution}>
        {RATINGS.map(rating => (
          <SkeletonBlock key={rating} height={8} />
        ))}
      </View>
    </Card>
    <View style={styles.filters}>
      {RATINGS.map(rating => (
        <SkeletonBlock
          key={rating}
          width={50}
          height={38}
          radius={radii.pill}
        />
      ))}
    </View>
    <ReviewCardSkeleton />
    <ReviewCardSkeleton />
    <ReviewCardSkeleton />
  </Skeleton>
);

const styles = StyleSheet.create({
  summary: {flexDirection: 'row', gap: spacing.lg},
  distribution: {flex: 1, justifyContent: 'space-around'},
  filters: {flexDirection: 'row', gap: spacing.sm},
  review: {gap: spacing.gap},
});
