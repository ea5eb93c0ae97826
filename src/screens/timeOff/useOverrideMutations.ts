import {useTranslation} from 'react-i18next';

import {
  api,
  type AvailabilityOverride,
  type OverrideInputRequest,
  useCreateOverrideMutation,
  useDeleteOverrideMutation,
  useListOverrideConflictsMutation,
  useReplaceOverrideMutation,
} from '../../api';
import {showResultToast} from '../../components/toasts';
import {useAppDispatch} from '../../store/hooks';
import type {ConflictSheetProps} from '../availability/ConflictSheet';
import {useConflictCheck} from '../availability/useConflictCheck';
import {excludeOverride, getOverrideKind, upsertOverride} from './overrides';

interface OverrideMutations {
  isSaving: boolean;
  isRemoving: boolean;
  /** Whether a save or a removal has succeeded. */
  isFinished: boolean;
  saveOverride: (input: OverrideInputRequest) => Promise<void>;
  removeOverride: (overrideId: string) => Promise<void>;
  conflictSheetProps: ConflictSheetProps;
}

/** A save replaces the override `replacedId`, or creates one if that is undefined. */
export const useOverrideMutations = (
  replacedId: string | undefined,
): OverrideMutations => {
  const {t} = useTranslation('timeOff');
  const dispatch = useAppDispatch();
  const [listConflicts, check] = useListOverrideConflictsMutation();
  const [createOverride, creation] = useCreateOverrideMutation();
  const [replaceOverride, replacement] = useReplaceOverrideMutation();
  const [deleteOverride, deletion] = useDeleteOverrideMutation();

  // The list shows a change without waiting for the refetch, which can fail.
  const updateCache = (
    update: (overrides: AvailabilityOverride[]) => AvailabilityOverride[],
  ): void => {
    dispatch(
      api.util.updateQueryData('listOverrides', undefined, ({results}) => ({
        results: update(results),
      })),
    );
  };

  const saveInput = async (input: OverrideInputRequest): Promise<void> => {
    const result = replacedId
      ? await replaceOverride({id: replacedId, overrideInputRequest: input})
      : await createOverride(input);
    if (result.data) {
      updateCache(overrides => upsertOverride(overrides, result.data));
    }
    showResultToast(result, t(`saved.${getOverrideKind(input)}`));
  };

  const removeOverride = async (overrideId: string): Promise<void> => {
    const result = await deleteOverride(overrideId);
    if (!result.error) {
      updateCache(overrides => excludeOverride(overrides, overrideId));
    }
    showResultToast(result, t('remove.done'));
  };

  const {checkAndSave, conflictSheetProps} =
    useConflictCheck<OverrideInputRequest>({
      listConflicts: input => listConflicts({...input, replacedId}),
      saveInput,
    });

  return {
    isSaving: check.isLoading || creation.isLoading || replacement.isLoading,
    isRemoving: deletion.isLoading,
    isFinished:
      creation.isSuccess || replacement.isSuccess || deletion.isSuccess,
    saveOverride: checkAndSave,
    removeOverride,
    conflictSheetProps,
  };
};
