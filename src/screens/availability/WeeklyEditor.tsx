import {useScrollToTop} from '@react-navigation/native';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList} from 'react-native';

import type {AvailabilityDay, TimeRange} from '../../api';
import {AppText} from '../../components/AppText';
import {showToast} from '../../components/toasts';
import {useLocale} from '../../context/LocaleProvider';
import {useContentStyle} from '../../hooks/useContentStyle';
import {useRefreshControl} from '../../hooks/useRefreshControl';
import {DayCard} from './DayCard';
import {EmptyWeekCard} from './EmptyWeekCard';
import {DEFAULT_RANGE, hasOverlap} from './ranges';
import {SaveBar} from './SaveBar';
import type {WeekDraft, WeekQuery} from './useWeekDraft';
import {
  formatWeekday,
  getActiveRanges,
  getWeeklyMinutes,
  MONDAY_TO_FRIDAY,
  replaceRanges,
  toggleDay,
} from './week';
import {WeekPlaceholder} from './WeekPlaceholder';

interface WeeklyEditorProps {
  query: WeekQuery;
  draft: WeekDraft;
}

export const WeeklyEditor = ({query, draft}: WeeklyEditorProps) => {
  const {t} = useTranslation('availability');
  const locale = useLocale();
  const contentStyle = useContentStyle();
  const listRef = useRef<FlatList<AvailabilityDay>>(null);
  useScrollToTop(listRef);
  const refreshControl = useRefreshControl(query.refetch);
  const {days, hasChanges, isSaving, setDays, discardChanges, saveChanges} =
    draft;

  const setRanges = (weekdays: number[], ranges: TimeRange[]): void =>
    setDays(replaceRanges(days, weekdays, ranges));

  const handleSave = async (): Promise<void> => {
    const invalidDay = days.find(day => hasOverlap(getActiveRanges(day)));
    if (invalidDay) {
      listRef.current?.scrollToItem({item: invalidDay, viewPosition: 0.5});
      showToast(
        'error',
        t('week.fixOverlap', {day: formatWeekday(invalidDay.weekday, locale)}),
      );
      return;
    }
    await saveChanges();
  };

  if (!query.data) {
    return <WeekPlaceholder query={query} />;
  }
  return (
    <>
      <FlatList
        ref={listRef}
        data={days}
        keyExtractor={day => String(day.weekday)}
        renderItem={({item: day}) => (
          <DayCard
            day={day}
            onToggle={() => setDays(toggleDay(days, day.weekday))}
            onChangeRanges={ranges => setRanges([day.weekday], ranges)}
            onCopy={weekdays => setRanges(weekdays, day.ranges)}
          />
        )}
        // A card that has not been measured yet has only an estimated offset.
        onScrollToIndexFailed={({index, averageItemLength}) =>
          listRef.current?.scrollToOffset({offset: index * averageItemLength})
        }
        refreshControl={refreshControl}
        contentContainerStyle={contentStyle}
        ListHeaderComponent={
          getWeeklyMinutes(days) === 0 && !hasChanges ? (
            <EmptyWeekCard
              onStart={() => setRanges(MONDAY_TO_FRIDAY, [DEFAULT_RANGE])}
            />
          ) : undefined
        }
        ListFooterComponent={
          <AppText variant="caption" color="textSecondary" isCentered>
            {t('week.note')}
          </AppText>
        }
      />
      {hasChanges && (
        <SaveBar
          isSaving={isSaving}
          onDiscard={discardChanges}
          onSave={handleSave}
        />
      )}
    </>
  );
};
