import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {useStyles} from '../../context/AppThemeProvider';
import {
  MAX_BAR_FONT_SCALE,
  radii,
  spacing,
  type TextVariant,
  type Theme,
} from '../../theme';

interface SosDialProps extends PropsWithChildren {
  title: string;
  titleVariant?: TextVariant;
  caption?: string;
}

export const DIAL_SIZE = 184;
export const RING_WIDTH = 12;

/** The red disc inside its ring. The children are drawn over the ring. */
export const SosDial = ({
  title,
  titleVariant = 'display',
  caption,
  children,
}: SosDialProps) => {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.ring}>
      <View style={styles.disc}>
        <Icon name="alarm-light-outline" color="onEmergency" size={34} />
        <AppText
          variant={titleVariant}
          color="onEmergency"
          isCentered
          isTabular
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {title}
        </AppText>
        {caption ? (
          <AppText
            variant="caption"
            color="onEmergency"
            isCentered
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
            {caption}
          </AppText>
        ) : null}
      </View>
      {children}
    </View>
  );
};

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    ring: {
      width: DIAL_SIZE,
      height: DIAL_SIZE,
      alignSelf: 'center',
      padding: RING_WIDTH,
      borderRadius: radii.pill,
      backgroundColor: colors.errorContainer,
    },
    disc: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      paddingHorizontal: spacing.gutter,
      paddingBottom: spacing.sm,
      borderRadius: radii.pill,
      backgroundColor: colors.emergency,
    },
  });
