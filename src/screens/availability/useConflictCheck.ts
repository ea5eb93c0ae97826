import {useState} from 'react';

import type {Booking, BookingList} from '../../api';
import {showErrorToast} from '../../components/toasts';
import type {ConflictSheetProps} from './ConflictSheet';

interface ConflictCheckOptions<Input> {
  listConflicts: (
    input: Input,
  ) => Promise<{data?: BookingList; error?: unknown}>;
  saveInput: (input: Input) => Promise<void>;
}

interface ConflictCheck<Input> {
  checkAndSave: (input: Input) => Promise<void>;
  conflictSheetProps: ConflictSheetProps;
}

interface Conflict<Input> {
  /** "Save anyway" saves the input that was checked, even if the form has changed since. */
  input: Input;
  bookings: Booking[];
}

/** Saves hours that conflict with no booking, and opens a `ConflictSheet` for any others. */
export const useConflictCheck = <Input>({
  listConflicts,
  saveInput,
}: ConflictCheckOptions<Input>): ConflictCheck<Input> => {
  // The conflict is kept after closing, so that the sheet's content is unchanged as it slides away.
  const [conflict, setConflict] = useState<Conflict<Input>>();
  const [isOpen, setIsOpen] = useState(false);

  const checkAndSave = async (input: Input): Promise<void> => {
    const {data, error} = await listConflicts(input);
    if (!data) {
      showErrorToast(error);
    } else if (data.results.length === 0) {
      await saveInput(input);
    } else {
      setConflict({input, bookings: data.results});
      setIsOpen(true);
    }
  };

  const confirmSave = async (): Promise<void> => {
    if (isOpen && conflict) {
      setIsOpen(false);
      await saveInput(conflict.input);
    }
  };

  return {
    checkAndSave,
    conflictSheetProps: {
      isOpen,
      bookings: conflict?.bookings ?? [],
      onConfirm: confirmSave,
      onClose: () => setIsOpen(false),
    },
  };
};
