import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {IconButton} from '../../components/IconButton';
import {Meter} from '../../components/Meter';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {spacing} from '../../theme';

interface UploadProgressProps {
  /** From 0 to 1. */
  fraction: number;
  onCancel: () => void;
}

export const UploadProgress = ({fraction, onCancel}: UploadProgressProps) => {
  const {t} = useTranslation('profile');
  const percent = Math.round(fraction * 100);
  useAnnouncement(t('photo.uploading'));

  return (
    <View style={styles.row}>
      <View
        accessible
        role="progressbar"
        aria-label={t('photo.uploading')}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.progress}>
        <AppText variant="labelStrong" color="textSecondary" isTabular>
          {t('photo.progress', {percent})}
        </AppText>
        <Meter fraction={fraction} />
      </View>
      <IconButton
        icon="close"
        label={t('photo.cancelUpload')}
        onPress={onCancel}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', marginRight: -spacing.gap},
  progress: {flex: 1, gap: spacing.sm},
});
