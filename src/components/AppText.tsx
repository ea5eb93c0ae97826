import type {ComponentProps} from 'react';
import {StyleSheet, Text} from 'react-native';

import {useAppTheme} from '../context/AppThemeProvider';
import {type ColorName, type TextVariant, typography} from '../theme';

export interface AppTextProps extends ComponentProps<typeof Text> {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
  /** Gives all digits one width, so that a timer does not jitter. */
  isTabular?: boolean;
}

/** As in the system's text styles, large text grows less, so that its words still fit a line. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  figure: 1.4,
  display: 1.4,
  title: 1.6,
  heading: 1.8,
};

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
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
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
