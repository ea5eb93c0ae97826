import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {FilterChip} from '../../components/FilterChip';
import {spacing} from '../../theme';

interface LeadTimePickerProps {
  leadMin: number;
  onSelect: (leadMin: number) => void;
}

const LEAD_OPTIONS_MIN = [5, 10, 15, 30, 60];

export const LeadTimePicker = ({leadMin, onSelect}: LeadTimePickerProps) => {
  const {t} = useTranslation('reminders');
  return (
    <View style={styles.container}>
      <AppText variant="labelStrong">{t('settings.leadTime')}</AppText>
      <View
        role="radiogroup"
        aria-label={t('settings.leadTime')}
        style={styles.options}>
        {LEAD_OPTIONS_MIN.map(option => (
          <FilterChip
            key={option}
            label={String(option)}
            accessibilityLabel={t('settings.leadOption', {count: option})}
            isSelected={option === leadMin}
            onSelect={() => onSelect(option)}
          />
        ))}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  container: {gap: spacing.xs, paddingVertical: spacing.gap},
  options: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.xs,
  },
});
