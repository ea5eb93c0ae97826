import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet, View} from 'react-native';

import {type Spa, useListMembershipsQuery, useSearchSpasQuery} from '../../api';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {HeaderPanel} from '../../components/HeaderPanel';
import {LastUpdatedBanner} from '../../components/LastUpdatedBanner';
import {ListHeading} from '../../components/ListHeading';
import {LoadError} from '../../components/LoadError';
import {Screen} from '../../components/Screen';
import {SearchField} from '../../components/SearchField';
import {Skeleton, SkeletonRow} from '../../components/Skeleton';
import {StatusMessage} from '../../components/StatusMessage';
import {useContentStyle} from '../../hooks/useContentStyle';
import {useDebouncedValue} from '../../hooks/useDebouncedValue';
import {useRefreshControl} from '../../hooks/useRefreshControl';
import {useAppSelector} from '../../store/hooks';
import {selectApprovedSpas} from '../../store/selectors';
import {spacing} from '../../theme';
import {RequestButton} from './RequestButton';
import {RequestList} from './RequestList';
import {SpaCard} from './SpaCard';

const SEARCH_DEBOUNCE_MS = 300;

export const JoinSpaScreen = () => {
  const {t} = useTranslation(['joinSpa', 'common']);
  const contentStyle = useContentStyle();
  const [searchText, setSearchText] = useState('');
  const query = useDebouncedValue(searchText.trim(), SEARCH_DEBOUNCE_MS);
  const spasQuery = useSearchSpasQuery({q: query});
  const membershipsQuery = useListMembershipsQuery();
  const approvedSpas = useAppSelector(selectApprovedSpas);
  const isApproved = approvedSpas.length > 0;
  const refreshControl = useRefreshControl(
    () => Promise.all([spasQuery.refetch(), membershipsQuery.refetch()]),
    'onBrand',
  );

  // The previous results stay visible while a search loads, but not after it has failed.
  const page = spasQuery.error ? spasQuery.currentData : spasQuery.data;

  const renderSpa = ({item: spa}: {item: Spa}) =>
    approvedSpas.some(({id}) => id === spa.id) ? (
      <SpaCard spa={spa} status="approved" />
    ) : (
      <SpaCard spa={spa}>
        <RequestButton spa={spa} />
      </SpaCard>
    );

  const renderEmptyList = () => {
    if (page) {
      const clearAction = {
        label: t('common:clearSearch'),
        onPress: () => setSearchText(''),
      };
      return (
        <Card>
          <StatusMessage
            icon="magnify"
            title={t('emptyTitle')}
            message={t('emptyMessage')}
            action={query ? clearAction : undefined}
          />
        </Card>
      );
    }
    return spasQuery.error ? (
      <LoadError query={spasQuery} />
    ) : (
      <Skeleton>
        <SkeletonRow />
        <SkeletonRow />
        <SkeletonRow />
      </Skeleton>
    );
  };

  return (
    <Screen color="brand">
      <LastUpdatedBanner query={membershipsQuery} />
      <FlatList
        data={page?.results}
        renderItem={renderSpa}
        refreshControl={refreshControl}
        contentContainerStyle={contentStyle}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={
          <View style={styles.header}>
            <HeaderPanel color="surface">
              <View style={styles.introduction}>
                <AppText role="heading" variant="title">
                  {t(isApproved ? 'memberTitle' : 'title')}
                </AppText>
                <AppText variant="label" color="textSecondary">
                  {t(isApproved ? 'memberSubtitle' : 'subtitle')}
                </AppText>
              </View>
            </HeaderPanel>
            <SearchField
              label={t('search')}
              value={searchText}
              onChangeText={setSearchText}
            />
            <RequestList />
            <ListHeading title={query ? t('results') : t('allSpas')} />
          </View>
        }
        ListEmptyComponent={renderEmptyList()}
        ListFooterComponent={
          page?.nextCursor ? (
            <AppText variant="label" color="onBrand" isCentered>
              {t('moreResults')}
            </AppText>
          ) : undefined
        }
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  header: {gap: spacing.gap},
  introduction: {gap: spacing.xs, paddingRight: spacing.xl},
});
