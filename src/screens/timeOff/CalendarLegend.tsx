import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {useStyles} from '../../context/AppThemeProvider';
import {radii, spacing, type Theme} from '../../theme';

/** Hidden from screen readers, because each day's name states its marks. */
export const CalendarLegend = () => {
  const {t} = useTranslation('timeOff');
  const styles = useStyles(createStyles);
  return (
    <View aria-hidden style={styles.legend}>
      <View style={styles.item}>
        <View style={styles.bookedMark} />
        <AppText variant="caption" color="textSecondary">
          {t('calendar.bookedLegend')}
        </AppText>
      </View>
      <View style={styles.item}>
        <View style={styles.plannedMark} />
        <AppText variant="caption" color="textSecondary">
          {t('calendar.plannedLegend')}
        </AppText>
      </View>
    </View>
  );
};

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    legend: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'center',
      columnGap: spacing.gutter,
      padding: spacing.sm,
    },
    item: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
    bookedMark: {
      width: 6,
      height: 6,
      borderRadius: radii.pill,
      backgroundColor: colors.primary,
    },
    plannedMark: {
      width: 14,
      height: 14,
      borderRadius: radii.pill,
      backgroundColor: colors.border,
    },
  });
