import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {TimeRange} from '../../api';
import {InlineError} from '../../components/InlineError';
import {useLocale} from '../../context/LocaleProvider';
import {spacing} from '../../theme';
import {getOverlapMessage} from './overlapMessage';
import {RangeChip} from './RangeChip';
import {intersectsAnyRange} from './ranges';
import {RangeSheet, useRangeSheet} from './RangeSheet';
import {Timeline} from './Timeline';

export interface RangesEditorProps {
  /** A weekday or a date, for titles and accessible names. */
  dayName: string;
  ranges: TimeRange[];
  /** Receives sorted ranges, which may overlap. */
  onChange: (ranges: TimeRange[]) => void;
}

/** One day's timeline, a chip to edit or delete each range, and the first overlap. */
export const RangesEditor = ({
  dayName,
  ranges,
  onChange,
}: RangesEditorProps) => {
  const {t} = useTranslation('availability');
  const locale = useLocale();
  const {openSheet, sheetProps} = useRangeSheet();

  return (
    <View style={styles.editor}>
      <Timeline ranges={ranges} />
      <View style={styles.chips}>
        {ranges.map((range, index) => {
          const otherRanges = ranges.filter(
            (_, otherIndex) => otherIndex !== index,
          );
          return (
            <RangeChip
              key={index}
              dayName={dayName}
              range={range}
              isInvalid={intersectsAnyRange(range, otherRanges)}
              onEdit={() => openSheet({initialRange: range, otherRanges})}
              onDelete={() => onChange(otherRanges)}
            />
          );
        })}
      </View>
      <InlineError message={getOverlapMessage(ranges, locale)} />
      <RangeSheet
        {...sheetProps}
        title={t('range.editTitle', {day: dayName})}
        onSubmit={onChange}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  editor: {gap: spacing.sm, paddingBottom: spacing.xs},
  chips: {flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm},
});
