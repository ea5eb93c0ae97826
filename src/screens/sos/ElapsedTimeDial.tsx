import {secondsInHour} from 'date-fns/constants';
import {differenceInSeconds} from 'date-fns/differenceInSeconds';
import {secondsToMinutes} from 'date-fns/secondsToMinutes';
import {useTranslation} from 'react-i18next';

import {useTimeSelector} from '../../hooks/useCurrentTime';
import {formatDuration} from '../../i18n/duration';
import {formatTimer} from '../../utils/timeFormat';
import {SosDial} from './SosDial';

interface ElapsedTimeDialProps {
  sentAt: string;
}

export const ElapsedTimeDial = ({sentAt}: ElapsedTimeDialProps) => {
  const {t} = useTranslation('sos');
  // The device's clock can be behind the server's.
  const seconds = useTimeSelector(now =>
    Math.max(0, differenceInSeconds(now, sentAt)),
  );
  const caption = t('active.sinceSent');

  return seconds < secondsInHour ? (
    <SosDial title={formatTimer(seconds)} caption={caption} />
  ) : (
    <SosDial
      title={formatDuration(secondsToMinutes(seconds))}
      titleVariant="heading"
      caption={caption}
    />
  );
};
