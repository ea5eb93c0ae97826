import {minutesInDay} from 'date-fns/constants';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {TimeRange} from '../../api';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {InlineError} from '../../components/InlineError';
import {useLocale} from '../../context/LocaleProvider';
import {useServices} from '../../context/ServicesProvider';
import {formatDuration} from '../../i18n/duration';
import type {TimePickerOptions} from '../../services/TimePicker';
import {spacing} from '../../theme';
import {formatClockTime, parseClockTime} from './clockTime';
import {getOverlapMessage} from './overlapMessage';
import {
  getDurationMin,
  isValidRange,
  type RangeBound,
  setRangeBound,
  sortRanges,
  STEP_MIN,
} from './ranges';
import {TimeField} from './TimeField';
import {Timeline} from './Timeline';

export interface RangeEdit {
  initialRange: TimeRange;
  /** The rest of the day's ranges. */
  otherRanges: TimeRange[];
}

interface RangeFormProps extends RangeEdit {
  /** Receives all the day's ranges, sorted. */
  onSubmit: (ranges: TimeRange[]) => void;
}

const BOUNDS: RangeBound[] = ['start', 'end'];

/** Edits one range. An overlap is shown but accepted, because its fix may be in another range. */
export const RangeForm = ({
  initialRange,
  otherRanges,
  onSubmit,
}: RangeFormProps) => {
  const {t} = useTranslation(['availability', 'common']);
  const locale = useLocale();
  const {timePicker} = useServices();
  const [range, setRange] = useState(initialRange);
  const [activeBound, setActiveBound] = useState<RangeBound>('start');

  const isInline = timePicker.presentation === 'inline';
  const isValid = isValidRange(range);
  const ranges = isValid ? sortRanges([...otherRanges, range]) : otherRanges;
  const errorMessage = isValid
    ? getOverlapMessage(ranges, locale)
    : t('range.endsTooEarly', {start: formatClockTime(range.start, locale)});

  const getPickerOptions = (bound: RangeBound): TimePickerOptions => ({
    label: t(`range.${bound}`),
    // A picker shows 24:00 as 00:00.
    minuteOfDay: parseClockTime(range[bound]) % minutesInDay,
    stepMin: STEP_MIN,
    uses24HourClock: locale.uses24HourClock,
    onChange: minuteOfDay =>
      setRange(current => setRangeBound(current, bound, minuteOfDay)),
  });

  const editBound = (bound: RangeBound): void =>
    isInline
      ? setActiveBound(bound)
      : timePicker.openDialog(getPickerOptions(bound));

  return (
    <>
      <View style={styles.fields}>
        {BOUNDS.map(bound => (
          <TimeField
            key={bound}
            label={t(`range.${bound}`)}
            clockTime={range[bound]}
            isActive={isInline && bound === activeBound}
            onPress={() => editBound(bound)}
          />
        ))}
      </View>
      {isInline && (
        <View style={styles.wheels}>
          <timePicker.Wheels
            key={activeBound}
            {...getPickerOptions(activeBound)}
          />
        </View>
      )}
      <Timeline ranges={ranges} />
      {errorMessage ? (
        <InlineError message={errorMessage} />
      ) : (
        <AppText variant="label" color="textSecondary" isCentered>
          {t('range.duration', {
            duration: formatDuration(getDurationMin(range)),
          })}
        </AppText>
      )}
      <Button
        label={t('common:done')}
        isDisabled={!isValid}
        onPress={() => onSubmit(ranges)}
      />
    </>
  );
};

const styles = StyleSheet.create({
  fields: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.gap},
  wheels: {alignItems: 'center'},
});
