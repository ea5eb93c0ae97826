import type {CountryCode} from 'libphonenumber-js';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet} from 'react-native';

import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {Sheet} from '../../components/Sheet';
import {Touchable} from '../../components/Touchable';
import {useStyles} from '../../context/AppThemeProvider';
import {radii, sizes, spacing, type Theme} from '../../theme';
import {getCountry} from './countries';
import {CountryList} from './CountryList';

interface CountryButtonProps {
  countryCode: CountryCode;
  onChange: (countryCode: CountryCode) => void;
}

export const CountryButton = ({countryCode, onChange}: CountryButtonProps) => {
  const {t} = useTranslation('auth');
  const styles = useStyles(createStyles);
  const [isOpen, setIsOpen] = useState(false);
  const {name, callingCode} = getCountry(countryCode);

  const openSheet = (): void => {
    Keyboard.dismiss();
    setIsOpen(true);
  };
  const closeSheet = (): void => setIsOpen(false);
  const handleSelect = (code: CountryCode): void => {
    onChange(code);
    closeSheet();
  };

  return (
    <>
      <Touchable
        aria-label={t('country.button', {name, countryCode, callingCode})}
        onPress={openSheet}
        style={styles.button}>
        <AppText variant="bodyStrong">
          {countryCode} +{callingCode}
        </AppText>
        <Icon name="chevron-down" color="text" size={18} />
      </Touchable>
      <Sheet
        label={t('country.title')}
        isOpen={isOpen}
        isFullHeight
        onClose={closeSheet}>
        <CountryList
          selectedCode={countryCode}
          onSelect={handleSelect}
          onClose={closeSheet}
        />
      </Sheet>
    </>
  );
};

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    button: {
      minHeight: sizes.control,
      flexDirection: 'row',
      alignItems: 'center',
      paddingLeft: spacing.gap,
      paddingRight: spacing.xs,
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: radii.control,
      backgroundColor: colors.inputBackground,
    },
  });
