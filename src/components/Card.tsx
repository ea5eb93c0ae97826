import type {PropsWithChildren} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';

import {useStyles} from '../context/AppThemeProvider';
import {cardShadow, radii, spacing, type Theme} from '../theme';
import {Touchable} from './Touchable';

interface CardProps extends PropsWithChildren {
  onPress?: () => void;
  style?: ViewProps['style'];
}

export const Card = ({onPress, style, children}: CardProps) => {
  const styles = useStyles(createStyles);
  return onPress ? (
    <Touchable onPress={onPress} style={[styles.card, style]}>
      {children}
    </Touchable>
  ) : (
    <View style={[styles.card, style]}>{children}</View>
  );
};

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    card: {
      padding: spacing.gutter,
      borderRadius: radii.card,
      backgroundColor: colors.surface,
      boxShadow: cardShadow,
    },
  });
