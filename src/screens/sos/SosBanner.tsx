import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {Touchable} from '../../components/Touchable';
import {useStyles} from '../../context/AppThemeProvider';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {getAlertStage} from '../../store/sos/sosAlerts';
import {
  selectIsSosSheetOpen,
  sosSheetOpened,
} from '../../store/sos/sosSheetSlice';
import {
  selectCurrentAlert,
  selectHasUnsentAlert,
} from '../../store/sos/sosSlice';
import {sizes, spacing, type Theme} from '../../theme';

/** Shows an active alert, or a closure that is still unsent, while the sheet is closed. */
export const SosBanner = () => {
  const {t} = useTranslation('sos');
  const dispatch = useAppDispatch();
  const styles = useStyles(createStyles);
  const alert = useAppSelector(selectCurrentAlert);
  const hasUnsentAlert = useAppSelector(selectHasUnsentAlert);
  const isSheetOpen = useAppSelector(selectIsSosSheetOpen);

  if (isSheetOpen || alert?.refusalReason) {
    return null;
  }
  if (alert) {
    return (
      <Touchable
        onPress={() => dispatch(sosSheetOpened())}
        style={[styles.banner, styles.active]}>
        <Icon name="alarm-light-outline" color="onEmergency" size={20} />
        <AppText variant="labelStrong" color="onEmergency" style={styles.text}>
          {t(`banner.${getAlertStage(alert)}`)}
        </AppText>
        <Icon name="chevron-right" color="onEmergency" />
      </Touchable>
    );
  }
  return hasUnsentAlert ? (
    <View
      accessible
      role="status"
      aria-live="polite"
      style={[styles.banner, styles.closing]}>
      <Icon name="progress-clock" color="warning" size={20} />
      <AppText variant="labelStrong" color="warning">
        {t('banner.closing')}
      </AppText>
    </View>
  ) : null;
};

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    banner: {
      minHeight: sizes.touchTarget,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.gutter,
      paddingVertical: spacing.sm,
    },
    active: {backgroundColor: colors.emergency},
    closing: {backgroundColor: colors.warningContainer},
    text: {flex: 1},
  });
