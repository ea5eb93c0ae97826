import {
  type BottomTabBarProps,
  type BottomTabHeaderProps,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import {useTranslation} from 'react-i18next';

import {ProfileTabScreen} from '../screens/profile/ProfileTabScreen';
import {AppHeader} from './AppHeader';
import {BookingsTab} from './BookingsTab';
import type {MainTabRoutes} from './routes';
import {TabBar} from './TabBar';

const Tabs = createBottomTabNavigator<MainTabRoutes>();

const renderTabBar = (props: BottomTabBarProps) => <TabBar {...props} />;

const renderHeader = ({route, options}: BottomTabHeaderProps) => (
  <AppHeader title={route.name === 'Bookings' ? undefined : options.title} />
);

export const MainTabs = () => {
  const {t} = useTranslation('navigation');
  return (
    <Tabs.Navigator
      tabBar={renderTabBar}
      screenOptions={{header: renderHeader}}>
      <Tabs.Screen
        name="Bookings"
        component={BookingsTab}
        options={{title: t('bookings')}}
      />
      <Tabs.Screen
        name="Profile"
        component={ProfileTabScreen}
        options={{title: t('profile')}}
      />
    </Tabs.Navigator>
  );
};
