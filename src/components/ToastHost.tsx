import {StyleSheet, View} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast, {type ToastConfig} from 'react-native-toast-message';

import {useAppTheme} from '../context/AppThemeProvider';
import {useAnnouncement} from '../hooks/useAnnouncement';
import {useBottomInset} from '../hooks/useBottomInset';
import {
  cardShadow,
  type ColorPair,
  radii,
  sizes,
  spacing,
  TRANSITION_DURATION_MS,
} from '../theme';
import {AppText} from './AppText';
import {Icon} from './Icon';
import type {ToastType} from './toasts';

interface ToastMessageProps {
  type: ToastType;
  message: string | undefined;
}

// Solid fills stand out from the cards under them.
const TOAST_COLORS: Record<ToastType, ColorPair> = {
  success: {foreground: 'surface', background: 'text'},
  error: {foreground: 'onPrimary', background: 'error'},
};

const TOAST_CONFIG: ToastConfig = {
  success: ({text1, isVisible}) =>
    isVisible && <ToastMessage type="success" message={text1} />,
  error: ({text1, isVisible}) =>
    isVisible && <ToastMessage type="error" message={text1} />,
};

/** The height of an action bar, which is slightly taller than the tab bar. */
const BOTTOM_BAR_HEIGHT = sizes.control + 2 * spacing.gap;

/** Shows toasts above the bottom bar or the keyboard. Touches pass through them. */
export const ToastHost = () => {
  const insets = useSafeAreaInsets();
  const coveredHeight = Math.max(
    useBottomInset(),
    insets.bottom + BOTTOM_BAR_HEIGHT,
  );
  const duration = useReducedMotion() ? 0 : TRANSITION_DURATION_MS;
  return (
    <Toast
      config={TOAST_CONFIG}
      position="bottom"
      bottomOffset={coveredHeight + spacing.xs}
      avoidKeyboard={false}
      animationConfig={{type: 'timing', duration}}
    />
  );
};

const ToastMessage = ({type, message}: ToastMessageProps) => {
  const {colors} = useAppTheme();
  const {foreground, background} = TOAST_COLORS[type];
  useAnnouncement(message);

  return (
    <View
      accessible
      role="alert"
      style={[styles.toast, {backgroundColor: colors[background]}]}>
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
    pointerEvents: 'none',
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    gap: spacing.gap,
    marginHorizontal: spacing.gutter,
    padding: spacing.gap,
    borderRadius: radii.card,
    boxShadow: cardShadow,
  },
});
