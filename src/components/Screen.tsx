import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';

import {useAppTheme} from '../context/AppThemeProvider';

interface ScreenProps extends PropsWithChildren {
  color?: 'background' | 'brand';
}

export const Screen = ({color = 'background', children}: ScreenProps) => {
  const {colors} = useAppTheme();
  return (
    <View style={[styles.screen, {backgroundColor: colors[color]}]}>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  screen: {flex: 1},
});
