import {StyleSheet} from 'react-native';

import {type ColorName, sizes} from '../theme';
import {Icon, type IconName} from './Icon';
import {Touchable, type TouchableProps} from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  label: string;
  color?: ColorName;
}

export const IconButton = ({
  icon,
  label,
  color,
  style,
  ...touchableProps
}: IconButtonProps) => (
  <Touchable
    aria-label={label}
    {...touchableProps}
    style={[styles.button, style]}>
    <Icon name={icon} color={touchableProps.disabled ? 'border' : color} />
  </Touchable>
);

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
