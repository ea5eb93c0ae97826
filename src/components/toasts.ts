import Toast from 'react-native-toast-message';

import {getErrorMessage} from '../i18n/errorMessage';

export type ToastType = 'success' | 'error';

export const showToast = (type: ToastType, message: string): void =>
  Toast.show({type, text1: message});

export const showErrorToast = (error: unknown): void =>
  showToast('error', getErrorMessage(error));

/** Reports the result of a mutation. */
export const showResultToast = (
  result: {error?: unknown},
  successMessage: string,
): void =>
  result.error
    ? showErrorToast(result.error)
    : showToast('success', successMessage);

export const hideToast = (): void => Toast.hide();
