import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useAppTheme} from '../context/AppThemeProvider';
import {NARROW_SCREEN_WIDTH, sizes, spacing} from '../theme';
import {AppText} from './AppText';
import {IconButton} from './IconButton';
import {Logo} from './Logo';

interface TopBarProps extends PropsWithChildren {
  /** Without a title, the bar shows the logo and the app's name. */
  title?: string;
  onBack?: () => void;
}

/** The brand-colored bar of a screen. Its children are the actions on the right. */
export const TopBar = ({title, onBack, children}: TopBarProps) => {
  const {t} = useTranslation();
  const {colors} = useAppTheme();
  const insets = useSafeAreaInsets();
  const isNarrow = useWindowDimensions().width < NARROW_SCREEN_WIDTH;

  return (
    <View style={{paddingTop: insets.top, backgroundColor: colors.brand}}>
      <View style={styles.row}>
        {onBack && (
          <IconButton
            icon="chevron-left"
            label={t('back')}
            color="onBrand"
            onPress={onBack}
            style={styles.back}
          />
        )}
        <View style={styles.title}>
          {title === undefined && <Logo size={26} />}
          <AppText
            role="heading"
            variant={isNarrow ? 'heading' : 'title'}
            color="onBrand"
            // As in the system's navigation bars, the title keeps to one line of a fixed height.
            allowFontScaling={false}
            adjustsFontSizeToFit
            numberOfLines={1}>
            {title ?? t('appName')}
          </AppText>
        </View>
        {children}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.topBar,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.xs,
    paddingLeft: spacing.gutter,
    paddingRight: spacing.sm,
  },
  back: {marginLeft: -spacing.gutter, marginRight: -spacing.sm},
  title: {flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
});
