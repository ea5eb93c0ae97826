import {StyleSheet, Text, type TextProps} from 'react-native';

import {useAppTheme} from '../context/AppThemeProvider';
import {type ColorName, type TextVariant, typography} from '../theme';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
  /** Gives all digits one width, so that a timer does not jitter. */
  isTabular?: boolean;
}

export const AppText = ({
  variant = 'body',
  color = 'text',
  isCentered,
  isTabular,
  style,
  ...textProps
}: AppTextProps) => {
  const {colors} = useAppTheme();
  return (
    <Text
      {...textProps}
      style={[
        styles.text,
        typography[variant],
        {color: colors[color]},
        isCentered && styles.centered,
        isTabular && styles.tabular,
        style,
      ]}
    />
  );
};

const styles = StyleSheet.create({
  // Text in a row wraps instead of overflowing it.
  text: {flexShrink: 1},
  centered: {textAlign: 'center'},
  tabular: {fontVariant: ['tabular-nums']},
});
