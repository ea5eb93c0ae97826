import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {TextInput, type TextInputProps} from 'react-native-paper';

import {useStyles} from '../context/AppThemeProvider';
import {radii, sizes, spacing, type Theme} from '../theme';
import {AppText} from './AppText';
import {InlineError} from './InlineError';

interface TextFieldProps extends Omit<TextInputProps, 'error' | 'label'> {
  label: string;
  errorMessage?: string;
  /** A control before the input, such as a country picker. */
  leading?: ReactNode;
}

export const TextField = ({
  label,
  errorMessage,
  leading,
  style,
  ...inputProps
}: TextFieldProps) => {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.field}>
      <AppText aria-hidden variant="labelStrong" color="textSecondary">
        {label}
      </AppText>
      <View style={styles.row}>
        {leading}
        <TextInput
          mode="outlined"
          dense
          aria-label={label}
          error={Boolean(errorMessage)}
          outlineStyle={styles.outline}
          contentStyle={styles.inputContent}
          {...inputProps}
          style={[styles.input, style]}
        />
      </View>
      <InlineError message={errorMessage} />
    </View>
  );
};

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    field: {gap: spacing.sm},
    row: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
    input: {
      flexGrow: 1,
      flexBasis: 150,
      backgroundColor: colors.inputBackground,
    },
    inputContent: {minHeight: sizes.control},
    outline: {borderRadius: radii.control},
  });
