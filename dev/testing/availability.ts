import {act} from '@testing-library/react-native';

import {parseClockTime} from '../../src/screens/availability/clockTime';
import {WEEKDAYS} from '../../src/screens/availability/week';
import type {ApiRecords} from '../api/records';
import {type Device, launchSignedInApp, pressButton, pressControl} from './app';

/** Parses `09:00-13:00`. */
export const parseRange = (text: string) => {
  const [start, end] = text.split('-');
  return {start, end};
};

/** Takes the ranges of each day from Monday. The remaining days are off. */
export const buildWeek = (...rangesByWeekday: string[][]) =>
  WEEKDAYS.map(weekday => {
    const ranges = (rangesByWeekday[weekday] ?? []).map(parseRange);
    return {weekday, dayOff: ranges.length === 0, ranges};
  });

/** Makes each read of the week arrive `delayMs` after the API answered it. Call before launch. */
export const delayWeekReads = ({api, services}: Device, delayMs: number) => {
  services.httpAdapter = async config => {
    const response = await api.httpAdapter(config);
    if (config.method === 'get' && config.url === '/availability') {
      await new Promise(resolve => setTimeout(resolve, delayMs));
    }
    return response;
  };
};

export const openAvailabilityTab = () => pressControl('tab', 'Availability');

export const launchWithWeek = async (...rangesByWeekday: string[][]) => {
  const device = await launchSignedInApp({
    availabilityDays: buildWeek(...rangesByWeekday),
  });
  await openAvailabilityTab();
  return device;
};

/** Without `ranges`, the dates are days off. */
export const buildOverride = (
  startDate: string,
  endDate = startDate,
  ranges: string[] = [],
) => ({
  id: `override-${startDate}`,
  startDate,
  endDate,
  ranges: ranges.map(parseRange),
});

export const openTimeOff = async () => {
  await openAvailabilityTab();
  await pressControl('radio', 'Time off');
};

export const launchTimeOff = async (records: Partial<ApiRecords> = {}) => {
  const device = await launchSignedInApp(records);
  await openTimeOff();
  return device;
};

export const launchTimeOffEditor = async (
  records: Partial<ApiRecords> = {},
) => {
  const device = await launchTimeOff(records);
  await pressButton('Add time off');
  return device;
};

/** Takes a date such as `January 15`. */
export const pressDate = (date: string) =>
  pressControl('checkbox', new RegExp(`${date}\\b`));

export const pressDayToggle = (dayName: string) =>
  pressControl('switch', `Available on ${dayName}`);

export const pickTime = async (
  {services}: Device,
  label: 'From' | 'Until',
  clockTime: string,
) => {
  await pressButton(new RegExp(`^${label} `));
  await act(() => services.timePicker.confirmTime(parseClockTime(clockTime)));
};
