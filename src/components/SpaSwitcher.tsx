import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {sizes, spacing} from '../theme';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {RadioRow} from './RadioRow';
import {Touchable} from './Touchable';

interface SpaOption {
  id: string;
  name: string;
}

interface SpaSwitcherProps {
  spas: SpaOption[];
  selectedSpa: SpaOption;
  onSelect: (spaId: string) => void;
}

/** Names the selected spa. With several spas, a press lists them. */
export const SpaSwitcher = ({
  spas,
  selectedSpa,
  onSelect,
}: SpaSwitcherProps) => {
  const {t} = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);

  const handleSelect = (spaId: string): void => {
    setIsExpanded(false);
    onSelect(spaId);
  };

  const name = (
    <AppText variant="title" isCentered>
      {selectedSpa.name}
    </AppText>
  );
  if (spas.length < 2) {
    return name;
  }
  return (
    <View>
      <Touchable
        aria-label={t('switchSpa', {spaName: selectedSpa.name})}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.button}>
        {name}
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} />
      </Touchable>
      {isExpanded && (
        <View role="radiogroup">
          {spas.map(spa => (
            <RadioRow
              key={spa.id}
              label={spa.name}
              isSelected={spa.id === selectedSpa.id}
              onSelect={() => handleSelect(spa.id)}
            />
          ))}
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
});
