import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {InlineError} from '../../components/InlineError';
import {Skeleton} from '../../components/Skeleton';
import {getErrorMessage} from '../../i18n/errorMessage';
import {spacing} from '../../theme';
import {ReviewCardSkeleton} from './ReviewsPlaceholder';

interface OlderReviewsFooterProps {
  query: {error?: unknown; isFetching: boolean; fetchNextPage: () => unknown};
}

/** The end of a list that has further reviews on the server. */
export const OlderReviewsFooter = ({query}: OlderReviewsFooterProps) => {
  const {t} = useTranslation('reviews');

  if (query.error) {
    return (
      <Card style={styles.error}>
        <InlineError message={getErrorMessage(query.error)} />
        <Button
          label={t('showOlder')}
          icon="refresh"
          variant="tonal"
          isBusy={query.isFetching}
          onPress={() => query.fetchNextPage()}
        />
      </Card>
    );
  }
  // RTK Query ignores a page request during a refetch, so scrolling alone may not load the page.
  return query.isFetching ? (
    <Skeleton>
      <ReviewCardSkeleton />
    </Skeleton>
  ) : (
    <Button
      label={t('showOlder')}
      variant="tonal"
      onPress={() => query.fetchNextPage()}
    />
  );
};

const styles = StyleSheet.create({
  error: {gap: spacing.gap},
});
