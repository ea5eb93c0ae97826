import {StyleSheet} from 'react-native';

import {AppText} from '../../components/AppText';
import {Icon, type IconName} from '../../components/Icon';
import {Touchable} from '../../components/Touchable';
import {useStyles} from '../../context/AppThemeProvider';
import {MAX_BAR_FONT_SCALE, radii, type Theme} from '../../theme';
import {usePinMetrics} from './usePinMetrics';

interface KeypadKeyProps {
  label: string;
  /** Shown in place of the label. */
  icon?: IconName;
  isDisabled?: boolean;
  onPress: () => void;
}

export const KeypadKey = ({
  label,
  icon,
  isDisabled = false,
  onPress,
}: KeypadKeyProps) => {
  const styles = useStyles(createStyles);
  const {keySize} = usePinMetrics();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.key,
        {width: keySize, height: keySize},
        !icon && styles.filled,
        isDisabled && styles.disabled,
      ]}>
      {icon ? (
        <Icon name={icon} color="onBrand" size={28} />
      ) : (
        <AppText
          variant="display"
          color="onBrand"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {label}
        </AppText>
      )}
    </Touchable>
  );
};

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    key: {
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.pill,
    },
    filled: {backgroundColor: colors.brandControl},
    disabled: {opacity: 0.4},
  });
