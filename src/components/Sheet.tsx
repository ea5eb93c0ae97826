import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  useBottomSheetTimingConfigs,
} from '@gorhom/bottom-sheet';
import {type PropsWithChildren, useEffect, useRef} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';
import {Portal} from 'react-native-paper';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useStyles} from '../context/AppThemeProvider';
import {useBackButton} from '../hooks/useBackButton';
import {useDebouncedValue} from '../hooks/useDebouncedValue';
import {radii, type Theme, TRANSITION_DURATION_MS} from '../theme';

interface SheetProps extends PropsWithChildren {
  /** The accessible name of the dialog. */
  label: string;
  isOpen: boolean;
  /** Fills the screen, for a long list. By default, the sheet is as tall as its content. */
  isFullHeight?: boolean;
  onClose: () => void;
}

const FULL_HEIGHT_SNAP_POINTS = ['96%'];

/**
 * A modal bottom sheet around a `SheetContent` or a bottom-sheet list. The children are mounted
 * only while it shows, so their state starts afresh each time it opens.
 */
export const Sheet = (props: SheetProps) => {
  const wasRecentlyOpen = useDebouncedValue(
    props.isOpen,
    TRANSITION_DURATION_MS,
  );
  // It stays mounted until the closing animation ends.
  return props.isOpen || wasRecentlyOpen ? (
    <Portal>
      <MountedSheet {...props} />
    </Portal>
  ) : null;
};

const MountedSheet = ({
  label,
  isOpen,
  isFullHeight = false,
  onClose,
  children,
}: SheetProps) => {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheet>(null);
  const animationConfigs = useBottomSheetTimingConfigs({
    duration: TRANSITION_DURATION_MS,
  });

  useBackButton(onClose);

  useEffect(() => {
    if (isOpen) {
      sheetRef.current?.expand();
    } else {
      Keyboard.dismiss();
      sheetRef.current?.close();
    }
  }, [isOpen]);

  return (
    <View
      role="dialog"
      aria-modal
      aria-label={label}
      style={[StyleSheet.absoluteFill, styles.layer]}>
      <BottomSheet
        ref={sheetRef}
        // By default, screen readers see the whole sheet as one slider.
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel={null}
        animationConfigs={animationConfigs}
        backdropComponent={SheetBackdrop}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        enableDynamicSizing={!isFullHeight}
        enablePanDownToClose
        snapPoints={isFullHeight ? FULL_HEIGHT_SNAP_POINTS : undefined}
        topInset={insets.top}
        onClose={onClose}>
        {children}
      </BottomSheet>
    </View>
  );
};

const SheetBackdrop = (props: BottomSheetBackdropProps) => (
  <View aria-hidden style={StyleSheet.absoluteFill}>
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.6}
    />
  </View>
);

const SheetBackground = () => {
  const styles = useStyles(createStyles);
  return <View style={[StyleSheet.absoluteFill, styles.background]} />;
};

const SheetHandle = () => {
  const styles = useStyles(createStyles);
  return <View style={styles.handle} />;
};

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    layer: {pointerEvents: 'box-none'},
    background: {
      borderTopLeftRadius: radii.sheet,
      borderTopRightRadius: radii.sheet,
      backgroundColor: colors.surface,
    },
    handle: {
      width: 36,
      height: 4,
      alignSelf: 'center',
      marginTop: 8,
      borderRadius: radii.pill,
      backgroundColor: colors.border,
    },
  });
