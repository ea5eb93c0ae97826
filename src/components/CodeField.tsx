import {useState} from 'react';
import {StyleSheet, TextInput, type TextInputProps, View} from 'react-native';

import {useStyles} from '../context/AppThemeProvider';
import {MAX_BAR_FONT_SCALE, radii, spacing, type Theme} from '../theme';
import {extractDigits} from '../utils/digits';
import {AppText} from './AppText';
import {InlineError} from './InlineError';

interface CodeFieldProps extends Pick<
  TextInputProps,
  'autoComplete' | 'textContentType' | 'onSubmitEditing'
> {
  label: string;
  code: string;
  errorMessage?: string;
  onChangeCode: (code: string) => void;
}

export const CODE_LENGTH = 6;

/** Six boxes under one transparent input, so that paste, autofill and screen readers all work. */
export const CodeField = ({
  label,
  code,
  errorMessage,
  onChangeCode,
  ...inputProps
}: CodeFieldProps) => {
  const styles = useStyles(createStyles);
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused
    ? Math.min(code.length, CODE_LENGTH - 1)
    : undefined;

  const handleChangeText = (text: string): void => {
    const digits = extractDigits(text);
    // Digits that do not fit after the current code start a new one.
    const isOverflow = digits.length > CODE_LENGTH && digits.startsWith(code);
    onChangeCode(
      (isOverflow ? digits.slice(code.length) : digits).slice(0, CODE_LENGTH),
    );
  };

  return (
    <View style={styles.field}>
      <View>
        <View aria-hidden style={styles.boxes}>
          {Array.from({length: CODE_LENGTH}, (_, index) => (
            <View
              key={index}
              style={[
                styles.box,
                index === activeIndex && styles.activeBox,
                Boolean(errorMessage) && styles.invalidBox,
              ]}>
              <AppText
                variant="title"
                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
                {code[index]}
              </AppText>
            </View>
          ))}
        </View>
        <TextInput
          aria-label={label}
          value={code}
          onChangeText={handleChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          inputMode="numeric"
          autoComplete="off"
          autoFocus
          caretHidden
          {...inputProps}
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
      <InlineError message={errorMessage} />
    </View>
  );
};

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    field: {gap: spacing.gap},
    boxes: {flexDirection: 'row', gap: spacing.sm},
    box: {
      flex: 1,
      height: 56,
      alignItems: 'center',
      justifyContent: 'center',
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: radii.control,
      backgroundColor: colors.inputBackground,
    },
    activeBox: {borderWidth: 2, borderColor: colors.primary},
    invalidBox: {borderColor: colors.error},
    // iOS sends no touches to a view whose opacity is 0.01 or less.
    input: {opacity: 0.02, color: colors.transparent},
  });
