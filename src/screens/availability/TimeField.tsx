import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions} from 'react-native';

import {AppText} from '../../components/AppText';
import {Touchable} from '../../components/Touchable';
import {useStyles} from '../../context/AppThemeProvider';
import {useLocale} from '../../context/LocaleProvider';
import {radii, spacing, type Theme} from '../../theme';
import {formatClockTime} from './clockTime';

interface TimeFieldProps {
  label: string;
  clockTime: string;
  /** Whether an inline picker is editing this field. */
  isActive: boolean;
  onPress: () => void;
}

/** At a font scale of 1. With larger text, two fields no longer fit in a row. */
const MIN_WIDTH = 120;

export const TimeField = ({
  label,
  clockTime,
  isActive,
  onPress,
}: TimeFieldProps) => {
  const {t} = useTranslation('availability');
  const styles = useStyles(createStyles);
  const {fontScale} = useWindowDimensions();
  const time = formatClockTime(clockTime, useLocale());

  return (
    <Touchable
      aria-label={t('range.field', {label, time})}
      aria-expanded={isActive}
      onPress={onPress}
      style={[
        styles.field,
        isActive && styles.activeField,
        {flexBasis: MIN_WIDTH * fontScale},
      ]}>
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
      <AppText variant="title" color={isActive ? 'onPrimaryContainer' : 'text'}>
        {time}
      </AppText>
    </Touchable>
  );
};

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    field: {
      flexGrow: 1,
      padding: spacing.gap,
      borderWidth: 2,
      borderColor: colors.border,
      borderRadius: radii.control,
      backgroundColor: colors.inputBackground,
    },
    activeField: {
      borderColor: colors.primary,
      backgroundColor: colors.primaryContainer,
    },
  });
