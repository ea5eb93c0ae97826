import {StyleSheet, View} from 'react-native';

import {useAppTheme} from '../context/AppThemeProvider';
import {radii, type Tone, tones} from '../theme';
import {Icon, type IconName} from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  isLarge?: boolean;
}

export const IconTile = ({
  icon,
  tone = 'primary',
  isLarge = false,
}: IconTileProps) => {
  const {colors} = useAppTheme();
  const {foreground, background} = tones[tone];
  return (
    <View
      style={[
        styles.tile,
        isLarge && styles.large,
        {backgroundColor: colors[background]},
      ]}>
      <Icon name={icon} color={foreground} size={isLarge ? 44 : 22} />
    </View>
  );
};

const styles = StyleSheet.create({
  tile: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
  large: {width: 88, height: 88, borderRadius: radii.pill},
});
