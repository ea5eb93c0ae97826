import {formatIncompletePhoneNumber} from 'libphonenumber-js';
import {StyleSheet, View} from 'react-native';

import type {Therapist} from '../../api';
import {AppText} from '../../components/AppText';
import {Avatar} from '../../components/Avatar';
import {Card} from '../../components/Card';
import {spacing} from '../../theme';

interface ProfileCardProps {
  profile: Therapist;
}

export const ProfileCard = ({profile}: ProfileCardProps) => (
  <Card style={styles.card}>
    <Avatar name={profile.displayName} size={76} />
    <View style={styles.text}>
      <AppText role="heading" variant="title">
        {profile.displayName}
      </AppText>
      <AppText variant="label" color="textSecondary">
        {formatIncompletePhoneNumber(profile.phone)}
      </AppText>
    </View>
  </Card>
);

const styles = StyleSheet.create({
  card: {flexDirection: 'row', alignItems: 'center', gap: spacing.gap},
  text: {flex: 1},
});
