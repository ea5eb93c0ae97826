import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../components/AppText';
import {Icon, type IconName} from '../components/Icon';
import {Touchable} from '../components/Touchable';
import {useStyles} from '../context/AppThemeProvider';
import {MAX_BAR_FONT_SCALE, radii, spacing, type Theme} from '../theme';
import type {MainTabRoutes} from './routes';

type TabName = keyof MainTabRoutes;

const TAB_ICONS: Record<TabName, {selected: IconName; unselected: IconName}> = {
  Bookings: {selected: 'calendar-check', unselected: 'calendar-check-outline'},
  Availability: {selected: 'clock', unselected: 'clock-outline'},
  Reviews: {selected: 'star', unselected: 'star-outline'},
  Profile: {selected: 'account-circle', unselected: 'account-circle-outline'},
};

export const TabBar = ({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps) => {
  const styles = useStyles(createStyles);

  const selectTab = ({key, name}: {key: string; name: string}): void => {
    const event = navigation.emit({
      type: 'tabPress',
      target: key,
      canPreventDefault: true,
    });
    if (!event.defaultPrevented) {
      navigation.navigate(name);
    }
  };

  return (
    <View role="tablist" style={[styles.bar, {paddingBottom: insets.bottom}]}>
      {state.routes.map((route, index) => {
        const isSelected = index === state.index;
        const icons = TAB_ICONS[route.name as TabName];
        const color = isSelected ? 'primary' : 'textSecondary';
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={isSelected}
            onPress={() => selectTab(route)}
            style={styles.tab}>
            <View
              style={[
                styles.indicator,
                isSelected && styles.selectedIndicator,
              ]}>
              <Icon
                name={isSelected ? icons.selected : icons.unselected}
                color={color}
              />
            </View>
            <AppText
              variant="captionStrong"
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
              {descriptors[route.key]?.options.title}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
};

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      borderTopWidth: 1,
      borderTopColor: colors.border,
      backgroundColor: colors.surface,
    },
    tab: {
      flexGrow: 1,
      alignItems: 'center',
      gap: 2,
      paddingVertical: spacing.sm,
    },
    indicator: {
      paddingHorizontal: spacing.gutter,
      paddingVertical: spacing.xs,
      borderRadius: radii.pill,
      overflow: 'hidden',
    },
    selectedIndicator: {backgroundColor: colors.primaryContainer},
  });
