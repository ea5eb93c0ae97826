const loadScreenPrivacy = nativeModule => {
  jest.resetModules();
  jest.doMock('./specs/NativeScreenPrivacy', () => ({
    __esModule: true,
    default: nativeModule,
  }));
  return require('./screenPrivacy').screenPrivacy;
};

test("the setting reaches Android's native module", () => {
  const setContentHiddenInRecents = jest.fn();
  const screenPrivacy = loadScreenPrivacy({setContentHiddenInRecents});

  screenPrivacy.setContentHiddenInRecents(true);

  expect(setContentHiddenInRecents).toHaveBeenCalledWith(true);
});

test('the setting is ignored on iOS, which has no such module', () => {
  const screenPrivacy = loadScreenPrivacy(null);

  expect(() => screenPrivacy.setContentHiddenInRecents(true)).not.toThrow();
});
