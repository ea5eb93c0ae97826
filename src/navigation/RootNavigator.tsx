import {
  createNativeStackNavigator,
  type NativeStackHeaderProps,
} from '@react-navigation/native-stack';
import {useTranslation} from 'react-i18next';

import {PhoneSignInScreen} from '../screens/auth/PhoneSignInScreen';
import {SignInCodeScreen} from '../screens/auth/SignInCodeScreen';
import {SignUpScreen} from '../screens/auth/SignUpScreen';
import {BookingDetailScreen} from '../screens/bookings/BookingDetailScreen';
import {useAppSelector} from '../store/hooks';
import {selectHasProfile, selectTherapistId} from '../store/sessionSlice';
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

  return (
    <Stack.Navigator screenOptions={{headerShown: false}}>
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
          </Stack.Group>
        </>
      )}
    </Stack.Navigator>
  );
};
