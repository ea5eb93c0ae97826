import type {PropsWithChildren} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import type {MembershipStatus, Spa} from '../../api';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {IconTile} from '../../components/IconTile';
import {NARROW_SCREEN_WIDTH, spacing} from '../../theme';
import {MembershipChip} from './MembershipChip';

interface SpaCardProps extends PropsWithChildren {
  spa: Spa;
  status?: MembershipStatus;
}

const MIN_TEXT_WIDTH = 120;

/** A spa's name and city. The child is its action. */
export const SpaCard = ({spa, status, children}: SpaCardProps) => {
  const {width, fontScale} = useWindowDimensions();
  return (
    <Card style={styles.card}>
      {width >= NARROW_SCREEN_WIDTH && <IconTile icon="spa-outline" />}
      <View
        accessible
        style={[styles.text, {flexBasis: MIN_TEXT_WIDTH * fontScale}]}>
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
};

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.gap,
    paddingVertical: 14,
  },
  text: {flexGrow: 1, flexShrink: 1, gap: 2},
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
});
