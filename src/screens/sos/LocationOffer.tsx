import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {Button} from '../../components/Button';
import {Notice} from '../../components/Notice';
import {sizes} from '../../theme';
import {useLocationPermission} from './useLocationPermission';

export const LocationOffer = () => {
  const {t} = useTranslation('sos');
  const {status, changePermission} = useLocationPermission();
  return (
    <View style={styles.container}>
      {status === 'granted' && (
        <Notice
          icon="map-marker-check-outline"
          tone="success"
          message={t('location.included')}
        />
      )}
      {status && status !== 'granted' && (
        <Button
          label={t(
            status === 'denied' ? 'location.allow' : 'location.allowInSettings',
          )}
          icon="map-marker-outline"
          variant="text"
          isCompact
          onPress={changePermission}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  // The height is reserved, so that the hold button does not move when the status arrives.
  container: {
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
