import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import type {AvailabilityDay} from '../../api';
import {IconButton} from '../../components/IconButton';
import {Sheet} from '../../components/Sheet';
import {SheetContent} from '../../components/SheetContent';
import {SheetHeader} from '../../components/SheetHeader';
import {useLocale} from '../../context/LocaleProvider';
import {CopyDayForm} from './CopyDayForm';
import {formatWeekday} from './week';

interface CopyDayButtonProps {
  day: AvailabilityDay;
  onCopy: (weekdays: number[]) => void;
}

/** A day's copy icon and the sheet that it opens. */
export const CopyDayButton = ({day, onCopy}: CopyDayButtonProps) => {
  const {t} = useTranslation('availability');
  const [isOpen, setIsOpen] = useState(false);
  const dayName = formatWeekday(day.weekday, useLocale());
  const title = t('copy.title', {day: dayName});
  const closeSheet = (): void => setIsOpen(false);

  const handleSubmit = (weekdays: number[]): void => {
    onCopy(weekdays);
    closeSheet();
  };

  return (
    <>
      <IconButton
        icon="content-copy"
        label={t('copy.open', {day: dayName})}
        onPress={() => setIsOpen(true)}
      />
      <Sheet label={title} isOpen={isOpen} onClose={closeSheet}>
        <SheetContent>
          <SheetHeader title={title} onClose={closeSheet} />
          <CopyDayForm day={day} onSubmit={handleSubmit} />
        </SheetContent>
      </Sheet>
    </>
  );
};
