import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {Touchable} from '../../components/Touchable';
import {useStyles} from '../../context/AppThemeProvider';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {selectIsApproved} from '../../store/selectors';
import {sosSheetOpened} from '../../store/sos/sosSheetSlice';
import {
  fontFamilies,
  MAX_BAR_FONT_SCALE,
  radii,
  sizes,
  spacing,
  type Theme,
} from '../../theme';

/** Opens the SOS sheet. Only an approved therapist has a spa to alert. */
export const SosButton = () => {
  const {t} = useTranslation('sos');
  const dispatch = useAppDispatch();
  const styles = useStyles(createStyles);
  const isApproved = useAppSelector(selectIsApproved);

  if (!isApproved) {
    return null;
  }
  return (
    <Touchable onPress={() => dispatch(sosSheetOpened())} style={styles.target}>
      <View style={styles.pill}>
        <AppText
          variant="labelStrong"
          color="emergency"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={styles.label}>
          {t('name')}
        </AppText>
      </View>
    </Touchable>
  );
};

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    target: {
      minHeight: sizes.touchTarget,
      justifyContent: 'center',
      paddingHorizontal: spacing.sm,
    },
    pill: {
      paddingHorizontal: spacing.gutter,
      paddingVertical: spacing.sm,
      borderRadius: radii.pill,
      backgroundColor: colors.onEmergency,
    },
    label: {fontFamily: fontFamilies.bold, letterSpacing: 0.4},
  });
