import appLock from './appLock.json';
import auth from './auth.json';
import availability from './availability.json';
import bookings from './bookings.json';
import checkIn from './checkIn.json';
import common from './common.json';
import deleteAccount from './deleteAccount.json';
import errors from './errors.json';
import joinSpa from './joinSpa.json';
import navigation from './navigation.json';
import notifications from './notifications.json';
import profile from './profile.json';
import recovery from './recovery.json';
import reviews from './reviews.json';
import sos from './sos.json';

export const en = {
  appLock,
  auth,
  availability,
  bookings,
  checkIn,
  common,
  deleteAccount,
  errors,
  joinSpa,
  navigation,
  notifications,
  profile,
  recovery,
  reviews,
  sos,
};
