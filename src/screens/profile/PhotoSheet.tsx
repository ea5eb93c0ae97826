import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {MenuRow} from '../../components/MenuRow';
import {Sheet} from '../../components/Sheet';
import {SheetContent} from '../../components/SheetContent';
import {SheetHeader} from '../../components/SheetHeader';
import {showToast} from '../../components/toasts';
import {useServices} from '../../context/ServicesProvider';
import {PermissionDialog, type PhotoPermission} from './PermissionDialog';
import {RemovePhotoDialog} from './RemovePhotoDialog';

interface PhotoSheetProps {
  isOpen: boolean;
  hasPhoto: boolean;
  onPick: (photoUri: string) => void;
  onClose: () => void;
}

export const PhotoSheet = ({
  isOpen,
  hasPhoto,
  onPick,
  onClose,
}: PhotoSheetProps) => {
  const {t} = useTranslation('profile');
  const navigation = useNavigation();
  const {permissions, photoPicker} = useServices();
  const [deniedPermission, setDeniedPermission] = useState<PhotoPermission>();
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);

  /** Resolves to whether the permission is granted, and explains a refusal. */
  const requestAccess = async (name: PhotoPermission): Promise<boolean> => {
    const status = await permissions.requestPermission(name);
    if (status === 'unavailable') {
      showToast('error', t(`permissions.${name}.unavailable`));
    } else if (status !== 'granted') {
      setDeniedPermission(name);
    }
    return status === 'granted';
  };

  const openCamera = async (): Promise<void> => {
    onClose();
    if (await requestAccess('camera')) {
      navigation.navigate('Camera');
    }
  };

  const openLibrary = async (): Promise<void> => {
    onClose();
    if (!(await requestAccess('photoLibrary'))) {
      return;
    }
    try {
      const photoUri = await photoPicker.pickPhoto();
      if (photoUri) {
        onPick(photoUri);
      }
    } catch {
      showToast('error', t('photo.pickFailed'));
    }
  };

  const confirmRemoval = (): void => {
    onClose();
    setIsConfirmingRemoval(true);
  };

  return (
    <>
      <Sheet label={t('photo.title')} isOpen={isOpen} onClose={onClose}>
        <SheetContent>
          <SheetHeader title={t('photo.title')} onClose={onClose} />
          <View>
            <MenuRow
              icon="camera-outline"
              title={t('photo.take')}
              onPress={openCamera}
            />
            <MenuRow
              icon="image-outline"
              title={t('photo.choose')}
              onPress={openLibrary}
            />
            {hasPhoto && (
              <MenuRow
                icon="delete-outline"
                title={t('photo.remove')}
                isDestructive
                onPress={confirmRemoval}
              />
            )}
          </View>
        </SheetContent>
      </Sheet>
      {deniedPermission && (
        <PermissionDialog
          name={deniedPermission}
          onClose={() => setDeniedPermission(undefined)}
        />
      )}
      {isConfirmingRemoval && (
        <RemovePhotoDialog onClose={() => setIsConfirmingRemoval(false)} />
      )}
    </>
  );
};
