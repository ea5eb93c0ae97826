import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';

import type {RatingFilter} from '../../api';
import {FilterChip} from '../../components/FilterChip';
import {spacing} from '../../theme';
import {DESCENDING_RATINGS} from './ratings';

interface RatingFilterRowProps {
  selectedRating: RatingFilter;
  onSelect: (rating: RatingFilter) => void;
}

export const RatingFilterRow = ({
  selectedRating,
  onSelect,
}: RatingFilterRowProps) => {
  const {t} = useTranslation('reviews');
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={t('filterLabel')}
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.content}>
      <FilterChip
        label={t('allRatings')}
        isSelected={selectedRating === null}
        onSelect={() => onSelect(null)}
      />
      {DESCENDING_RATINGS.map(rating => (
        <FilterChip
          key={rating}
          label={String(rating)}
          accessibilityLabel={t('starCount', {count: rating})}
          trailingIcon="star"
          isSelected={selectedRating === rating}
          onSelect={() => onSelect(rating)}
        />
      ))}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  row: {marginHorizontal: -spacing.gutter},
  content: {gap: spacing.sm, paddingHorizontal: spacing.gutter},
});
