import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {Touchable} from '../../components/Touchable';
import {useStyles} from '../../context/AppThemeProvider';
import {useLocale} from '../../context/LocaleProvider';
import {MAX_BAR_FONT_SCALE, radii, sizes, type Theme} from '../../theme';
import {formatDate} from '../../utils/timeFormat';
import {type DateRange, includesDate} from './dateRange';

interface DayCellProps {
  date: string;
  today: string;
  selection: DateRange | null;
  /** Whether another override includes `date`. */
  isPlanned: boolean;
  bookingCount: number;
  onPress: () => void;
}

const CIRCLE_SIZE = 42;
const DOT_SIZE = 5;

export const DayCell = ({
  date,
  today,
  selection,
  isPlanned,
  bookingCount,
  onPress,
}: DayCellProps) => {
  const {t} = useTranslation('timeOff');
  const locale = useLocale();
  const styles = useStyles(createStyles);

  const isPast = date < today;
  const isSelected = selection !== null && includesDate(selection, date);
  const isStart = date === selection?.startDate;
  const isEnd = date === selection?.endDate;
  const isBound = isStart || isEnd;
  const hasDot = bookingCount > 0 && !isPast;

  const getLabel = (): string => {
    let label = formatDate(date, 'long', locale);
    if (date === today) {
      label = t('calendar.today', {date: label});
    }
    if (hasDot) {
      label = t('calendar.bookedDay', {date: label, count: bookingCount});
    }
    return isPlanned ? t('calendar.plannedDay', {date: label}) : label;
  };

  return (
    <Touchable
      role="checkbox"
      aria-label={getLabel()}
      aria-checked={isSelected}
      disabled={isPast || isPlanned}
      onPress={onPress}
      style={styles.cell}>
      {isSelected && (
        <View
          style={[
            styles.band,
            isStart && styles.startBand,
            isEnd && styles.endBand,
          ]}
        />
      )}
      <View
        style={[
          styles.circle,
          date === today && styles.todayCircle,
          isPlanned && styles.plannedCircle,
          isBound && styles.boundCircle,
        ]}>
        <AppText
          variant={isPast || isPlanned ? 'body' : 'bodyStrong'}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={[
            isPast && styles.pastText,
            isPlanned && styles.plannedText,
            isSelected && styles.selectedText,
            isBound && styles.boundText,
          ]}>
          {formatDate(date, 'day', locale)}
        </AppText>
      </View>
      {hasDot && <View style={[styles.dot, isBound && styles.boundDot]} />}
    </Touchable>
  );
};

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    cell: {
      height: sizes.touchTarget,
      alignItems: 'center',
      justifyContent: 'center',
    },
    band: {
      position: 'absolute',
      start: 0,
      end: 0,
      height: CIRCLE_SIZE,
      backgroundColor: colors.primaryContainer,
    },
    startBand: {start: '50%'},
    endBand: {end: '50%'},
    circle: {
      width: CIRCLE_SIZE,
      height: CIRCLE_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      borderWidth: 1,
      borderColor: colors.transparent,
      borderRadius: radii.pill,
    },
    todayCircle: {borderColor: colors.primary},
    plannedCircle: {backgroundColor: colors.border},
    boundCircle: {backgroundColor: colors.primary},
    pastText: {color: colors.inactiveControl},
    plannedText: {
      color: colors.textSecondary,
      textDecorationLine: 'line-through',
    },
    selectedText: {color: colors.onPrimaryContainer},
    boundText: {color: colors.onPrimary},
    dot: {
      position: 'absolute',
      bottom: 7,
      width: DOT_SIZE,
      height: DOT_SIZE,
      borderRadius: radii.pill,
      backgroundColor: colors.primary,
    },
    boundDot: {backgroundColor: colors.onPrimary},
  });
