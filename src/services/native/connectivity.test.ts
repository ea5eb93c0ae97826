import NetInfo from '@react-native-community/netinfo';

import {connectivity} from './connectivity';

jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(),
}));

test('only changes between known states reach the listener', () => {
  const listener = jest.fn();
  connectivity.addListener(listener);
  const [emitState] = NetInfo.addEventListener.mock.lastCall;

  [null, true, true, false, false, true].forEach(isConnected =>
    emitState({isConnected}),
  );

  expect(listener.mock.calls).toEqual([[false], [true]]);
});
