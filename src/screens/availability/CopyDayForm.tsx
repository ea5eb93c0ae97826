import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {AvailabilityDay} from '../../api';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {CheckboxRow} from '../../components/CheckboxRow';
import {Chip} from '../../components/Chip';
import {useStyles} from '../../context/AppThemeProvider';
import {useLocale} from '../../context/LocaleProvider';
import {spacing, type Theme} from '../../theme';
import {capitalizeFirstLetter} from '../../utils/text';
import {formatRange} from './clockTime';
import {formatWeekday, WEEKDAYS} from './week';

interface CopyDayFormProps {
  day: AvailabilityDay;
  onSubmit: (weekdays: number[]) => void;
}

export const CopyDayForm = ({day, onSubmit}: CopyDayFormProps) => {
  const {t} = useTranslation('availability');
  const locale = useLocale();
  const styles = useStyles(createStyles);
  const [selectedWeekdays, setSelectedWeekdays] = useState<number[]>([]);
  const otherWeekdays = WEEKDAYS.filter(weekday => weekday !== day.weekday);

  const setWeekdayChecked = (weekday: number, isChecked: boolean): void =>
    setSelectedWeekdays(current =>
      isChecked
        ? [...current, weekday]
        : current.filter(other => other !== weekday),
    );

  return (
    <>
      <View style={styles.chips}>
        {day.ranges.map((range, index) => (
          <Chip key={index} label={formatRange(range, locale)} />
        ))}
      </View>
      <AppText variant="label" color="textSecondary">
        {t('copy.message')}
      </AppText>
      <View>
        <CheckboxRow
          label={t('copy.allDays')}
          isChecked={selectedWeekdays.length === otherWeekdays.length}
          onChange={isChecked =>
            setSelectedWeekdays(isChecked ? otherWeekdays : [])
          }
        />
        <View style={styles.divider} />
        {otherWeekdays.map(weekday => (
          <CheckboxRow
            key={weekday}
            label={capitalizeFirstLetter(formatWeekday(weekday, locale))}
            isChecked={selectedWeekdays.includes(weekday)}
            onChange={isChecked => setWeekdayChecked(weekday, isChecked)}
          />
        ))}
      </View>
      <Button
        label={t('copy.submit', {count: selectedWeekdays.length})}
        isDisabled={selectedWeekdays.length === 0}
        onPress={() => onSubmit(selectedWeekdays)}
      />
    </>
  );
};

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    chips: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
    divider: {height: 1, backgroundColor: colors.border},
  });
