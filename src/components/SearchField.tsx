import {useTranslation} from 'react-i18next';
import {StyleSheet, TextInput, View} from 'react-native';

import {useAppTheme, useStyles} from '../context/AppThemeProvider';
import {
  cardShadow,
  MAX_BAR_FONT_SCALE,
  radii,
  sizes,
  spacing,
  type Theme,
  typography,
} from '../theme';
import {Icon} from './Icon';
import {IconButton} from './IconButton';

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

const MAX_QUERY_LENGTH = 120;

export const SearchField = ({label, value, onChangeText}: SearchFieldProps) => {
  const {t} = useTranslation();
  const {colors} = useAppTheme();
  const styles = useStyles(createStyles);
  return (
    <View style={styles.field}>
      <Icon name="magnify" color="primary" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.textSecondary}
        selectionColor={colors.primary}
        value={value}
        onChangeText={onChangeText}
        maxLength={MAX_QUERY_LENGTH}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      {value ? (
        <IconButton
          icon="close-circle"
          label={t('clearSearch')}
          onPress={() => onChangeText('')}
        />
      ) : null}
    </View>
  );
};

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    field: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingLeft: spacing.gutter,
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: radii.pill,
      backgroundColor: colors.surface,
      boxShadow: cardShadow,
    },
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: sizes.control,
      paddingHorizontal: spacing.gap,
      color: colors.text,
      fontFamily: typography.body.fontFamily,
      fontSize: typography.body.fontSize,
    },
  });
