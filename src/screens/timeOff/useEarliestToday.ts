import {useLocale} from '../../context/LocaleProvider';
import {useTimeSelector} from '../../hooks/useCurrentTime';
import {useAppSelector} from '../../store/hooks';
import {selectApprovedSpas} from '../../store/selectors';
import {getDateInZone} from '../../utils/spaTime';

/** The earliest current date among the therapist's spas. A date is past once it has ended at all of them. */
export const useEarliestToday = (): string => {
  const spas = useAppSelector(selectApprovedSpas);
  const {timeZone} = useLocale();
  return useTimeSelector(now => {
    const spaDates = spas.map(spa => getDateInZone(now, spa.timezone));
    return spaDates.sort().at(0) ?? getDateInZone(now, timeZone);
  });
};
