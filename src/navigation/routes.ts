import type {NavigatorScreenParams} from '@react-navigation/native';

export type MainTabRoutes = {
  Bookings: undefined;
  Availability: undefined;
  Reviews: undefined;
  Profile: undefined;
};

export type RootRoutes = {
  PhoneSignIn: undefined;
  SignInCode: {phone: string; resendAt: number};
  SignUp: undefined;
  MainTabs: NavigatorScreenParams<MainTabRoutes> | undefined;
  BookingDetail: {bookingId: string};
  EditProfile: {capturedPhotoUri: string} | undefined;
  Camera: undefined;
  MySpas: undefined;
  JoinSpa: undefined;
  AppLock: undefined;
  PinSetup: {action: 'set' | 'change' | 'remove'};
  DeleteAccount: undefined;
  TimeOffEditor: {overrideId: string} | undefined;
  WorkSummary: undefined;
  DayBookings: {date: string; spaId?: string};
  Activity: undefined;
  Reminders: undefined;
  CalendarFeed: undefined;
};

// Types `useNavigation` in every screen.
declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootRoutes {}
  }
}
