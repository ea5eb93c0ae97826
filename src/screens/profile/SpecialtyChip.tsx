import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {Touchable} from '../../components/Touchable';
import {useStyles} from '../../context/AppThemeProvider';
import {radii, sizes, spacing, type Theme} from '../../theme';

interface SpecialtyChipProps {
  specialty: string;
  action: 'add' | 'remove';
  onPress: () => void;
}

export const SpecialtyChip = ({
  specialty,
  action,
  onPress,
}: SpecialtyChipProps) => {
  const {t} = useTranslation('profile');
  const styles = useStyles(createStyles);
  const isAdded = action === 'remove';
  const color = isAdded ? 'onPrimaryContainer' : 'textSecondary';

  return (
    <Touchable
      aria-label={t(`specialties.actions.${action}`, {specialty})}
      onPress={onPress}
      style={styles.target}>
      <View style={[styles.chip, isAdded && styles.addedChip]}>
        <AppText variant="labelStrong" color={color}>
          {specialty}
        </AppText>
        <Icon name={isAdded ? 'close' : 'plus'} color={color} size={16} />
      </View>
    </Touchable>
  );
};

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    target: {
      minHeight: sizes.touchTarget,
      maxWidth: '100%',
      justifyContent: 'center',
      paddingVertical: spacing.xs,
    },
    chip: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.xs,
      paddingHorizontal: spacing.gap,
      paddingVertical: spacing.sm,
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: radii.sheet,
    },
    addedChip: {
      borderColor: colors.primaryContainer,
      backgroundColor: colors.primaryContainer,
    },
  });
