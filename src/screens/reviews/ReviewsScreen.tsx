import {useScrollToTop} from '@react-navigation/native';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet, View} from 'react-native';

import type {RatingFilter, Review} from '../../api';
import {fetchNextPageUnlessFailed} from '../../api/paging';
import {LastUpdatedBanner} from '../../components/LastUpdatedBanner';
import {LIST_WINDOW_SIZE} from '../../components/listWindow';
import {NextPageFooter} from '../../components/NextPageFooter';
import {Screen} from '../../components/Screen';
import {useLocale} from '../../context/LocaleProvider';
import {useContentStyle} from '../../hooks/useContentStyle';
import {useTimeSelector} from '../../hooks/useCurrentTime';
import {useRefreshControl} from '../../hooks/useRefreshControl';
import {spacing} from '../../theme';
import {getDateInZone} from '../../utils/spaTime';
import {EmptyReviews} from './EmptyReviews';
import {RatingFilterRow} from './RatingFilterRow';
import {RatingSummary} from './RatingSummary';
import {ReviewCard} from './ReviewCard';
import {ReviewCardSkeleton, ReviewsPlaceholder} from './ReviewsPlaceholder';
import {useReviewList} from './useReviewList';

export const ReviewsScreen = () => {
  const {t} = useTranslation('reviews');
  const {timeZone} = useLocale();
  const today = useTimeSelector(now => getDateInZone(now, timeZone));
  const contentStyle = useContentStyle();
  const listRef = useRef<FlatList<Review>>(null);
  useScrollToTop(listRef);

  const [rating, setRating] = useState<RatingFilter>(null);
  const {
    summary,
    reviews,
    hasOlderReviews,
    filteredQuery,
    displayedQuery,
    refetch,
  } = useReviewList(rating);
  const refreshControl = useRefreshControl(refetch);

  if (!summary) {
    return <ReviewsPlaceholder query={displayedQuery} />;
  }
  return (
    <Screen>
      <LastUpdatedBanner query={displayedQuery} />
      <FlatList
        ref={listRef}
        data={reviews}
        renderItem={({item}) => <ReviewCard review={item} today={today} />}
        windowSize={LIST_WINDOW_SIZE}
        onEndReached={() => fetchNextPageUnlessFailed(filteredQuery)}
        refreshControl={refreshControl}
        contentContainerStyle={contentStyle}
        ListHeaderComponent={
          summary.averageRating === null ? undefined : (
            <View style={styles.header}>
              <RatingSummary
                averageRating={summary.averageRating}
                reviewCount={summary.reviewCount}
                ratingCounts={summary.ratingCounts}
              />
              <RatingFilterRow selectedRating={rating} onSelect={setRating} />
            </View>
          )
        }
        ListEmptyComponent={
          hasOlderReviews ? undefined : (
            <EmptyReviews
              rating={rating}
              onClearFilter={() => setRating(null)}
            />
          )
        }
        ListFooterComponent={
          hasOlderReviews ? (
            <NextPageFooter
              query={filteredQuery}
              label={t('showOlder')}
              skeleton={<ReviewCardSkeleton />}
            />
          ) : undefined
        }
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  // The filter chips' touch targets add space above and below them.
  header: {gap: spacing.sm, marginBottom: -spacing.xs},
});
