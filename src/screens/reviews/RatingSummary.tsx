import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import type {ReviewPage} from '../../api';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Meter} from '../../components/Meter';
import {useLocale} from '../../context/LocaleProvider';
import {spacing} from '../../theme';
import {DESCENDING_RATINGS, formatAverageRating} from './ratings';
import {RatingStars} from './RatingStars';

interface RatingSummaryProps {
  averageRating: number;
  reviewCount: number;
  ratingCounts: ReviewPage['ratingCounts'];
}

interface DistributionRowProps {
  rating: number;
  count: number;
  totalCount: number;
}

const DIGIT_WIDTH = 8;

export const RatingSummary = ({
  averageRating,
  reviewCount,
  ratingCounts,
}: RatingSummaryProps) => {
  const {t} = useTranslation('reviews');
  const averageText = formatAverageRating(averageRating, useLocale());

  return (
    <Card style={styles.card}>
      <View accessible style={styles.average}>
        <AppText aria-hidden variant="figure">
          {averageText}
        </AppText>
        <RatingStars
          rating={averageRating}
          label={t('ratingLabel', {rating: averageText})}
        />
        <AppText variant="caption" color="textSecondary">
          {t('reviewCount', {count: reviewCount})}
        </AppText>
      </View>
      <View style={styles.distribution}>
        {DESCENDING_RATINGS.map(rating => (
          <DistributionRow
            key={rating}
            rating={rating}
            count={ratingCounts[rating] ?? 0}
            totalCount={reviewCount}
          />
        ))}
      </View>
    </Card>
  );
};

const DistributionRow = ({rating, count, totalCount}: DistributionRowProps) => {
  const {t} = useTranslation('reviews');
  const {fontScale} = useWindowDimensions();
  // Every row reserves the same width for its count, so that the bars share one scale.
  const minWidth = String(totalCount).length * DIGIT_WIDTH * fontScale;

  return (
    <View
      accessible
      role="img"
      aria-label={t('distributionLabel', {rating, count})}
      style={styles.row}>
      <AppText variant="caption" color="textSecondary" isTabular>
        {rating}
      </AppText>
      <View style={styles.meter}>
        <Meter fraction={count / totalCount} />
      </View>
      <AppText
        variant="caption"
        color="textSecondary"
        isTabular
        style={[styles.count, {minWidth}]}>
        {count}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.lg,
    rowGap: spacing.gap,
  },
  average: {alignItems: 'center', gap: 2},
  distribution: {flexGrow: 1, flexBasis: 130, gap: spacing.xs},
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  meter: {flex: 1},
  count: {textAlign: 'right'},
});
