import {useState} from 'react';
import {View} from 'react-native';

import type {IconName} from './Icon';
import {MenuRow} from './MenuRow';
import {RadioRow} from './RadioRow';
import {Sheet} from './Sheet';
import {SheetContent} from './SheetContent';
import {SheetHeader} from './SheetHeader';

interface ChoiceMenuRowProps<Option> {
  icon: IconName;
  title: string;
  options: Option[];
  selectedOption: Option;
  getLabel: (option: Option) => string;
  onSelect: (option: Option) => void;
}

/** A row that shows a setting's value and opens a sheet with its options. */
export const ChoiceMenuRow = <Option extends string | number>({
  icon,
  title,
  options,
  selectedOption,
  getLabel,
  onSelect,
}: ChoiceMenuRowProps<Option>) => {
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = (): void => setIsOpen(false);

  const handleSelect = (option: Option): void => {
    onSelect(option);
    closeSheet();
  };

  return (
    <>
      <MenuRow
        icon={icon}
        title={title}
        value={getLabel(selectedOption)}
        onPress={() => setIsOpen(true)}
      />
      <Sheet label={title} isOpen={isOpen} onClose={closeSheet}>
        <SheetContent>
          <SheetHeader title={title} onClose={closeSheet} />
          <View role="radiogroup" aria-label={title}>
            {options.map(option => (
              <RadioRow
                key={option}
                label={getLabel(option)}
                isSelected={option === selectedOption}
                onSelect={() => handleSelect(option)}
              />
            ))}
          </View>
        </SheetContent>
      </Sheet>
    </>
  );
};
