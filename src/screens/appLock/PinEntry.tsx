import {type ReactNode, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {Notice} from '../../components/Notice';
import {showErrorToast} from '../../components/toasts';
import {useServices} from '../../context/ServicesProvider';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {Keypad} from './Keypad';
import {LockoutNotice} from './LockoutNotice';
import {PIN_LENGTH, PinDots} from './PinDots';

interface PinEntryProps {
  title: string;
  extraKey?: ReactNode;
  /** While positive, a countdown shows and the keypad is disabled. */
  lockoutSeconds?: number;
  /** Receives each complete PIN. Resolves to an error message to refuse it, or to null. */
  onSubmit: (pin: string) => Promise<string | null>;
}

export const PinEntry = ({
  title,
  extraKey,
  lockoutSeconds = 0,
  onSubmit,
}: PinEntryProps) => {
  const {haptics} = useServices();
  const [pin, setPin] = useState('');
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const isLockedOut = lockoutSeconds > 0;
  const visibleError = errorMessage && !isLockedOut ? errorMessage : undefined;
  useAnnouncement(title);
  useAnnouncement(visibleError);

  const submitPin = async (completePin: string): Promise<void> => {
    try {
      const message = await onSubmit(completePin);
      if (message) {
        haptics.playEffect('error');
        setErrorMessage(message);
      }
    } catch (error) {
      showErrorToast(error);
    }
    setPin('');
  };

  const handleChangePin = (nextPin: string): void => {
    const isSubmitting = pin.length === PIN_LENGTH;
    if (isSubmitting) {
      return;
    }
    haptics.playEffect('selection');
    setPin(nextPin);
    setErrorMessage(null);
    if (nextPin.length === PIN_LENGTH) {
      submitPin(nextPin);
    }
  };

  return (
    <>
      <AppText role="heading" variant="title" color="onBrand" isCentered>
        {title}
      </AppText>
      <PinDots digitCount={pin.length} hasError={errorMessage !== null} />
      <View style={styles.message}>
        {isLockedOut && <LockoutNotice seconds={lockoutSeconds} />}
        {visibleError ? (
          <Notice
            icon="alert-circle-outline"
            tone="error"
            message={visibleError}
          />
        ) : null}
      </View>
      <Keypad
        extraKey={extraKey}
        isDisabled={isLockedOut}
        onPressDigit={digit => handleChangePin(pin + digit)}
        onDeleteDigit={() => handleChangePin(pin.slice(0, -1))}
      />
    </>
  );
};

const styles = StyleSheet.create({
  // Reserves the height of a notice, so the keys do not move when one appears.
  message: {minHeight: 36, maxWidth: '100%', alignSelf: 'center'},
});
