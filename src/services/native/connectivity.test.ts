import NetInfo from '@react-native-community/netinfo';

import {connectivity} from './connectivity';

jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(),
  configure: jest.fn(),
}));

// The adapter configures the library at import, and Jest clears the calls before each test.
const [configuration] = NetInfo.configure.mock.lastCall;

test('the library sends no reachability requests', () => {
  expect(configuration.reachabilityShouldRun()).toBe(false);
});

test('only changes between known states reach the listener', () => {
  const listener = jest.fn();
  connectivity.addListener(listener);
  const [emitState] = NetInfo.addEventListener.mock.lastCall;

  [null, true, true, false, false, true].forEach(isConnected =>
    emitState({isConnected}),
  );

  expect(listener.mock.calls).toEqual([[false], [true]]);
});
