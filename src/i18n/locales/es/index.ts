import activity from './activity.json';
import appLock from './appLock.json';
import auth from './auth.json';
import availability from './availability.json';
import bookings from './bookings.json';
import calendarFeed from './calendarFeed.json';
import checkIn from './checkIn.json';
import common from './common.json';
import deleteAccount from './deleteAccount.json';
import errors from './errors.json';
import joinSpa from './joinSpa.json';
import navigation from './navigation.json';
import notifications from './notifications.json';
import preferences from './preferences.json';
import profile from './profile.json';
import recovery from './recovery.json';
import reminders from './reminders.json';
import reviews from './reviews.json';
import sos from './sos.json';
import timeOff from './timeOff.json';
import workSummary from './workSummary.json';

export const es = {
  activity,
  appLock,
  auth,
  availability,
  bookings,
  calendarFeed,
  checkIn,
  common,
  deleteAccount,
  errors,
  joinSpa,
  navigation,
  notifications,
  preferences,
  profile,
  recovery,
  reminders,
  reviews,
  sos,
  timeOff,
  workSummary,
};
