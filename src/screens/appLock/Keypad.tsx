import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {spacing} from '../../theme';
import {KeypadKey} from './KeypadKey';
import {usePinMetrics} from './usePinMetrics';

interface KeypadProps {
  /** Fills the empty position to the left of 0. */
  extraKey?: ReactNode;
  isDisabled: boolean;
  onPressDigit: (digit: string) => void;
  onDeleteDigit: () => void;
}

const DIGIT_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
];

export const Keypad = ({
  extraKey,
  isDisabled,
  onPressDigit,
  onDeleteDigit,
}: KeypadProps) => {
  const {t} = useTranslation('appLock');
  const {keySize, rowGap} = usePinMetrics();

  const renderDigitKey = (digit: string) => (
    <KeypadKey
      key={digit}
      label={digit}
      isDisabled={isDisabled}
      onPress={() => onPressDigit(digit)}
    />
  );

  return (
    <View style={{rowGap}}>
      {DIGIT_ROWS.map(digits => (
        <View key={digits[0]} style={styles.row}>
          {digits.map(renderDigitKey)}
        </View>
      ))}
      <View style={styles.row}>
        <View style={{width: keySize}}>{extraKey}</View>
        {renderDigitKey('0')}
        <KeypadKey
          label={t('pin.deleteDigit')}
          icon="backspace-outline"
          isDisabled={isDisabled}
          onPress={onDeleteDigit}
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', justifyContent: 'center', gap: spacing.lg},
});
