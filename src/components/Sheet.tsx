import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  useBottomSheetTimingConfigs,
} from '@gorhom/bottom-sheet';
import {type PropsWithChildren, useEffect, useRef, useState} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useStyles} from '../context/AppThemeProvider';
import {useBackButton} from '../hooks/useBackButton';
import {useDebouncedValue} from '../hooks/useDebouncedValue';
import {radii, type Theme, TRANSITION_DURATION_MS} from '../theme';
import {ModalPortal} from './ModalHost';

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
  const {isOpen} = props;
  const wasRecentlyOpen = useDebouncedValue(isOpen, TRANSITION_DURATION_MS);
  const openingCount = useOpeningCount(isOpen);
  // It stays mounted until the closing animation ends, unless a new opening replaces it.
  return isOpen || wasRecentlyOpen ? (
    <ModalPortal key={openingCount} isOpen={isOpen}>
      <MountedSheet {...props} />
    </ModalPortal>
  ) : null;
};

const useOpeningCount = (isOpen: boolean): number => {
  const [previous, setPrevious] = useState({isOpen, count: 0});
  if (isOpen !== previous.isOpen) {
    setPrevious({isOpen, count: previous.count + (isOpen ? 1 : 0)});
  }
  return previous.count;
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

  const isClosingRef = useRef(false);

  // The library also reports the end of a requested closing, which can follow the next opening.
  const handleDismiss = (): void => {
    if (!isClosingRef.current) {
      onClose();
    }
  };

  useBackButton(handleDismiss);

  useEffect(() => {
    if (!isOpen) {
      isClosingRef.current = true;
      Keyboard.dismiss();
      sheetRef.current?.forceClose();
    }
  }, [isOpen]);

  return (
    <View
      role="dialog"
      aria-modal
      aria-label={label}
      onAccessibilityEscape={handleDismiss}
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
        onClose={handleDismiss}>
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
