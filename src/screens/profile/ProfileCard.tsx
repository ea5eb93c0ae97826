import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {Therapist} from '../../api';
import {AppText} from '../../components/AppText';
import {Avatar} from '../../components/Avatar';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Chip} from '../../components/Chip';
import {IconTile} from '../../components/IconTile';
import {Skeleton, SkeletonBlock} from '../../components/Skeleton';
import {Touchable} from '../../components/Touchable';
import {radii, sizes, spacing} from '../../theme';
import {ProfileStatistics} from './ProfileStatistics';

interface ProfileCardProps {
  profile: Therapist;
  onEdit: () => void;
}

const AVATAR_SIZE = 76;

export const ProfileCard = ({profile, onEdit}: ProfileCardProps) => {
  const {t} = useTranslation('profile');
  const {displayName, photoUrl, experienceYears, bio, specialties} = profile;

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Avatar name={displayName} photoUrl={photoUrl} size={AVATAR_SIZE} />
        <View style={styles.identity}>
          <AppText role="heading" variant="title">
            {displayName}
          </AppText>
          <ProfileStatistics experienceYears={experienceYears} />
        </View>
        <Touchable
          aria-label={t('card.edit')}
          onPress={onEdit}
          style={styles.editButton}>
          <IconTile icon="pencil-outline" />
        </Touchable>
      </View>
      {bio ? <AppText variant="label">{bio}</AppText> : null}
      {specialties.length > 0 && (
        <View style={styles.chips}>
          {specialties.map(specialty => (
            <Chip key={specialty} label={specialty} />
          ))}
        </View>
      )}
      {!bio && specialties.length === 0 && (
        <>
          <AppText variant="label" color="textSecondary">
            {t('card.empty.message')}
          </AppText>
          <Button
            label={t('card.empty.action')}
            variant="tonal"
            isCompact
            onPress={onEdit}
          />
        </>
      )}
    </Card>
  );
};

export const ProfileCardSkeleton = () => (
  <Skeleton>
    <Card style={styles.card}>
      <View style={styles.header}>
        <SkeletonBlock
          width={AVATAR_SIZE}
          height={AVATAR_SIZE}
          radius={radii.pill}
        />
        <View style={styles.identity}>
          <SkeletonBlock width="60%" height={22} />
          <SkeletonBlock width="45%" />
        </View>
      </View>
      <SkeletonBlock />
      <SkeletonBlock width="70%" />
    </Card>
  </Skeleton>
);

const styles = StyleSheet.create({
  card: {gap: spacing.gap},
  // A name that does not fit beside the photo moves below it.
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.gap,
    paddingRight: sizes.touchTarget,
  },
  identity: {flexGrow: 1, maxWidth: '100%', gap: spacing.xs},
  editButton: {
    position: 'absolute',
    top: (AVATAR_SIZE - sizes.touchTarget) / 2,
    right: -spacing.xs,
    padding: spacing.xs,
  },
  chips: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
});
