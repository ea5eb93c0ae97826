import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {Spa} from '../../api';
import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {RadioRow} from '../../components/RadioRow';
import {Sheet} from '../../components/Sheet';
import {SheetContent} from '../../components/SheetContent';
import {SheetHeader} from '../../components/SheetHeader';
import {Touchable} from '../../components/Touchable';
import {sizes} from '../../theme';

interface SpaFilterProps {
  spas: Spa[];
  /** Undefined for all spas. */
  selectedSpa?: Spa;
  onSelect: (spaId: string | undefined) => void;
}

export const SpaFilter = ({spas, selectedSpa, onSelect}: SpaFilterProps) => {
  const {t} = useTranslation(['workSummary', 'common']);
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = (): void => setIsOpen(false);

  const title = t('spaFilter.title');
  const allSpasOption = {id: undefined, name: t('spaFilter.all')};
  const spaName = (selectedSpa ?? allSpasOption).name;

  const handleSelect = (spaId: string | undefined): void => {
    onSelect(spaId);
    closeSheet();
  };

  return (
    <>
      <Touchable
        aria-label={t('common:switchSpa', {spaName})}
        onPress={() => setIsOpen(true)}
        style={styles.button}>
        <AppText variant="labelStrong" color="primary">
          {spaName}
        </AppText>
        <Icon name="chevron-down" color="primary" size={18} />
      </Touchable>
      <Sheet label={title} isOpen={isOpen} onClose={closeSheet}>
        <SheetContent>
          <SheetHeader title={title} onClose={closeSheet} />
          <View role="radiogroup" aria-label={title}>
            {[allSpasOption, ...spas].map(({id, name}) => (
              <RadioRow
                key={id ?? name}
                label={name}
                isSelected={id === selectedSpa?.id}
                onSelect={() => handleSelect(id)}
              />
            ))}
          </View>
        </SheetContent>
      </Sheet>
    </>
  );
};

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
  },
});
