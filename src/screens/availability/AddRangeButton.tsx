import {useTranslation} from 'react-i18next';

import {IconButton} from '../../components/IconButton';
import {showToast} from '../../components/toasts';
import {MAX_RANGES_PER_DAY, suggestNextRange} from './ranges';
import type {RangesEditorProps} from './RangesEditor';
import {RangeSheet, useRangeSheet} from './RangeSheet';

/** The plus icon that goes with a `RangesEditor`, and the sheet that it opens. */
export const AddRangeButton = ({
  dayName,
  ranges,
  onChange,
}: RangesEditorProps) => {
  const {t} = useTranslation('availability');
  const {openSheet, sheetProps} = useRangeSheet();
  const title = t('range.addTitle', {day: dayName});

  const handlePress = (): void => {
    if (ranges.length < MAX_RANGES_PER_DAY) {
      openSheet({initialRange: suggestNextRange(ranges), otherRanges: ranges});
    } else {
      showToast('error', t('range.limitReached', {limit: MAX_RANGES_PER_DAY}));
    }
  };

  return (
    <>
      <IconButton
        icon="plus"
        color="primary"
        label={title}
        onPress={handlePress}
      />
      <RangeSheet {...sheetProps} title={title} onSubmit={onChange} />
    </>
  );
};
