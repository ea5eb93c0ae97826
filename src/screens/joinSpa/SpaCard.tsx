import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';

import type {MembershipStatus, Spa} from '../../api';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {IconTile} from '../../components/IconTile';
import {spacing} from '../../theme';
import {MembershipChip} from './MembershipChip';

interface SpaCardProps extends PropsWithChildren {
  spa: Spa;
  status?: MembershipStatus;
}

/** A spa's name and city. The child is its action. */
export const SpaCard = ({spa, status, children}: SpaCardProps) => (
  <Card style={styles.card}>
    <IconTile icon="spa-outline" />
    <View accessible style={styles.text}>
      <AppText variant="bodyStrong">{spa.name}</AppText>
      <View style={styles.details}>
        {status && <MembershipChip status={status} />}
        <AppText variant="label" color="textSecondary">
          {spa.city}
        </AppText>
      </View>
    </View>
    {children}
  </Card>
);

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.gap,
    paddingVertical: 14,
  },
  text: {flexGrow: 1, flexBasis: 96, gap: 2},
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
});
