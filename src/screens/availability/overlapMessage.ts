import type {TimeRange} from '../../api';
import {i18next} from '../../i18n';
import type {Locale} from '../../services/Localization';
import {formatBounds} from './clockTime';
import {findOverlaps} from './ranges';

/** Names the earliest overlap in `ranges`, if there is one. */
export const getOverlapMessage = (
  ranges: TimeRange[],
  locale: Locale,
): string | undefined => {
  const [overlap] = findOverlaps(ranges);
  return (
    overlap &&
    i18next.t('range.overlap', {
      ns: 'availability',
      ...formatBounds(overlap, locale),
    })
  );
};
