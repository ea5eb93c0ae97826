import {StyleSheet, View} from 'react-native';

import {useStyles} from '../context/AppThemeProvider';
import {radii, sizes, spacing, type Theme} from '../theme';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';

interface FilterChipProps {
  label: string;
  accessibilityLabel?: string;
  trailingIcon?: IconName;
  isSelected: boolean;
  onSelect: () => void;
}

/** One option of a single choice. Its parent has the role `radiogroup`. */
export const FilterChip = ({
  label,
  accessibilityLabel,
  trailingIcon,
  isSelected,
  onSelect,
}: FilterChipProps) => {
  const styles = useStyles(createStyles);
  const color = isSelected ? 'onPrimary' : 'primary';
  return (
    <Touchable
      role="radio"
      aria-label={accessibilityLabel}
      aria-checked={isSelected}
      onPress={onSelect}
      style={styles.target}>
      <View style={[styles.chip, isSelected && styles.selectedChip]}>
        <AppText variant="labelStrong" color={color}>
          {label}
        </AppText>
        {trailingIcon && <Icon name={trailingIcon} color={color} size={14} />}
      </View>
    </Touchable>
  );
};

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    target: {
      minWidth: sizes.touchTarget,
      minHeight: sizes.touchTarget,
      maxWidth: '100%',
      justifyContent: 'center',
      paddingVertical: spacing.xs,
    },
    chip: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 2,
      paddingHorizontal: spacing.gap,
      paddingVertical: spacing.sm,
      borderWidth: 1,
      borderColor: colors.primary,
      borderRadius: radii.pill,
    },
    selectedChip: {backgroundColor: colors.primary},
  });
