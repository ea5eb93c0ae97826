import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {hasReason, useUploadPhotoMutation} from '../../api';
import {showErrorToast, showToast} from '../../components/toasts';
import {useServices} from '../../context/ServicesProvider';

export interface PhotoUpload {
  /** The photo that is being uploaded, or whose upload can be retried. */
  pendingUri: string | undefined;
  isUploading: boolean;
  /** From 0 to 1. */
  progress: number;
  error: unknown;
  startUpload: (photoUri: string) => void;
  /** Defined after a failure that another attempt can fix. */
  retryUpload: (() => void) | undefined;
  cancelUpload: () => void;
}

/** Uploads each new `capturedPhotoUri`, and each photo that is passed to `startUpload`. */
export const usePhotoUpload = (
  capturedPhotoUri: string | undefined,
): PhotoUpload => {
  const {t} = useTranslation('profile');
  const {photoPicker} = useServices();
  const [uploadPhoto, {isLoading, error}] = useUploadPhotoMutation();
  const requestRef = useRef<ReturnType<typeof uploadPhoto>>(null);
  const [pendingUri, setPendingUri] = useState<string>();
  const [progress, setProgress] = useState(0);

  const cancelUpload = (): void => {
    requestRef.current?.abort();
    requestRef.current?.reset();
    setPendingUri(undefined);
  };

  const startUpload = async (photoUri: string): Promise<void> => {
    setPendingUri(photoUri);
    setProgress(0);
    requestRef.current = uploadPhoto({photoUri, onProgress: setProgress});
    const result = await requestRef.current;
    if (result.data) {
      setPendingUri(undefined);
      showToast('success', t('photo.updated'));
    } else if (hasReason(result.error, 'invalid_image', 'payload_too_large')) {
      // The server would refuse the same file again.
      cancelUpload();
      showErrorToast(result.error);
    }
  };

  const handleCapture = useEffectEvent(startUpload);
  useEffect(() => {
    if (capturedPhotoUri) {
      handleCapture(capturedPhotoUri);
    }
  }, [capturedPhotoUri]);

  useEffect(
    () => () => {
      requestRef.current?.abort();
      photoPicker.deleteTemporaryFiles();
    },
    [photoPicker],
  );

  return {
    pendingUri,
    isUploading: isLoading,
    progress,
    error,
    startUpload,
    retryUpload:
      error && pendingUri ? () => startUpload(pendingUri) : undefined,
    cancelUpload,
  };
};
