import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {v4 as createUuid} from 'uuid';

import {AppText} from '../../components/AppText';
import {Notice} from '../../components/Notice';
import {SheetHeader} from '../../components/SheetHeader';
import {SpaSwitcher} from '../../components/SpaSwitcher';
import {useSelectedSpa} from '../../hooks/useSelectedSpa';
import {useAppDispatch} from '../../store/hooks';
import {sosRaised} from '../../store/sos/sosSlice';
import {EmergencyCallButton} from './EmergencyCallButton';
import {HoldButton} from './HoldButton';
import {LocationOffer} from './LocationOffer';

interface IdlePanelProps {
  onClose: () => void;
}

export const IdlePanel = ({onClose}: IdlePanelProps) => {
  const {t} = useTranslation(['sos', 'errors']);
  const dispatch = useAppDispatch();
  const {spas, selectedSpa, selectSpa} = useSelectedSpa();

  return (
    <>
      <SheetHeader title={t('idle.title')} onClose={onClose} />
      {selectedSpa ? (
        <>
          <View>
            <SpaSwitcher
              spas={spas}
              selectedSpa={selectedSpa}
              onSelect={selectSpa}
            />
            <AppText variant="label" color="textSecondary" isCentered>
              {t('idle.description')}
            </AppText>
          </View>
          <HoldButton
            onComplete={() =>
              dispatch(sosRaised({id: createUuid(), spa: selectedSpa}))
            }
          />
          <LocationOffer />
          <EmergencyCallButton spa={selectedSpa} />
        </>
      ) : (
        <Notice
          icon="information-outline"
          tone="warning"
          message={t('errors:membership_required')}
        />
      )}
    </>
  );
};
