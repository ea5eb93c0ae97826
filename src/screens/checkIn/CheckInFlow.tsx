import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {Booking} from '../../api';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {SheetHeader} from '../../components/SheetHeader';
import {SpaSwitcher} from '../../components/SpaSwitcher';
import {useSelectedSpa} from '../../hooks/useSelectedSpa';
import {CheckInSuccess} from './CheckInSuccess';
import {CodeEntry} from './CodeEntry';
import {QrPanel} from './QrPanel';
import {useScannedBooking} from './useScannedBooking';

interface CheckInFlowProps {
  onClose: () => void;
}

/** The steps of the check-in sheet: the QR code, code entry and the confirmation. */
export const CheckInFlow = ({onClose}: CheckInFlowProps) => {
  const {t} = useTranslation('checkIn');
  const {spas, selectedSpa, selectSpa} = useSelectedSpa();
  const [isEnteringCode, setIsEnteringCode] = useState(false);
  const [bookingMatchedByCode, setBookingMatchedByCode] = useState<Booking>();
  const scannedBooking = useScannedBooking();

  const checkedInBooking = bookingMatchedByCode ?? scannedBooking;
  if (checkedInBooking) {
    return <CheckInSuccess booking={checkedInBooking} onDone={onClose} />;
  }
  if (isEnteringCode) {
    return (
      <>
        <SheetHeader title={t('code.title')} onClose={onClose} />
        <CodeEntry onCheckedIn={setBookingMatchedByCode} />
        <Button
          label={t('code.showQr')}
          icon="qrcode"
          variant="tonal"
          onPress={() => setIsEnteringCode(false)}
        />
      </>
    );
  }
  return (
    <>
      <SheetHeader title={t('qr.title')} onClose={onClose} />
      {selectedSpa && (
        <>
          <View>
            <SpaSwitcher
              spas={spas}
              selectedSpa={selectedSpa}
              onSelect={selectSpa}
            />
            <AppText variant="label" color="textSecondary" isCentered>
              {t('qr.instruction')}
            </AppText>
          </View>
          <QrPanel spaId={selectedSpa.id} />
        </>
      )}
      <Button
        label={t('qr.enterCode')}
        icon="dialpad"
        variant="tonal"
        onPress={() => setIsEnteringCode(true)}
      />
    </>
  );
};
