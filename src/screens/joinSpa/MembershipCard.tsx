import {StyleSheet, View} from 'react-native';

import type {Membership} from '../../api';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {RowIcon} from '../../components/RowIcon';
import {spacing} from '../../theme';
import {joinDetails} from '../../utils/text';
import {CallSpaButton} from './CallSpaButton';
import {MembershipAction} from './MembershipAction';
import {MembershipChip} from './MembershipChip';

interface MembershipCardProps {
  membership: Membership;
}

export const MembershipCard = ({membership}: MembershipCardProps) => {
  const {spa, status} = membership;
  return (
    <Card style={styles.card}>
      <View accessible style={styles.identity}>
        <RowIcon icon="spa-outline" />
        <View style={styles.text}>
          <View style={styles.title}>
            <AppText variant="bodyStrong">{spa.name}</AppText>
            <MembershipChip status={status} />
          </View>
          <AppText variant="label" color="textSecondary">
            {joinDetails(spa.address, spa.city)}
          </AppText>
        </View>
      </View>
      <View style={styles.actions}>
        <CallSpaButton spa={spa} style={styles.action} />
        <View style={styles.action}>
          <MembershipAction membership={membership} />
        </View>
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {gap: spacing.gutter},
  identity: {flexDirection: 'row', gap: spacing.gap},
  text: {flex: 1, gap: 2},
  title: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  actions: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  action: {flexGrow: 1, minWidth: '40%'},
});
