import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet, View} from 'react-native';

import type {Therapist} from '../../api';
import {Avatar} from '../../components/Avatar';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {InlineError} from '../../components/InlineError';
import {getErrorMessage} from '../../i18n/errorMessage';
import {spacing} from '../../theme';
import {PhotoSheet} from './PhotoSheet';
import {UploadProgress} from './UploadProgress';
import type {PhotoUpload} from './usePhotoUpload';

interface PhotoEditorProps {
  profile: Therapist;
  upload: PhotoUpload;
}

export const PhotoEditor = ({profile, upload}: PhotoEditorProps) => {
  const {t} = useTranslation(['profile', 'common']);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const hasPhoto = profile.photoUrl !== null;

  const openSheet = (): void => {
    Keyboard.dismiss();
    setIsSheetOpen(true);
  };

  const renderControls = () => {
    if (upload.isUploading) {
      return (
        <UploadProgress
          fraction={upload.progress}
          onCancel={upload.cancelUpload}
        />
      );
    }
    if (upload.retryUpload) {
      return (
        <View style={styles.centeredRow}>
          <Button
            label={t('common:cancel')}
            variant="text"
            isCompact
            onPress={upload.cancelUpload}
          />
          <Button
            label={t('common:retry')}
            icon="refresh"
            variant="tonal"
            isCompact
            onPress={upload.retryUpload}
          />
        </View>
      );
    }
    return (
      <View style={styles.centeredRow}>
        <Button
          label={t(hasPhoto ? 'photo.change' : 'photo.add')}
          icon="camera-outline"
          variant="tonal"
          isCompact
          onPress={openSheet}
        />
      </View>
    );
  };

  return (
    <Card style={styles.card}>
      <View style={styles.centeredRow}>
        <Avatar
          name={profile.displayName}
          photoUrl={upload.pendingUri ?? profile.photoUrl}
          size={104}
        />
      </View>
      {upload.error ? (
        <View style={styles.error}>
          <InlineError message={getErrorMessage(upload.error)} />
        </View>
      ) : null}
      {renderControls()}
      <PhotoSheet
        isOpen={isSheetOpen}
        hasPhoto={hasPhoto}
        onPick={upload.startUpload}
        onClose={() => setIsSheetOpen(false)}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {gap: spacing.gap},
  centeredRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  error: {maxWidth: '100%', alignSelf: 'center'},
});
