import type {NavigatorScreenParams} from '@react-navigation/native';

export type MainTabRoutes = {
  Bookings: undefined;
  Profile: undefined;
};

export type RootRoutes = {
  PhoneSignIn: undefined;
  SignInCode: {phone: string; resendAt: number};
  SignUp: undefined;
  MainTabs: NavigatorScreenParams<MainTabRoutes> | undefined;
  BookingDetail: {bookingId: string};
};

// Types `useNavigation` in every screen.
declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootRoutes {}
  }
}
