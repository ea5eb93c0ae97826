import {act} from '@testing-library/react-native';

import type {PushMessage} from '../../src/services/PushGateway';
import {type Device, settleApp} from './app';

export const emitMessages = async (
  {pushGateway}: Device['services'],
  ...messages: PushMessage[]
) => {
  await act(() =>
    messages.forEach(message => pushGateway.emitMessage(message)),
  );
  await settleApp();
};

export const pressNotification = async (
  {notifications}: Device['services'],
  url: string,
) => {
  await act(() => notifications.emitPress(url));
  await settleApp();
};
