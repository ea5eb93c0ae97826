import {getDateTimeFormat, getNumberFormat} from './intl';

// Node's default matcher keeps the language, so the output cannot show the difference.
test.each([
  ['DateTimeFormat', getDateTimeFormat],
  ['NumberFormat', getNumberFormat],
])('%s uses the lookup matcher', (constructorName, getFormatter) => {
  const constructorSpy = jest.spyOn(Intl, constructorName);

  getFormatter('en-TH', {});

  expect(constructorSpy).toHaveBeenCalledWith('en-TH', {
    localeMatcher: 'lookup',
  });
});
