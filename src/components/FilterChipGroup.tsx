import {StyleSheet, View} from 'react-native';

import {spacing} from '../theme';
import {FilterChip} from './FilterChip';

interface FilterChipGroupProps<Option> {
  label: string;
  options: readonly Option[];
  selectedOption: Option;
  getLabel: (option: Option) => string;
  onSelect: (option: Option) => void;
}

export const FilterChipGroup = <Option extends string>({
  label,
  options,
  selectedOption,
  getLabel,
  onSelect,
}: FilterChipGroupProps<Option>) => (
  <View role="radiogroup" aria-label={label} style={styles.group}>
    {options.map(option => (
      <FilterChip
        key={option}
        label={getLabel(option)}
        isSelected={option === selectedOption}
        onSelect={() => onSelect(option)}
      />
    ))}
  </View>
);

const styles = StyleSheet.create({
  group: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
  },
});
