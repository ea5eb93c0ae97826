import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {KeyboardAwareScrollView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {HeaderPanel} from '../../components/HeaderPanel';
import {Logo} from '../../components/Logo';
import {Screen} from '../../components/Screen';
import {useAppTheme} from '../../context/AppThemeProvider';
import {useContentStyle} from '../../hooks/useContentStyle';
import {radii, sizes, spacing} from '../../theme';
import {LegalFooter} from './LegalFooter';

interface AuthLayoutProps extends PropsWithChildren {
  title: string;
  subtitle: string;
}

const SHORT_SCREEN_HEIGHT = 700;
// Keeps the submit button below a focused field above the keyboard.
const KEYBOARD_CLEARANCE = sizes.control + spacing.xl;

export const AuthLayout = ({title, subtitle, children}: AuthLayoutProps) => {
  const {t} = useTranslation(['auth', 'common']);
  const {colors} = useAppTheme();
  const insets = useSafeAreaInsets();
  const contentStyle = useContentStyle();
  const isShortScreen = useWindowDimensions().height < SHORT_SCREEN_HEIGHT;

  return (
    <Screen>
      <View style={{height: insets.top, backgroundColor: colors.brand}} />
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[contentStyle, styles.content]}>
        <HeaderPanel color="brand" overlap={56}>
          <View style={[styles.brand, !isShortScreen && styles.tallBrand]}>
            <Logo size={isShortScreen ? 44 : 68} />
            <AppText variant="display" color="onBrand">
              {t('common:appName')}
            </AppText>
            <AppText color="onBrand" isCentered>
              {t('tagline')}
            </AppText>
          </View>
        </HeaderPanel>
        <Card style={styles.card}>
          <View style={styles.heading}>
            <AppText role="heading" variant="title">
              {title}
            </AppText>
            <AppText variant="label" color="textSecondary">
              {subtitle}
            </AppText>
          </View>
          {children}
        </Card>
        <LegalFooter />
      </KeyboardAwareScrollView>
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: {flexGrow: 1},
  brand: {alignItems: 'center', gap: spacing.xs},
  tallBrand: {paddingTop: spacing.xl, paddingBottom: spacing.lg},
  card: {
    gap: spacing.gutter,
    padding: spacing.lg,
    borderRadius: radii.largeCard,
  },
  heading: {gap: spacing.xs},
});
