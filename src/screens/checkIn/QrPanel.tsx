import {millisecondsInSecond} from 'date-fns/constants';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import {useGetCheckInQrQuery} from '../../api';
import {Button} from '../../components/Button';
import {IconTile} from '../../components/IconTile';
import {InlineError} from '../../components/InlineError';
import {Skeleton, SkeletonBlock} from '../../components/Skeleton';
import {useAppTheme, useStyles} from '../../context/AppThemeProvider';
import {useIsBefore} from '../../hooks/useCurrentTime';
import {getErrorMessage} from '../../i18n/errorMessage';
import {radii, spacing, type Theme} from '../../theme';
import {QrCountdown} from './QrCountdown';

interface QrPanelProps {
  spaId: string;
}

const MAX_FRAME_SIZE = 280;
const MAX_SCREEN_HEIGHT_SHARE = 0.42;
const COUNTDOWN_HEIGHT = 40;

/** The spa's standing QR code, which is replaced when it expires. */
export const QrPanel = ({spaId}: QrPanelProps) => {
  const {t} = useTranslation(['checkIn', 'common']);
  const {colors} = useAppTheme();
  const styles = useStyles(createStyles);
  const frameSize = Math.min(
    MAX_FRAME_SIZE,
    useWindowDimensions().height * MAX_SCREEN_HEIGHT_SHARE,
  );
  const {
    currentData: qr,
    error,
    isFetching,
    refetch,
  } = useGetCheckInQrQuery({spaId});

  // The clock is read once a second, so the code is withdrawn one second early.
  const isValid = useIsBefore((qr?.deadline ?? 0) - millisecondsInSecond);
  const hasExpired = qr !== undefined && !isValid;
  useEffect(() => {
    if (hasExpired) {
      refetch();
    }
  }, [hasExpired, refetch]);

  if (qr && isValid) {
    return (
      <View style={[styles.panel, {width: frameSize}]}>
        <View
          accessible
          role="img"
          aria-label={t('qr.imageLabel')}
          style={[styles.frame, {height: frameSize}]}>
          <QRCode
            value={qr.qrPayload}
            size={frameSize - 2 * spacing.lg}
            color={colors.qrForeground}
            backgroundColor={colors.qrBackground}
          />
        </View>
        <QrCountdown deadline={qr.deadline} />
      </View>
    );
  }
  if (error) {
    return (
      <View style={[styles.failure, {minHeight: frameSize}]}>
        <IconTile icon="qrcode-remove" tone="error" isLarge />
        <InlineError message={getErrorMessage(error)} isCentered />
        <Button
          icon="refresh"
          label={t('common:retry')}
          isCompact
          isBusy={isFetching}
          onPress={() => refetch()}
        />
      </View>
    );
  }
  return (
    <Skeleton style={[styles.panel, {width: frameSize}]}>
      <SkeletonBlock height={frameSize} radius={radii.sheet} />
      <SkeletonBlock height={COUNTDOWN_HEIGHT} />
    </Skeleton>
  );
};

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    panel: {alignSelf: 'center', gap: spacing.gap, marginBottom: spacing.xs},
    frame: {
      alignItems: 'center',
      justifyContent: 'center',
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: radii.sheet,
      backgroundColor: colors.qrBackground,
    },
    failure: {
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.gutter,
      padding: spacing.gutter,
      borderRadius: radii.sheet,
      backgroundColor: colors.background,
    },
  });
