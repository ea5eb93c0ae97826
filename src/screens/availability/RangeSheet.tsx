import {useState} from 'react';

import type {TimeRange} from '../../api';
import {Sheet} from '../../components/Sheet';
import {SheetContent} from '../../components/SheetContent';
import {SheetHeader} from '../../components/SheetHeader';
import {type RangeEdit, RangeForm} from './RangeForm';

interface RangeSheetState {
  edit: RangeEdit | null;
  isOpen: boolean;
  onClose: () => void;
}

interface RangeSheetProps extends RangeSheetState {
  title: string;
  onSubmit: (ranges: TimeRange[]) => void;
}

/** Keeps the last edit after closing, so that the sheet's content is unchanged as it slides away. */
export const useRangeSheet = (): {
  openSheet: (edit: RangeEdit) => void;
  sheetProps: RangeSheetState;
} => {
  const [edit, setEdit] = useState<RangeEdit | null>(null);
  const [isOpen, setIsOpen] = useState(false);

  const openSheet = (nextEdit: RangeEdit): void => {
    setEdit(nextEdit);
    setIsOpen(true);
  };

  return {
    openSheet,
    sheetProps: {edit, isOpen, onClose: () => setIsOpen(false)},
  };
};

export const RangeSheet = ({
  title,
  edit,
  isOpen,
  onSubmit,
  onClose,
}: RangeSheetProps) => {
  const handleSubmit = (ranges: TimeRange[]): void => {
    onSubmit(ranges);
    onClose();
  };

  return (
    <Sheet label={title} isOpen={isOpen} onClose={onClose}>
      <SheetContent>
        <SheetHeader title={title} onClose={onClose} />
        {/* The key resets a form that is reopened for another range before it has unmounted. */}
        {edit && (
          <RangeForm
            key={JSON.stringify(edit.initialRange)}
            {...edit}
            onSubmit={handleSubmit}
          />
        )}
      </SheetContent>
    </Sheet>
  );
};
