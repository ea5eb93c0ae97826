import {useState} from 'react';

import {
  api,
  type AvailabilityOverride,
  type OverrideInputRequest,
  type TimeRange,
} from '../../api';
import {getWeekday} from '../../utils/spaTime';
import {DEFAULT_RANGE} from '../availability/ranges';
import {
  createOneDayRange,
  type DateRange,
  extendOrRestartRange,
} from './dateRange';
import {getOverrideKind, isSameOverride, type OverrideKind} from './overrides';

interface OverrideDraft {
  kind: OverrideKind;
  /** Null until a date is selected. */
  input: OverrideInputRequest | null;
  /** The weekly hours of the first selected date. */
  weeklyRanges: TimeRange[];
  hasChanges: boolean;
  setKind: (kind: OverrideKind) => void;
  selectDate: (date: string) => void;
  setRanges: (ranges: TimeRange[]) => void;
}

/** The state of the editor. A change of kind keeps both the dates and the hours, for a change back. */
export const useOverrideDraft = (
  savedOverride: AvailabilityOverride | null,
): OverrideDraft => {
  const {data: week} = api.endpoints.getAvailability.useQueryState();
  const [kind, setKind] = useState(
    savedOverride ? getOverrideKind(savedOverride) : 'daysOff',
  );
  const [dates, setDates] = useState<DateRange | null>(savedOverride);
  const [editedRanges, setEditedRanges] = useState(
    savedOverride?.ranges.length ? savedOverride.ranges : null,
  );

  const weekday = dates && getWeekday(dates.startDate);
  const weeklyRanges =
    week?.days.find(day => day.weekday === weekday)?.ranges ?? [];
  const ranges =
    editedRanges ?? (weeklyRanges.length > 0 ? weeklyRanges : [DEFAULT_RANGE]);
  const input = dates && buildInput(kind, dates, ranges);

  return {
    kind,
    input,
    weeklyRanges,
    hasChanges: !isSameOverride(input, savedOverride),
    setKind,
    selectDate: date =>
      setDates(
        kind === 'daysOff'
          ? extendOrRestartRange(dates, date)
          : createOneDayRange(date),
      ),
    setRanges: setEditedRanges,
  };
};

const buildInput = (
  kind: OverrideKind,
  {startDate, endDate}: DateRange,
  ranges: TimeRange[],
): OverrideInputRequest =>
  kind === 'daysOff'
    ? {startDate, endDate, ranges: []}
    : {...createOneDayRange(startDate), ranges};
