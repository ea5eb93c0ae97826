import {StyleSheet, View} from 'react-native';

import {AppText} from '../../src/components/AppText';
import {FilterChip} from '../../src/components/FilterChip';
import {spacing} from '../../src/theme';

interface ChoiceRowProps<Value> {
  label: string;
  values: readonly Value[];
  selectedValue: Value;
  getValueLabel: (value: Value) => string;
  onSelect: (value: Value) => void;
}

export const ChoiceRow = <Value extends string | number>({
  label,
  values,
  selectedValue,
  getValueLabel,
  onSelect,
}: ChoiceRowProps<Value>) => (
  <View style={styles.row}>
    <AppText variant="labelStrong">{label}</AppText>
    <View role="radiogroup" aria-label={label} style={styles.chips}>
      {values.map(value => (
        <FilterChip
          key={value}
          label={getValueLabel(value)}
          isSelected={value === selectedValue}
          onSelect={() => onSelect(value)}
        />
      ))}
    </View>
  </View>
);

const styles = StyleSheet.create({
  row: {paddingVertical: spacing.sm},
  chips: {flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm},
});
