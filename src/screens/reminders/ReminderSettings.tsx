import {useTranslation} from 'react-i18next';

import {RowGroup} from '../../components/RowGroup';
import {ToggleRow} from '../../components/ToggleRow';
import {useServices} from '../../context/ServicesProvider';
import {usePermission} from '../../hooks/usePermission';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {
  reminderLeadSelected,
  selectReminderLeadMin,
} from '../../store/preferences/preferencesSlice';
import {LeadTimePicker} from './LeadTimePicker';
import {PermissionNotice} from './PermissionNotice';
import {ReminderPreview} from './ReminderPreview';
import {useCanScheduleExactAlarms} from './useCanScheduleExactAlarms';

const DEFAULT_LEAD_MIN = 15;

export const ReminderSettings = () => {
  const {t} = useTranslation(['reminders', 'common']);
  const dispatch = useAppDispatch();
  const {notifications, permissions} = useServices();
  const leadMin = useAppSelector(selectReminderLeadMin);
  const {status, requestPermission} = usePermission('notifications');
  const canScheduleExactAlarms = useCanScheduleExactAlarms();
  const isOn = leadMin !== null;

  const handleToggle = async (shouldTurnOn: boolean): Promise<void> => {
    if (shouldTurnOn) {
      await requestPermission();
    }
    dispatch(reminderLeadSelected(shouldTurnOn ? DEFAULT_LEAD_MIN : null));
  };

  return (
    <RowGroup title={t('settings.heading')}>
      <ToggleRow
        icon="bell-ring-outline"
        title={t('settings.title')}
        description={t('settings.description')}
        isOn={isOn}
        onChange={handleToggle}
      />
      {isOn && status && status !== 'granted' && (
        <PermissionNotice
          icon="bell-off-outline"
          message={t('permission.message')}
          actionLabel={t('common:openSettings')}
          onAction={() => permissions.openSettings()}
        />
      )}
      {isOn && status === 'granted' && !canScheduleExactAlarms && (
        <PermissionNotice
          icon="clock-alert-outline"
          message={t('exactAlarms.message')}
          actionLabel={t('exactAlarms.action')}
          onAction={() => notifications.openExactAlarmSettings()}
        />
      )}
      {isOn && (
        <LeadTimePicker
          leadMin={leadMin}
          onSelect={option => dispatch(reminderLeadSelected(option))}
        />
      )}
      {isOn && <ReminderPreview leadMin={leadMin} />}
    </RowGroup>
  );
};
