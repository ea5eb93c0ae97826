import {BottomSheetScrollView} from '@gorhom/bottom-sheet';
import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';

import {useBottomInset} from '../hooks/useBottomInset';
import {spacing} from '../theme';

/** The scrollable body of a `Sheet`. It grows by the keyboard's height, which lifts its fields. */
export const SheetContent = ({children}: PropsWithChildren) => {
  const bottomInset = useBottomInset();
  return (
    <BottomSheetScrollView keyboardShouldPersistTaps="handled">
      <View
        style={[styles.content, {paddingBottom: bottomInset + spacing.gutter}]}>
        {children}
      </View>
    </BottomSheetScrollView>
  );
};

const styles = StyleSheet.create({
  content: {gap: spacing.gap, paddingHorizontal: spacing.gutter},
});
