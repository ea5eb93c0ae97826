import {useTranslation} from 'react-i18next';

import type {ActivityEntry} from '../../api';
import {AppText} from '../../components/AppText';
import {useLocale} from '../../context/LocaleProvider';
import {capitalizeFirstLetter} from '../../utils/text';
import {RatingStars} from '../reviews/RatingStars';
import {formatBookingStart} from './entryTimes';

interface EntryDetailsProps {
  entry: ActivityEntry;
}

/** A review's rating or a booking's start. A membership has no details. */
export const EntryDetails = ({entry}: EntryDetailsProps) => {
  const {t} = useTranslation(['activity', 'reviews']);
  const locale = useLocale();
  const {rating, startAt, previousStartAt, spaTimezone} = entry;

  if (rating !== null) {
    return (
      <RatingStars rating={rating} label={t('reviews:ratingLabel', {rating})} />
    );
  }
  if (startAt === null) {
    return null;
  }
  const start = formatBookingStart(startAt, spaTimezone, locale);
  if (previousStartAt === null) {
    return <AppText variant="label">{capitalizeFirstLetter(start)}</AppText>;
  }
  return (
    <>
      <AppText variant="labelStrong">{t('newStart', {start})}</AppText>
      <AppText variant="label" color="textSecondary">
        {t('previousStart', {
          start: formatBookingStart(previousStartAt, spaTimezone, locale),
        })}
      </AppText>
    </>
  );
};
