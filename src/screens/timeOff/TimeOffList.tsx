import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet} from 'react-native';

import type {AvailabilityOverrideList} from '../../api';
import {ActionBar} from '../../components/ActionBar';
import {Button, type ButtonProps} from '../../components/Button';
import {Card} from '../../components/Card';
import {LoadError} from '../../components/LoadError';
import {ScrollContent} from '../../components/ScrollContent';
import {Skeleton, SkeletonRow} from '../../components/Skeleton';
import {StatusMessage} from '../../components/StatusMessage';
import {useContentStyle} from '../../hooks/useContentStyle';
import {useRefreshControl} from '../../hooks/useRefreshControl';
import {OverrideCard} from './OverrideCard';
import {TimeOffNote} from './TimeOffNote';
import {useEarliestToday} from './useEarliestToday';

interface TimeOffListProps {
  query: {
    data?: AvailabilityOverrideList;
    error?: unknown;
    isFetching: boolean;
    refetch: () => Promise<unknown>;
  };
}

export const TimeOffList = ({query}: TimeOffListProps) => {
  const {t} = useTranslation('timeOff');
  const navigation = useNavigation();
  const contentStyle = useContentStyle();
  const refreshControl = useRefreshControl(query.refetch);
  const today = useEarliestToday();

  if (!query.data) {
    return (
      <ScrollContent>
        {query.error ? <LoadError query={query} /> : <TimeOffSkeleton />}
      </ScrollContent>
    );
  }

  // A cached list can hold overrides that have ended since.
  const overrides = query.data.results.filter(({endDate}) => endDate >= today);
  const addAction: ButtonProps = {
    label: t('add'),
    icon: 'plus',
    onPress: () => navigation.navigate('TimeOffEditor'),
  };

  if (overrides.length === 0) {
    return (
      <ScrollContent refreshControl={refreshControl}>
        <Card>
          <StatusMessage
            icon="beach"
            title={t('empty.title')}
            message={t('empty.message')}
            action={addAction}
          />
        </Card>
      </ScrollContent>
    );
  }
  return (
    <>
      <FlatList
        data={overrides}
        renderItem={({item}) => <OverrideCard override={item} today={today} />}
        refreshControl={refreshControl}
        contentContainerStyle={contentStyle}
        ListFooterComponent={TimeOffNote}
      />
      <ActionBar>
        <Button {...addAction} style={styles.addButton} />
      </ActionBar>
    </>
  );
};

const TimeOffSkeleton = () => (
  <Skeleton>
    <SkeletonRow />
    <SkeletonRow />
    <SkeletonRow />
  </Skeleton>
);

const styles = StyleSheet.create({
  addButton: {flex: 1},
});
