import {
  createNativeStackNavigator,
  type NativeStackHeaderProps,
} from '@react-navigation/native-stack';
import {useTranslation} from 'react-i18next';
import {useReducedMotion} from 'react-native-reanimated';

import {ActivityScreen} from '../screens/activity/ActivityScreen';
import {AppLockScreen} from '../screens/appLock/AppLockScreen';
import {PinSetupScreen} from '../screens/appLock/PinSetupScreen';
import {PhoneSignInScreen} from '../screens/auth/PhoneSignInScreen';
import {SignInCodeScreen} from '../screens/auth/SignInCodeScreen';
import {SignUpScreen} from '../screens/auth/SignUpScreen';
import {BookingDetailScreen} from '../screens/bookings/BookingDetailScreen';
import {CalendarFeedScreen} from '../screens/calendarFeed/CalendarFeedScreen';
import {DeleteAccountScreen} from '../screens/deleteAccount/DeleteAccountScreen';
import {JoinSpaScreen} from '../screens/joinSpa/JoinSpaScreen';
import {MySpasScreen} from '../screens/joinSpa/MySpasScreen';
import {CameraScreen} from '../screens/profile/CameraScreen';
import {EditProfileScreen} from '../screens/profile/EditProfileScreen';
import {RemindersScreen} from '../screens/reminders/RemindersScreen';
import {TimeOffEditorScreen} from '../screens/timeOff/TimeOffEditorScreen';
import {DayBookingsScreen} from '../screens/workSummary/DayBookingsScreen';
import {WorkSummaryScreen} from '../screens/workSummary/WorkSummaryScreen';
import {useAppSelector} from '../store/hooks';
import {
  selectHasProfile,
  selectTherapistId,
} from '../store/session/sessionSlice';
import {TRANSITION_DURATION_MS} from '../theme';
import {AppHeader} from './AppHeader';
import {MainTabs} from './MainTabs';
import type {RootRoutes} from './routes';

const Stack = createNativeStackNavigator<RootRoutes>();

const renderHeader = ({options, navigation}: NativeStackHeaderProps) => (
  <AppHeader title={options.title} onBack={navigation.goBack} />
);

export const RootNavigator = () => {
  const {t} = useTranslation('navigation');
  const isSignedIn = useAppSelector(selectTherapistId) !== null;
  const hasProfile = useAppSelector(selectHasProfile);
  const isMotionReduced = useReducedMotion();

  return (
    <Stack.Navigator
      screenOptions={{
        animation: isMotionReduced ? 'fade' : 'default',
        animationDuration: TRANSITION_DURATION_MS,
        headerShown: false,
        // On iOS, react-native-screens overrides <StatusBar> with each screen's own style.
        statusBarStyle: 'light',
      }}>
      {!isSignedIn && (
        <>
          <Stack.Screen name="PhoneSignIn" component={PhoneSignInScreen} />
          <Stack.Screen name="SignInCode" component={SignInCodeScreen} />
        </>
      )}
      {isSignedIn && !hasProfile && (
        <Stack.Screen name="SignUp" component={SignUpScreen} />
      )}
      {isSignedIn && hasProfile && (
        <>
          <Stack.Screen name="MainTabs" component={MainTabs} />
          <Stack.Group
            screenOptions={{headerShown: true, header: renderHeader}}>
            <Stack.Screen
              name="BookingDetail"
              component={BookingDetailScreen}
              options={{title: t('bookingDetail')}}
            />
            <Stack.Screen
              name="EditProfile"
              component={EditProfileScreen}
              options={{title: t('editProfile')}}
            />
            <Stack.Screen
              name="Camera"
              component={CameraScreen}
              options={{title: t('camera')}}
            />
            <Stack.Screen
              name="MySpas"
              component={MySpasScreen}
              options={{title: t('mySpas')}}
            />
            <Stack.Screen
              name="JoinSpa"
              component={JoinSpaScreen}
              options={{title: t('joinSpa')}}
            />
            <Stack.Screen
              name="AppLock"
              component={AppLockScreen}
              options={{title: t('appLock')}}
            />
            <Stack.Screen
              name="PinSetup"
              component={PinSetupScreen}
              options={{title: t('appLock')}}
            />
            <Stack.Screen
              name="DeleteAccount"
              component={DeleteAccountScreen}
              options={{title: t('deleteAccount')}}
            />
            <Stack.Screen
              name="TimeOffEditor"
              component={TimeOffEditorScreen}
              options={{title: t('timeOff')}}
            />
            <Stack.Screen
              name="WorkSummary"
              component={WorkSummaryScreen}
              options={{title: t('workSummary')}}
            />
            <Stack.Screen
              name="DayBookings"
              component={DayBookingsScreen}
              options={{title: t('bookings')}}
            />
            <Stack.Screen
              name="Activity"
              component={ActivityScreen}
              options={{title: t('activity')}}
            />
            <Stack.Screen
              name="Reminders"
              component={RemindersScreen}
              options={{title: t('reminders')}}
            />
            <Stack.Screen
              name="CalendarFeed"
              component={CalendarFeedScreen}
              options={{title: t('calendarFeed')}}
            />
          </Stack.Group>
        </>
      )}
    </Stack.Navigator>
  );
};
