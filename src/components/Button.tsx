import {ActivityIndicator, StyleSheet, View} from 'react-native';

import {useAppTheme} from '../context/AppThemeProvider';
import {type ColorPair, radii, sizes, spacing, tones} from '../theme';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {Touchable, type TouchableProps} from './Touchable';

const VARIANTS = {
  primary: {foreground: 'onPrimary', background: 'primary'},
  tonal: tones.primary,
  text: {foreground: 'primary', background: 'transparent'},
  destructive: {foreground: 'onPrimary', background: 'error'},
  destructiveTonal: tones.error,
} satisfies Record<string, ColorPair>;

const DISABLED_TEXT_COLORS: ColorPair = {
  foreground: 'textSecondary',
  background: 'transparent',
};

export interface ButtonProps extends Omit<
  TouchableProps,
  'children' | 'disabled'
> {
  label: string;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isCompact?: boolean;
  isBusy?: boolean;
  isDisabled?: boolean;
}

export const Button = ({
  label,
  variant = 'primary',
  icon,
  isCompact = false,
  isBusy = false,
  isDisabled = false,
  style,
  ...touchableProps
}: ButtonProps) => {
  const {colors} = useAppTheme();
  const disabledColors =
    variant === 'text' ? DISABLED_TEXT_COLORS : tones.neutral;
  const {foreground, background} = isDisabled
    ? disabledColors
    : VARIANTS[variant];

  return (
    <Touchable
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      {...touchableProps}
      style={[
        styles.button,
        isCompact && styles.compact,
        {backgroundColor: colors[background]},
        style,
      ]}>
      <View style={[styles.content, isBusy && styles.invisible]}>
        {icon && <Icon name={icon} color={foreground} size={20} />}
        <AppText
          variant={isCompact ? 'labelStrong' : 'bodyStrong'}
          color={foreground}
          isCentered>
          {label}
        </AppText>
      </View>
      {isBusy && (
        <ActivityIndicator
          aria-hidden
          color={colors[foreground]}
          style={StyleSheet.absoluteFill}
        />
      )}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  compact: {minHeight: sizes.touchTarget},
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  invisible: {opacity: 0},
});
