import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {Card} from '../../components/Card';
import {MenuRow} from '../../components/MenuRow';
import {Notice} from '../../components/Notice';
import {RowGroup} from '../../components/RowGroup';
import {Screen} from '../../components/Screen';
import {ScrollContent} from '../../components/ScrollContent';
import {StatusMessage} from '../../components/StatusMessage';
import {ToggleRow} from '../../components/ToggleRow';
import {useAppSelector} from '../../store/hooks';
import {selectIsLockEnabled} from '../../store/lock/lockSlice';
import {LOCK_TIMEOUT_MINUTES} from '../../store/lock/lockTimeout';
import {selectIsApproved} from '../../store/selectors';
import {useBiometricSensor} from './biometricSensor';
import {BiometricsRow} from './BiometricsRow';

export const AppLockScreen = () => {
  const {t} = useTranslation('appLock');
  const navigation = useNavigation();
  const isLockEnabled = useAppSelector(selectIsLockEnabled);
  const isApproved = useAppSelector(selectIsApproved);
  const sensor = useBiometricSensor();

  return (
    <Screen>
      <ScrollContent>
        <Card>
          {isLockEnabled ? (
            <StatusMessage
              icon="shield-lock-outline"
              tone="success"
              title={t('settings.onTitle')}
              message={t('settings.onMessage', {minutes: LOCK_TIMEOUT_MINUTES})}
            />
          ) : (
            <StatusMessage
              icon="lock-open-variant-outline"
              title={t('settings.offTitle')}
              message={t('settings.offMessage')}
            />
          )}
        </Card>
        <RowGroup>
          <ToggleRow
            icon="lock-outline"
            title={t('settings.requirePin')}
            isOn={isLockEnabled}
            onChange={isOn =>
              navigation.navigate('PinSetup', {action: isOn ? 'set' : 'remove'})
            }
          />
          {isLockEnabled && sensor && <BiometricsRow sensor={sensor} />}
          {isLockEnabled && (
            <MenuRow
              icon="dialpad"
              title={t('settings.changePin')}
              onPress={() =>
                navigation.navigate('PinSetup', {action: 'change'})
              }
            />
          )}
        </RowGroup>
        {isApproved && (
          <Notice
            icon="information-outline"
            tone="primary"
            message={t('settings.sosNote')}
          />
        )}
      </ScrollContent>
    </Screen>
  );
};
