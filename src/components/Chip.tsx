import {StyleSheet, View} from 'react-native';

import {useAppTheme} from '../context/AppThemeProvider';
import {radii, spacing, type Tone, tones} from '../theme';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';

interface ChipProps {
  label: string;
  accessibilityLabel?: string;
  tone?: Tone;
  icon?: IconName;
}

export const Chip = ({
  label,
  accessibilityLabel,
  tone = 'primary',
  icon,
}: ChipProps) => {
  const {colors} = useAppTheme();
  const {foreground, background} = tones[tone];
  return (
    <View style={[styles.chip, {backgroundColor: colors[background]}]}>
      {icon && <Icon name={icon} color={foreground} size={14} />}
      <AppText
        variant="captionStrong"
        color={foreground}
        aria-label={accessibilityLabel}>
        {label}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
  },
});
