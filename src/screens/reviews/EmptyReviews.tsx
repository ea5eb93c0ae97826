import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import type {RatingFilter} from '../../api';
import {Card} from '../../components/Card';
import {StatusMessage} from '../../components/StatusMessage';

interface EmptyReviewsProps {
  rating: RatingFilter;
  onClearFilter: () => void;
}

export const EmptyReviews = ({rating, onClearFilter}: EmptyReviewsProps) => {
  const {t} = useTranslation('reviews');
  const navigation = useNavigation();

  return (
    <Card>
      {rating === null ? (
        <StatusMessage
          icon="star-outline"
          title={t('empty.title')}
          message={t('empty.message')}
          action={{
            label: t('empty.action'),
            onPress: () =>
              navigation.navigate('MainTabs', {screen: 'Bookings'}),
          }}
        />
      ) : (
        <StatusMessage
          icon="star-off-outline"
          title={t('emptyFilter.title', {count: rating})}
          message={t('emptyFilter.message')}
          action={{
            label: t('emptyFilter.action'),
            variant: 'tonal',
            onPress: onClearFilter,
          }}
        />
      )}
    </Card>
  );
};
