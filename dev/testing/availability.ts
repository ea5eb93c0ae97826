import {act} from '@testing-library/react-native';

import {parseClockTime} from '../../src/screens/availability/clockTime';
import {WEEKDAYS} from '../../src/screens/availability/week';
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
