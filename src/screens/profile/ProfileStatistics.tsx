import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {useGetReviewPagesInfiniteQuery} from '../../api';
import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {useLocale} from '../../context/LocaleProvider';
import {useAppSelector} from '../../store/hooks';
import {selectIsApproved} from '../../store/selectors';
import {spacing} from '../../theme';
import {formatAverageRating} from '../reviews/ratings';

interface ProfileStatisticsProps {
  experienceYears: number;
}

interface AverageRatingProps {
  averageRating: number;
  reviewCount: number;
}

export const ProfileStatistics = ({
  experienceYears,
}: ProfileStatisticsProps) => {
  const {t} = useTranslation('profile');
  const isApproved = useAppSelector(selectIsApproved);
  const {currentData} = useGetReviewPagesInfiniteQuery(null, {
    skip: !isApproved,
  });
  const summary = currentData?.pages[0];

  return (
    <View style={styles.statistics}>
      {experienceYears > 0 ? (
        <AppText
          variant="label"
          color="textSecondary"
          aria-label={t('card.experienceLabel', {count: experienceYears})}>
          {t('card.experience', {count: experienceYears})}
        </AppText>
      ) : (
        <AppText variant="label" color="textSecondary">
          {t('card.therapist')}
        </AppText>
      )}
      {summary?.averageRating ? (
        <AverageRating
          averageRating={summary.averageRating}
          reviewCount={summary.reviewCount}
        />
      ) : null}
    </View>
  );
};

const AverageRating = ({averageRating, reviewCount}: AverageRatingProps) => {
  const {t} = useTranslation('profile');
  const rating = formatAverageRating(averageRating, useLocale());

  return (
    <View
      accessible
      role="img"
      aria-label={t('card.ratingLabel', {rating, count: reviewCount})}
      style={styles.rating}>
      <Icon name="star" color="rating" size={16} />
      <AppText variant="label" color="textSecondary">
        {t('card.rating', {rating, reviewCount})}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  statistics: {flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm},
  rating: {flexDirection: 'row', alignItems: 'center', gap: 2},
});
