import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {IconButton} from '../../components/IconButton';
import {Touchable} from '../../components/Touchable';
import {useAppTheme, useStyles} from '../../context/AppThemeProvider';
import {useContentStyle} from '../../hooks/useContentStyle';
import type {CameraFacing} from '../../services/Camera';
import {radii, spacing, type Theme} from '../../theme';

interface CameraControlsProps {
  /** The camera that `onFlip` selects. */
  nextFacing: CameraFacing;
  isCapturing: boolean;
  onCapture: () => void;
  onFlip: () => void;
}

export const CameraControls = ({
  nextFacing,
  isCapturing,
  onCapture,
  onFlip,
}: CameraControlsProps) => {
  const {t} = useTranslation('profile');
  const {colors} = useAppTheme();
  const styles = useStyles(createStyles);
  const contentStyle = useContentStyle();

  return (
    <View style={contentStyle}>
      <AppText variant="labelStrong" color="onBrand" isCentered>
        {t('camera.hint')}
      </AppText>
      <View style={styles.buttons}>
        <Touchable
          aria-label={t('camera.capture')}
          aria-busy={isCapturing}
          disabled={isCapturing}
          onPress={onCapture}
          style={styles.shutterRing}>
          <View style={styles.shutter}>
            {isCapturing && (
              <ActivityIndicator aria-hidden color={colors.brand} />
            )}
          </View>
        </Touchable>
        <IconButton
          icon="camera-flip-outline"
          label={t(`camera.switchTo.${nextFacing}`)}
          color="onBrand"
          disabled={isCapturing}
          onPress={onFlip}
          style={styles.flipButton}
        />
      </View>
    </View>
  );
};

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    buttons: {
      alignItems: 'center',
      justifyContent: 'center',
      marginVertical: spacing.xs,
    },
    shutterRing: {
      padding: spacing.xs,
      borderWidth: 3,
      borderColor: colors.onBrand,
      borderRadius: radii.pill,
    },
    shutter: {
      width: 60,
      height: 60,
      justifyContent: 'center',
      borderRadius: radii.pill,
      backgroundColor: colors.onBrand,
    },
    flipButton: {
      position: 'absolute',
      right: spacing.lg,
      borderRadius: radii.pill,
      backgroundColor: colors.brandControl,
    },
  });
