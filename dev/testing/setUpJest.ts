import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}));
// Testing Library would add an icon's glyph to the accessible name of its control.
jest.mock('@react-native-vector-icons/material-design-icons/static', () => ({
  MaterialDesignIcons: 'Icon',
}));

// Every test starts on Friday 2027-01-08 at 14:00 in Chicago, the zone of the sample spas.
beforeEach(() => {
  jest.useFakeTimers({
    now: new Date('2027-01-08T20:00:00Z'),
    doNotFake: ['nextTick', 'queueMicrotask'],
  });
});

afterEach(() => {
  jest.clearAllTimers();
});
