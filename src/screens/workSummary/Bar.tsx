import {type DimensionValue, Pressable, StyleSheet, View} from 'react-native';

import {AppText, type AppTextProps} from '../../components/AppText';
import {useStyles} from '../../context/AppThemeProvider';
import {radii, sizes, type Theme} from '../../theme';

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
    <View style={{width}}>
      {/* A press highlights the whole column, because an empty bar has nothing to dim. */}
      <Pressable
        role="button"
        aria-label={accessibilityLabel}
        disabled={isDisabled}
        onPress={onPress}
        style={({pressed}) => [
          StyleSheet.absoluteFill,
          pressed && styles.highlight,
        ]}
      />
      <View aria-hidden style={styles.column}>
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
      </View>
    </View>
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
    highlight: {
      borderRadius: radii.control,
      backgroundColor: colors.primaryContainer,
    },
    column: {
      flexGrow: 1,
      minHeight: sizes.touchTarget,
      justifyContent: 'flex-end',
      gap: 2,
      pointerEvents: 'none',
    },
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
