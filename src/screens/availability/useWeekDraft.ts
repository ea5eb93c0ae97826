import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {
  api,
  type Availability,
  type AvailabilityDay,
  useListWeekConflictsMutation,
  useReplaceAvailabilityMutation,
} from '../../api';
import {showResultToast} from '../../components/toasts';
import {useAppDispatch} from '../../store/hooks';
import type {ConflictSheetProps} from './ConflictSheet';
import {useConflictCheck} from './useConflictCheck';
import {dropInactiveRanges, isSameWeek} from './week';

export interface WeekQuery {
  data?: Availability;
  error?: unknown;
  isFetching: boolean;
  refetch: () => Promise<unknown>;
}

export interface WeekDraft {
  /** The edited week, or the saved one if there are no edits. Empty until the week has loaded. */
  days: AvailabilityDay[];
  hasChanges: boolean;
  isSaving: boolean;
  setDays: (days: AvailabilityDay[]) => void;
  discardChanges: () => void;
  saveChanges: () => Promise<void>;
  conflictSheetProps: ConflictSheetProps;
}

/** Holds edits apart from the query's cache, so that no refetch overwrites them. */
export const useWeekDraft = (query: WeekQuery): WeekDraft => {
  const {t} = useTranslation('availability');
  const dispatch = useAppDispatch();
  const [listConflicts, {isLoading: isChecking}] =
    useListWeekConflictsMutation();
  const [replaceAvailability, {data: saveResponse, isLoading: isReplacing}] =
    useReplaceAvailabilityMutation();
  const [editedDays, setEditedDays] = useState<AvailabilityDay[] | null>(null);

  // A refetch that started before a save can put the old week in the cache until the next one ends.
  const savedWeek =
    query.isFetching && saveResponse ? saveResponse : query.data;
  const savedDays = savedWeek?.days ?? [];
  const days = editedDays ?? savedDays;
  const isSaving = isChecking || isReplacing;

  // During a save `savedDays` is about to change, so a return to it is an edit like any other.
  const setDays = (nextDays: AvailabilityDay[]): void =>
    setEditedDays(
      !isSaving && isSameWeek(nextDays, savedDays) ? null : nextDays,
    );

  const saveDays = async (submittedDays: AvailabilityDay[]): Promise<void> => {
    const result = await replaceAvailability({
      days: dropInactiveRanges(submittedDays),
    });
    if (result.data) {
      dispatch(
        api.util.updateQueryData(
          'getAvailability',
          undefined,
          () => result.data,
        ),
      );
      // Edits made during the request remain a draft.
      setEditedDays(current => (current === submittedDays ? null : current));
    }
    showResultToast(result, t('week.saved'));
  };

  const {checkAndSave, conflictSheetProps} = useConflictCheck<
    AvailabilityDay[]
  >({
    listConflicts: submittedDays =>
      listConflicts({days: dropInactiveRanges(submittedDays)}),
    saveInput: saveDays,
  });

  return {
    days,
    hasChanges: isSaving || !isSameWeek(dropInactiveRanges(days), savedDays),
    isSaving,
    setDays,
    discardChanges: () => setEditedDays(null),
    saveChanges: () => checkAndSave(days),
    conflictSheetProps,
  };
};
