import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {useStyles} from '../../context/AppThemeProvider';
import {usePermission} from '../../hooks/usePermission';
import {
  getAlertStage,
  isLocationShared,
  type LocalAlert,
} from '../../store/sos/sosAlerts';
import {radii, spacing, type Theme} from '../../theme';
import {ProgressStep, type ProgressStepProps} from './ProgressStep';

interface AlertProgressProps {
  alert: LocalAlert;
}

/** How far the alert has got. A step is done only when the server has confirmed it. */
export const AlertProgress = ({alert}: AlertProgressProps) => {
  const {t} = useTranslation('sos');
  const styles = useStyles(createStyles);
  const locationPermission = usePermission('location');
  const stage = getAlertStage(alert);
  const {record} = alert;
  const spaName = alert.spa.name;

  const getDeliveryStep = (): ProgressStepProps => {
    if (!record) {
      return {status: 'pending', label: t('active.contactingSpa', {spaName})};
    }
    const label =
      stage === 'received'
        ? t('stage.received')
        : t('stage.delivered', {spaName});
    return {status: 'done', label, completedAt: record.createdAt};
  };

  const getLocationStep = (): ProgressStepProps => {
    if (isLocationShared(alert)) {
      return {status: 'done', label: t('location.shared')};
    }
    if (alert.coordinates) {
      return {status: 'pending', label: t('location.found')};
    }
    return locationPermission.status === 'granted'
      ? {status: 'pending', label: t('location.finding')}
      : {status: 'skipped', label: t('location.notShared')};
  };

  const getManagerStep = (): ProgressStepProps => {
    if (record?.acknowledgedAt) {
      return {
        status: 'done',
        label: t('stage.acknowledged'),
        completedAt: record.acknowledgedAt,
      };
    }
    const label =
      stage === 'received'
        ? t('active.alertingSpa', {spaName})
        : t('active.waitingForManager');
    return {status: 'pending', label};
  };

  return (
    <View style={styles.steps}>
      <ProgressStep {...getDeliveryStep()} />
      <ProgressStep {...getLocationStep()} />
      {record && <ProgressStep {...getManagerStep()} />}
    </View>
  );
};

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    steps: {
      gap: spacing.gap,
      padding: spacing.gutter,
      borderRadius: radii.card,
      backgroundColor: colors.background,
    },
  });
