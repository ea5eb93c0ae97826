import {useNavigation} from '@react-navigation/native';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Screen} from '../../components/Screen';
import {ScrollContent} from '../../components/ScrollContent';
import {StatusMessage} from '../../components/StatusMessage';
import {showToast} from '../../components/toasts';
import {useServices} from '../../context/ServicesProvider';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import type {CameraFacing, ViewfinderHandle} from '../../services/Camera';
import {PhotoPermissionError} from '../../services/PhotoPicker';
import {CameraControls} from './CameraControls';
import {CameraGuide} from './CameraGuide';
import {PermissionDialog} from './PermissionDialog';

export const CameraScreen = () => {
  const {t} = useTranslation(['profile', 'common']);
  const navigation = useNavigation();
  const {camera, photoPicker} = useServices();
  const viewfinderRef = useRef<ViewfinderHandle>(null);
  const [facing, setFacing] = useState<CameraFacing>('front');
  const [hasFailed, setHasFailed] = useState(false);
  const [isCapturing, setIsCapturing] = useState(false);
  const [isCropperDenied, setIsCropperDenied] = useState(false);
  const nextFacing = facing === 'front' ? 'back' : 'front';
  useAnnouncement(hasFailed ? t('camera.failed.title') : undefined);

  const flipCamera = (): void => {
    setFacing(nextFacing);
    setHasFailed(false);
  };

  const capturePhoto = async (): Promise<void> => {
    if (!viewfinderRef.current) {
      return;
    }
    setIsCapturing(true);
    try {
      const sourceUri = await viewfinderRef.current.capturePhoto();
      const capturedPhotoUri = await photoPicker.cropPhoto(sourceUri);
      // Cancelling the cropper returns to the viewfinder for another attempt.
      if (capturedPhotoUri) {
        navigation.navigate('EditProfile', {capturedPhotoUri}, {pop: true});
      }
    } catch (error) {
      if (error instanceof PhotoPermissionError) {
        setIsCropperDenied(true);
      } else {
        showToast('error', t('camera.captureFailed'));
      }
    }
    setIsCapturing(false);
  };

  if (hasFailed) {
    return (
      <Screen>
        <ScrollContent>
          <Card>
            <StatusMessage
              icon="camera-off-outline"
              tone="warning"
              title={t('camera.failed.title')}
              message={t('camera.failed.message')}
              action={{
                label: t('common:retry'),
                onPress: () => setHasFailed(false),
              }}
            />
            <Button
              label={t(`camera.switchTo.${nextFacing}`)}
              variant="text"
              onPress={flipCamera}
            />
          </Card>
        </ScrollContent>
      </Screen>
    );
  }

  return (
    <Screen color="brand">
      <View style={styles.viewfinder}>
        <camera.Viewfinder
          ref={viewfinderRef}
          facing={facing}
          onError={() => setHasFailed(true)}
        />
        <CameraGuide />
      </View>
      <CameraControls
        nextFacing={nextFacing}
        isCapturing={isCapturing}
        onCapture={capturePhoto}
        onFlip={flipCamera}
      />
      {isCropperDenied && (
        <PermissionDialog
          name="photoLibrary"
          onClose={() => setIsCropperDenied(false)}
        />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  viewfinder: {flex: 1, overflow: 'hidden'},
});
