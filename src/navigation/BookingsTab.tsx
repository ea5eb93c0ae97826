import {useListMembershipsQuery} from '../api';
import {BookingsPlaceholder} from '../screens/bookings/BookingsPlaceholder';
import {BookingsScreen} from '../screens/bookings/BookingsScreen';
import {JoinSpaScreen} from '../screens/joinSpa/JoinSpaScreen';
import {useAppSelector} from '../store/hooks';
import {selectIsApproved} from '../store/selectors';

/** Shows Join spa in place of the bookings until a membership is approved. */
export const BookingsTab = () => {
  const membershipsQuery = useListMembershipsQuery();
  const isApproved = useAppSelector(selectIsApproved);

  if (!membershipsQuery.data) {
    return <BookingsPlaceholder query={membershipsQuery} />;
  }
  return isApproved ? <BookingsScreen /> : <JoinSpaScreen />;
};
