import auth from './auth.json';
import bookings from './bookings.json';
import checkIn from './checkIn.json';
import common from './common.json';
import errors from './errors.json';
import joinSpa from './joinSpa.json';
import navigation from './navigation.json';
import profile from './profile.json';

export const en = {
  auth,
  bookings,
  checkIn,
  common,
  errors,
  joinSpa,
  navigation,
  profile,
};
