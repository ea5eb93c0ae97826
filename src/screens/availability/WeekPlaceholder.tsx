import type {ComponentProps} from 'react';
import {StyleSheet, View} from 'react-native';

import {Card} from '../../components/Card';
import {LoadError} from '../../components/LoadError';
import {ScrollContent} from '../../components/ScrollContent';
import {Skeleton, SkeletonBlock} from '../../components/Skeleton';
import {radii, spacing} from '../../theme';
import {WEEKDAYS} from './week';

/** The week before its first response: a skeleton, or the error with Retry. */
export const WeekPlaceholder = ({query}: ComponentProps<typeof LoadError>) => (
  <ScrollContent tabIndex={0}>
    {query.error ? <LoadError query={query} /> : <WeekSkeleton />}
  </ScrollContent>
);

const WeekSkeleton = () => (
  <Skeleton>
    {WEEKDAYS.map(weekday => (
      <Card key={weekday} style={styles.card}>
        <View style={styles.row}>
          <SkeletonBlock width="30%" height={16} />
          <SkeletonBlock width={48} height={28} radius={radii.pill} />
        </View>
        <SkeletonBlock height={6} />
        <SkeletonBlock width="40%" height={40} />
      </Card>
    ))}
  </Skeleton>
);

const styles = StyleSheet.create({
  card: {gap: spacing.sm},
  row: {
    minHeight: 32,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
