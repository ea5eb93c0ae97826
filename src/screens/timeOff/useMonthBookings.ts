import {type Booking, useListBookingsQuery} from '../../api';
import {useAppSelector} from '../../store/hooks';
import {selectBookings} from '../../store/selectors';
import {isCancelledOrNoShow} from '../../utils/bookings';
import {getLastDate} from './month';

/** The bookings to mark in `month`. Until it has loaded, and offline, those of the cached schedule. */
export const useMonthBookings = (month: string): Booking[] => {
  const schedule = useAppSelector(selectBookings);
  const {currentData} = useListBookingsQuery({
    from: month,
    to: getLastDate(month),
  });
  return (currentData?.results ?? schedule).filter(
    booking => !isCancelledOrNoShow(booking),
  );
};
