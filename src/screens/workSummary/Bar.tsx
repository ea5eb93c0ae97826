import {type DimensionValue, StyleSheet, View} from 'react-native';

import {AppText, type AppTextProps} from '../../components/AppText';
import {Touchable} from '../../components/Touchable';
import {useStyles} from '../../context/AppThemeProvider';
import {sizes, type Theme} from '../../theme';

interface BarProps {
  width: DimensionValue;
  /** 0 draws only the baseline. */
  height: number;
  valueLabel: string;
  axisLabel: string;
  accessibilityLabel: string;
  isCurrent: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

// Keeps the values of adjacent bars apart. Each bar's accessible name states its value in full.
const MAX_LABEL_FONT_SCALE = 1.15;

export const Bar = ({
  width,
  height,
  valueLabel,
  axisLabel,
  accessibilityLabel,
  isCurrent,
  isDisabled,
  onPress,
}: BarProps) => {
  const styles = useStyles(createStyles);
  const fillStyle = isCurrent ? styles.currentFill : styles.fill;
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.column, {width}]}>
      {height > 0 && (
        <BarLabel
          variant="captionStrong"
          color={isCurrent ? 'text' : 'primary'}>
          {valueLabel}
        </BarLabel>
      )}
      <View style={[styles.bar, height > 0 && fillStyle, {height}]} />
      <BarLabel
        variant={isCurrent ? 'captionStrong' : 'caption'}
        color={isCurrent ? 'text' : 'textSecondary'}>
        {axisLabel}
      </BarLabel>
    </Touchable>
  );
};

/** One line of text that shrinks to the width of a column. */
export const BarLabel = (props: AppTextProps) => (
  <AppText
    variant="caption"
    color="textSecondary"
    isCentered
    numberOfLines={1}
    adjustsFontSizeToFit
    maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
    {...props}
  />
);

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    column: {minHeight: sizes.touchTarget, justifyContent: 'flex-end', gap: 2},
    bar: {
      width: '70%',
      minHeight: 4,
      alignSelf: 'center',
      borderRadius: 6,
      backgroundColor: colors.border,
    },
    fill: {backgroundColor: colors.accent},
    currentFill: {backgroundColor: colors.text},
  });
