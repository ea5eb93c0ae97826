import {useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {AppText} from '../../src/components/AppText';
import {IconButton} from '../../src/components/IconButton';
import {useStyles} from '../../src/context/AppThemeProvider';
import {cardShadow, radii, sizes, spacing, type Theme} from '../../src/theme';
import {ControlPanel} from './ControlPanel';
import type {StandIn} from './createStandIn';

interface ControlOverlayProps {
  standIn: StandIn;
}

/** A tab at the screen's edge that shows an unused sign-in code and opens the control panel. */
export const ControlOverlay = ({standIn}: ControlOverlayProps) => {
  const {api} = standIn;
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const [isOpen, setIsOpen] = useState(false);
  const [signInCode, setSignInCode] = useState<string | null>(null);

  useEffect(
    () =>
      api.addRequestListener(({headers}) =>
        setSignInCode(headers.Authorization ? null : api.records.signInCode),
      ),
    [api],
  );

  return isOpen ? (
    <View style={StyleSheet.absoluteFill}>
      <ControlPanel standIn={standIn} onClose={() => setIsOpen(false)} />
    </View>
  ) : (
    <View style={[styles.tab, {top: insets.top + sizes.topBar + spacing.sm}]}>
      <IconButton
        icon="tune-variant"
        label="Open stand-in controls"
        color="warning"
        onPress={() => setIsOpen(true)}
      />
      {signInCode ? (
        <AppText variant="labelStrong" color="warning" style={styles.code}>
          Code {signInCode}
        </AppText>
      ) : null}
    </View>
  );
};

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    tab: {
      position: 'absolute',
      right: 0,
      flexDirection: 'row',
      alignItems: 'center',
      borderTopLeftRadius: radii.pill,
      borderBottomLeftRadius: radii.pill,
      backgroundColor: colors.warningContainer,
      boxShadow: cardShadow,
    },
    code: {marginRight: spacing.gap},
  });
