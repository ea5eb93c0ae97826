import {useNavigation} from '@react-navigation/native';

import type {ActivityEntry} from '../../api';
import {useAppSelector} from '../../store/hooks';
import {selectIsApproved} from '../../store/selectors';

/** Returns a function that opens the entry's record, or undefined if its screen is unavailable. */
export const useOpenRecord = ({
  type,
  recordId,
}: ActivityEntry): (() => void) | undefined => {
  const navigation = useNavigation();
  const isApproved = useAppSelector(selectIsApproved);

  if (type.startsWith('membership_')) {
    return () => navigation.navigate('MySpas');
  }
  if (!isApproved) {
    return undefined;
  }
  return type === 'review_received'
    ? () => navigation.navigate('MainTabs', {screen: 'Reviews'}, {pop: true})
    : () => navigation.navigate('BookingDetail', {bookingId: recordId});
};
