import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {KeyboardAwareScrollView} from 'react-native-keyboard-controller';

import {deletionApi} from '../../api';
import {Button} from '../../components/Button';
import {LastUpdatedBanner} from '../../components/LastUpdatedBanner';
import {LoadError} from '../../components/LoadError';
import {Screen} from '../../components/Screen';
import {Skeleton, SkeletonRow, SkeletonStatus} from '../../components/Skeleton';
import {useContentStyle} from '../../hooks/useContentStyle';
import {useRefreshControl} from '../../hooks/useRefreshControl';
import {sizes, spacing} from '../../theme';
import {BlockerList} from './BlockerList';
import {DeletionForm} from './DeletionForm';
import {DeletionSummary} from './DeletionSummary';

// Keeps the error and the submit button below the focused field above the keyboard.
const KEYBOARD_CLEARANCE = 2 * sizes.control + spacing.gutter;

export const DeleteAccountScreen = () => {
  const {t} = useTranslation('deleteAccount');
  const contentStyle = useContentStyle();
  const blockersQuery = deletionApi.useListDeletionBlockersQuery();
  const refreshControl = useRefreshControl(blockersQuery.refetch);
  const blockers = blockersQuery.data?.results;

  const renderBlockers = () => {
    if (blockers) {
      return <BlockerList blockers={blockers} />;
    }
    return blockersQuery.error ? (
      <LoadError query={blockersQuery} />
    ) : (
      <Skeleton>
        <SkeletonStatus />
        <SkeletonRow />
        <SkeletonRow />
      </Skeleton>
    );
  };

  return (
    <Screen>
      <LastUpdatedBanner query={blockersQuery} />
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        contentContainerStyle={[contentStyle, styles.content]}>
        {blockers?.length === 0 ? (
          <>
            <DeletionSummary />
            <DeletionForm onBlocked={blockersQuery.refetch} />
          </>
        ) : (
          <>
            {renderBlockers()}
            <Button
              label={t('submit')}
              isDisabled
              style={styles.disabledSubmit}
            />
          </>
        )}
      </KeyboardAwareScrollView>
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: {flexGrow: 1},
  disabledSubmit: {marginTop: 'auto'},
});
