import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';

import {getErrorMessage} from '../i18n/errorMessage';
import {spacing} from '../theme';
import {Button} from './Button';
import {Card} from './Card';
import {InlineError} from './InlineError';
import {Skeleton} from './Skeleton';

interface NextPageFooterProps {
  query: {error?: unknown; isFetching: boolean; fetchNextPage: () => unknown};
  /** The label of the button that loads the next page. */
  label: string;
  /** The placeholder of one item. */
  skeleton: ReactNode;
}

/** The end of a list that has further pages on the server. */
export const NextPageFooter = ({
  query,
  label,
  skeleton,
}: NextPageFooterProps) => {
  if (query.error) {
    return (
      <Card style={styles.error}>
        <InlineError message={getErrorMessage(query.error)} />
        <Button
          label={label}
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
    <Skeleton>{skeleton}</Skeleton>
  ) : (
    <Button
      label={label}
      variant="tonal"
      onPress={() => query.fetchNextPage()}
    />
  );
};

const styles = StyleSheet.create({
  error: {gap: spacing.gap},
});
