/** The rules for one day's ranges. Times are zero-padded `HH:mm`, so they compare as strings. */
import {minutesInDay} from 'date-fns/constants';

import type {TimeRange} from '../../api';
import {parseClockTime, serializeClockTime} from './clockTime';

export type RangeBound = keyof TimeRange;

export const STEP_MIN = 15;
export const MAX_RANGES_PER_DAY = 12;
export const DEFAULT_RANGE: TimeRange = {start: '09:00', end: '17:00'};

const DAY_START = '00:00';
const DAY_END = '24:00';
const ADDED_RANGE_DURATION_MIN = 60;

export const isValidRange = ({start, end}: TimeRange): boolean => start < end;

export const getDurationMin = ({start, end}: TimeRange): number =>
  parseClockTime(end) - parseClockTime(start);

export const sortRanges = (ranges: TimeRange[]): TimeRange[] =>
  [...ranges].sort(
    (first, second) =>
      parseClockTime(first.start) - parseClockTime(second.start),
  );

/** The union of `ranges`, as sorted ranges that neither touch nor overlap. */
const mergeRanges = (ranges: TimeRange[]): TimeRange[] => {
  const mergedRanges: TimeRange[] = [];
  for (const range of sortRanges(ranges)) {
    const previous = mergedRanges.at(-1);
    if (!previous || previous.end < range.start) {
      mergedRanges.push({...range});
    } else if (previous.end < range.end) {
      previous.end = range.end;
    }
  }
  return mergedRanges;
};

/** The minutes that `ranges` cover. An overlap counts once. */
export const getCoveredMinutes = (ranges: TimeRange[]): number =>
  mergeRanges(ranges).reduce(
    (total, range) => total + getDurationMin(range),
    0,
  );

const intersectRanges = (first: TimeRange, second: TimeRange): TimeRange => ({
  start: first.start > second.start ? first.start : second.start,
  end: first.end < second.end ? first.end : second.end,
});

/** The sorted periods that two or more ranges cover. Touching ranges do not overlap. */
export const findOverlaps = (ranges: TimeRange[]): TimeRange[] => {
  const intersections = ranges.flatMap((range, index) =>
    ranges.slice(index + 1).map(other => intersectRanges(range, other)),
  );
  return mergeRanges(intersections.filter(isValidRange));
};

export const hasOverlap = (ranges: TimeRange[]): boolean =>
  findOverlaps(ranges).length > 0;

export const intersectsAnyRange = (
  range: TimeRange,
  others: TimeRange[],
): boolean => others.some(other => isValidRange(intersectRanges(range, other)));

/** A range of `durationMin`, cut short at midnight. */
const createRange = (start: string, durationMin: number): TimeRange => ({
  start,
  end: serializeClockTime(
    Math.min(parseClockTime(start) + durationMin, minutesInDay),
  ),
});

/** Starts where the last range ends or, if that is midnight, at the start of the last free gap. */
export const suggestNextRange = (ranges: TimeRange[]): TimeRange => {
  const [last, previous] = mergeRanges(ranges).reverse();
  if (!last || getDurationMin(last) === minutesInDay) {
    return DEFAULT_RANGE;
  }
  const gap =
    last.end === DAY_END
      ? {start: previous?.end ?? DAY_START, end: last.start}
      : {start: last.end, end: DAY_END};
  return intersectRanges(gap, createRange(gap.start, ADDED_RANGE_DURATION_MIN));
};

/**
 * Applies a picked time. An end of 00:00 means 24:00, and a start that reaches the end of a valid
 * range moves that end too, which keeps the duration.
 */
export const setRangeBound = (
  range: TimeRange,
  bound: RangeBound,
  minuteOfDay: number,
): TimeRange => {
  const clockTime = serializeClockTime(minuteOfDay - (minuteOfDay % STEP_MIN));
  if (bound === 'end') {
    return {...range, end: clockTime === DAY_START ? DAY_END : clockTime};
  }
  return isValidRange(range) && clockTime >= range.end
    ? createRange(clockTime, getDurationMin(range))
    : {...range, start: clockTime};
};
