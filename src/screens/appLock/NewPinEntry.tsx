import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {PinEntry} from './PinEntry';

interface NewPinEntryProps {
  title: string;
  onConfirmed: (pin: string) => Promise<void>;
}

/** Asks for a new PIN twice. After a mismatch it starts again, since either entry may be wrong. */
export const NewPinEntry = ({title, onConfirmed}: NewPinEntryProps) => {
  const {t} = useTranslation('appLock');
  const [firstPin, setFirstPin] = useState<string | null>(null);

  const handleSubmit = async (pin: string): Promise<string | null> => {
    if (firstPin === null) {
      setFirstPin(pin);
      return null;
    }
    if (pin !== firstPin) {
      setFirstPin(null);
      return t('setup.mismatch');
    }
    await onConfirmed(pin);
    return null;
  };

  return (
    <PinEntry
      title={firstPin === null ? title : t('setup.confirmTitle')}
      onSubmit={handleSubmit}
    />
  );
};
