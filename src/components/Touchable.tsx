import {
  Pressable,
  type PressableProps,
  StyleSheet,
  type ViewProps,
} from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: ViewProps['style'];
}

/** The base of every control: a button that dims while it is pressed. */
export const Touchable = ({style, ...pressableProps}: TouchableProps) => (
  <Pressable
    role="button"
    {...pressableProps}
    style={({pressed}) => [style, pressed && styles.pressed]}
  />
);

const styles = StyleSheet.create({
  pressed: {opacity: 0.72},
});
