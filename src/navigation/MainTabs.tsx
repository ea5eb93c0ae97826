import {
  type BottomTabBarProps,
  type BottomTabHeaderProps,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import {useTranslation} from 'react-i18next';

import {AvailabilityScreen} from '../screens/availability/AvailabilityScreen';
import {ProfileTabScreen} from '../screens/profile/ProfileTabScreen';
import {ReviewsScreen} from '../screens/reviews/ReviewsScreen';
import {useAppSelector} from '../store/hooks';
import {selectIsApproved} from '../store/selectors';
import {AppHeader} from './AppHeader';
import {BookingsTab} from './BookingsTab';
import type {MainTabRoutes} from './routes';
import {TabBar} from './TabBar';

const Tabs = createBottomTabNavigator<MainTabRoutes>();

const renderTabBar = (props: BottomTabBarProps) => <TabBar {...props} />;

const renderHeader = ({route, options}: BottomTabHeaderProps) =>
  route.name === 'Bookings' ? (
    <AppHeader hasActivityButton />
  ) : (
    <AppHeader title={options.title} />
  );

export const MainTabs = () => {
  const {t} = useTranslation('navigation');
  const isApproved = useAppSelector(selectIsApproved);

  return (
    <Tabs.Navigator
      tabBar={renderTabBar}
      screenOptions={{header: renderHeader}}>
      <Tabs.Screen
        name="Bookings"
        component={BookingsTab}
        options={{title: t('bookings')}}
      />
      {isApproved && (
        <>
          <Tabs.Screen
            name="Availability"
            component={AvailabilityScreen}
            options={{title: t('availability')}}
          />
          <Tabs.Screen
            name="Reviews"
            component={ReviewsScreen}
            options={{title: t('reviews')}}
          />
        </>
      )}
      <Tabs.Screen
        name="Profile"
        component={ProfileTabScreen}
        options={{title: t('profile')}}
      />
    </Tabs.Navigator>
  );
};
