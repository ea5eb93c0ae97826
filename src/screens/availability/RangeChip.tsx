import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {TimeRange} from '../../api';
import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {Touchable} from '../../components/Touchable';
import {useAppTheme} from '../../context/AppThemeProvider';
import {useLocale} from '../../context/LocaleProvider';
import {radii, sizes, spacing, tones} from '../../theme';
import {formatRange} from './clockTime';

interface RangeChipProps {
  dayName: string;
  range: TimeRange;
  isInvalid: boolean;
  onEdit: () => void;
  onDelete: () => void;
}

export const RangeChip = ({
  dayName,
  range,
  isInvalid,
  onEdit,
  onDelete,
}: RangeChipProps) => {
  const {t} = useTranslation('availability');
  const {colors} = useAppTheme();
  const label = formatRange(range, useLocale());
  const {foreground, background} = isInvalid ? tones.error : tones.primary;

  return (
    <View style={styles.chip}>
      <View
        style={[styles.background, {backgroundColor: colors[background]}]}
      />
      <Touchable
        aria-label={t('range.edit', {range: label, day: dayName})}
        onPress={onEdit}
        style={[styles.target, styles.label]}>
        <AppText variant="labelStrong" color={foreground}>
          {label}
        </AppText>
      </Touchable>
      <Touchable
        aria-label={t('range.delete', {range: label, day: dayName})}
        onPress={onDelete}
        style={styles.target}>
        <Icon name="close" color={foreground} size={18} />
      </Touchable>
    </View>
  );
};

const styles = StyleSheet.create({
  chip: {maxWidth: '100%', flexDirection: 'row'},
  // The chip is drawn shorter than its touch targets.
  background: {
    position: 'absolute',
    top: spacing.xs,
    bottom: spacing.xs,
    width: '100%',
    borderRadius: radii.control,
  },
  target: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  label: {
    flexShrink: 1,
    paddingStart: spacing.gutter,
    paddingVertical: spacing.sm,
  },
});
