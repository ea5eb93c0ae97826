import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {Review} from '../../api';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Chip} from '../../components/Chip';
import {useLocale} from '../../context/LocaleProvider';
import {formatRelativeDate} from '../../i18n/relativeDate';
import {spacing} from '../../theme';
import {getDateInZone} from '../../utils/spaTime';
import {RatingStars} from './RatingStars';

interface ReviewCardProps {
  review: Review;
  /** The current date in the device's time zone. */
  today: string;
}

export const ReviewCard = memo(({review, today}: ReviewCardProps) => {
  const {t} = useTranslation('reviews');
  const locale = useLocale();
  const {rating, comment, serviceName, createdAt} = review;
  const date = getDateInZone(Date.parse(createdAt), locale.timeZone);

  return (
    <Card>
      <View accessible style={styles.content}>
        <View style={styles.header}>
          <RatingStars rating={rating} label={t('ratingLabel', {rating})} />
          <AppText variant="caption" color="textSecondary">
            {formatRelativeDate(date, today, locale)}
          </AppText>
        </View>
        {comment ? (
          <AppText>{comment}</AppText>
        ) : (
          <AppText variant="label" color="textSecondary">
            {t('noComment')}
          </AppText>
        )}
        <Chip label={serviceName} />
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  content: {gap: spacing.sm},
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
