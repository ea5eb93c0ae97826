import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast, {type ToastConfig} from 'react-native-toast-message';

import {useAppTheme} from '../context/AppThemeProvider';
import {useAnnouncement} from '../hooks/useAnnouncement';
import {cardShadow, radii, sizes, spacing, tones} from '../theme';
import {AppText} from './AppText';
import {Icon} from './Icon';
import type {ToastType} from './toasts';

interface ToastMessageProps {
  type: ToastType;
  message: string | undefined;
}

const TOAST_CONFIG: ToastConfig = {
  success: ({text1, isVisible}) =>
    isVisible && <ToastMessage type="success" message={text1} />,
  error: ({text1, isVisible}) =>
    isVisible && <ToastMessage type="error" message={text1} />,
};

/** Shows toasts below the top bar, so that they never cover its buttons. */
export const ToastHost = () => {
  const insets = useSafeAreaInsets();
  return (
    <Toast
      config={TOAST_CONFIG}
      topOffset={insets.top + sizes.topBar + spacing.sm}
    />
  );
};

const ToastMessage = ({type, message}: ToastMessageProps) => {
  const {colors} = useAppTheme();
  const {foreground, background} = tones[type];
  useAnnouncement(message);

  return (
    <View
      accessible
      role="alert"
      style={[
        styles.toast,
        {backgroundColor: colors[background], borderColor: colors[foreground]},
      ]}>
      <Icon
        name={type === 'success' ? 'check-circle' : 'alert-circle'}
        color={foreground}
      />
      <AppText variant="labelStrong" color={foreground}>
        {message}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    gap: spacing.gap,
    marginHorizontal: spacing.gutter,
    padding: spacing.gap,
    borderWidth: 1,
    borderRadius: radii.card,
    boxShadow: cardShadow,
  },
});
