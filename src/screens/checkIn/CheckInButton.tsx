import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {IconButton} from '../../components/IconButton';
import {Sheet} from '../../components/Sheet';
import {SheetContent} from '../../components/SheetContent';
import {CheckInFlow} from './CheckInFlow';

/** The top bar's QR icon and the sheet that it opens. */
export const CheckInButton = () => {
  const {t} = useTranslation('checkIn');
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = (): void => setIsOpen(false);

  return (
    <>
      <IconButton
        icon="qrcode"
        label={t('openButton')}
        color="onBrand"
        onPress={() => setIsOpen(true)}
      />
      <Sheet label={t('qr.title')} isOpen={isOpen} onClose={closeSheet}>
        <SheetContent>
          <CheckInFlow onClose={closeSheet} />
        </SheetContent>
      </Sheet>
    </>
  );
};
