import {minutesInDay, minutesInHour} from 'date-fns/constants';
import {type CSSProperties, useLayoutEffect, useRef} from 'react';

import {useStyles} from '../../../src/context/AppThemeProvider';
import type {
  TimePicker,
  TimePickerOptions,
} from '../../../src/services/TimePicker';
import {
  radii,
  sizes,
  spacing,
  type Theme,
  typography,
} from '../../../src/theme';

interface WheelProps {
  label: string;
  options: string[];
  selectedIndex: number;
  onSelect: (index: number) => void;
}

const ROW_HEIGHT = sizes.touchTarget;

const formatTwoDigits = (value: number): string =>
  String(value).padStart(2, '0');

const formatTwelveHour = (hour: number): string =>
  `${hour % 12 || 12} ${hour < 12 ? 'AM' : 'PM'}`;

/** Stands in for the wheels of iOS. */
const Wheels = ({
  label,
  minuteOfDay,
  stepMin,
  uses24HourClock,
  onChange,
}: TimePickerOptions) => {
  const styles = useStyles(createStyles);
  const hour = Math.floor(minuteOfDay / minutesInHour);
  const minute = minuteOfDay % minutesInHour;
  const formatHour = uses24HourClock ? formatTwoDigits : formatTwelveHour;

  return (
    <div role="group" aria-label={label} style={styles.wheels}>
      <Wheel
        label="Hour"
        options={Array.from(
          {length: minutesInDay / minutesInHour},
          (_, index) => formatHour(index),
        )}
        selectedIndex={hour}
        onSelect={index => onChange(index * minutesInHour + minute)}
      />
      <Wheel
        label="Minute"
        options={Array.from({length: minutesInHour / stepMin}, (_, index) =>
          formatTwoDigits(index * stepMin),
        )}
        selectedIndex={minute / stepMin}
        onSelect={index => onChange(hour * minutesInHour + index * stepMin)}
      />
    </div>
  );
};

const Wheel = ({label, options, selectedIndex, onSelect}: WheelProps) => {
  const styles = useStyles(createStyles);
  const listRef = useRef<HTMLDivElement>(null);

  useLayoutEffect(() => {
    listRef.current?.scrollTo({top: selectedIndex * ROW_HEIGHT});
  }, [selectedIndex]);

  return (
    <div
      ref={listRef}
      role="listbox"
      aria-label={label}
      tabIndex={0}
      onScrollEnd={({currentTarget}) =>
        onSelect(Math.round(currentTarget.scrollTop / ROW_HEIGHT))
      }
      style={styles.wheel}>
      {options.map((option, index) => (
        <div
          key={option}
          role="option"
          aria-selected={index === selectedIndex}
          onClick={() => onSelect(index)}
          style={{
            ...styles.row,
            ...(index === selectedIndex && styles.selectedRow),
          }}>
          {option}
        </div>
      ))}
    </div>
  );
};

const createStyles = ({colors}: Theme) =>
  ({
    wheels: {display: 'flex', gap: spacing.sm},
    wheel: {
      boxSizing: 'content-box',
      width: 104,
      height: ROW_HEIGHT,
      paddingBlock: 1.5 * ROW_HEIGHT,
      overflowY: 'scroll',
      scrollSnapType: 'y mandatory',
      scrollbarWidth: 'none',
      maskImage: 'linear-gradient(transparent, black 35% 65%, transparent)',
    },
    row: {
      height: ROW_HEIGHT,
      display: 'grid',
      placeItems: 'center',
      scrollSnapAlign: 'center',
      cursor: 'pointer',
      borderRadius: radii.control,
      color: colors.textSecondary,
      fontFamily: typography.bodyStrong.fontFamily,
      fontSize: typography.heading.fontSize,
    },
    selectedRow: {color: colors.text, backgroundColor: colors.background},
  }) satisfies Record<string, CSSProperties>;

export const timePicker: TimePicker = {presentation: 'inline', Wheels};
