import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {ClosedSosStatus} from '../../api';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Notice} from '../../components/Notice';
import {SheetHeader} from '../../components/SheetHeader';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {selectIsLocked} from '../../store/lock/lockSlice';
import type {LocalAlert} from '../../store/sos/sosAlerts';
import {sosUnlockRequested} from '../../store/sos/sosSheetSlice';
import {sosClosureRequested} from '../../store/sos/sosSlice';
import {spacing} from '../../theme';
import {AlertProgress} from './AlertProgress';
import {ElapsedTimeDial} from './ElapsedTimeDial';
import {EmergencyCallButton} from './EmergencyCallButton';
import {SosDial} from './SosDial';

interface ActivePanelProps {
  alert: LocalAlert;
  onClose: () => void;
}

export const ActivePanel = ({alert, onClose}: ActivePanelProps) => {
  const {t} = useTranslation('sos');
  const dispatch = useAppDispatch();
  const isLocked = useAppSelector(selectIsLocked);
  const {record, spa} = alert;

  const closeAlert = (status: ClosedSosStatus): void => {
    dispatch(isLocked ? sosUnlockRequested() : sosClosureRequested(status));
  };

  return (
    <>
      <SheetHeader
        title={t(record ? 'active.title' : 'active.sendingTitle')}
        onClose={onClose}
      />
      {record ? (
        <ElapsedTimeDial sentAt={record.createdAt} />
      ) : (
        <>
          <SosDial title={t('stage.sending')} titleVariant="heading" />
          <Notice
            icon="cellphone-wireless"
            tone="warning"
            message={t('active.keepOpen')}
          />
        </>
      )}
      <AlertProgress alert={alert} />
      <Button
        label={t('active.resolve')}
        onPress={() => closeAlert('resolved')}
      />
      <View style={styles.actions}>
        <Button
          label={t('active.falseAlarm')}
          variant="tonal"
          onPress={() => closeAlert('false_alarm')}
          style={styles.action}
        />
        <EmergencyCallButton spa={spa} style={styles.action} />
      </View>
      {isLocked && (
        <AppText variant="label" color="textSecondary" isCentered>
          {t('active.unlockFirst')}
        </AppText>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  // When the buttons wrap, the call button goes first, so that a small phone still shows it.
  actions: {flexDirection: 'row', flexWrap: 'wrap-reverse', gap: spacing.gap},
  action: {flexGrow: 1, minWidth: '45%'},
});
