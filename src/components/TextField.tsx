import type {ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import type {TextInputProps} from 'react-native-paper';
import {TextInput} from 'react-native-paper';

import {useStyles} from '../context/AppThemeProvider';
import {radii, sizes, spacing, type Theme} from '../theme';
import {AppText} from './AppText';
import {InlineError} from './InlineError';

interface TextFieldProps extends Omit<TextInputProps, 'error' | 'label'> {
  label: string;
  errorMessage?: string;
  /** A control before the input, such as a country picker. */
  leading?: ReactNode;
  /** A control after the input, such as an Add button. */
  trailing?: ReactNode;
  /** How much of a limit is used, such as `12 of 500`. */
  counter?: string;
}

const MIN_INPUT_WIDTH = 150;

export const TextField = ({
  label,
  errorMessage,
  leading,
  trailing,
  counter,
  style,
  ...inputProps
}: TextFieldProps) => {
  const styles = useStyles(createStyles);
  const {fontScale} = useWindowDimensions();
  return (
    <View style={styles.field}>
      <View style={[styles.row, styles.labelRow]}>
        <AppText aria-hidden variant="labelStrong" color="textSecondary">
          {label}
        </AppText>
        {counter ? (
          <AppText
            variant="caption"
            color={errorMessage ? 'error' : 'textSecondary'}
            isTabular>
            {counter}
          </AppText>
        ) : null}
      </View>
      <View style={styles.row}>
        {leading}
        <TextInput
          mode="outlined"
          dense
          aria-label={label}
          error={Boolean(errorMessage)}
          outlineStyle={styles.outline}
          contentStyle={
            inputProps.multiline ? styles.multilineContent : styles.inputContent
          }
          {...inputProps}
          style={[
            styles.input,
            {flexBasis: MIN_INPUT_WIDTH * fontScale},
            style,
          ]}
        />
        {trailing}
      </View>
      <InlineError message={errorMessage} />
    </View>
  );
};

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    field: {gap: spacing.sm},
    row: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
    labelRow: {alignItems: 'center', justifyContent: 'space-between'},
    input: {
      flexGrow: 1,
      flexShrink: 1,
      backgroundColor: colors.inputBackground,
    },
    inputContent: {minHeight: sizes.control},
    multilineContent: {
      minHeight: 120,
      paddingTop: spacing.gap,
      paddingBottom: spacing.gap,
    },
    outline: {borderRadius: radii.control},
  });
