import {buildTherapist} from '../../../dev/api/builders';
import {
  buildUpdateRequest,
  getFormValues,
  validateBio,
  validateExperienceYears,
} from './profileForm';

test('a bio of 500 emoji is valid', () => {
  expect(validateBio('🌿'.repeat(500))).toBeUndefined();
});

test('whitespace around a bio does not count', () => {
  expect(validateBio(` ${'a'.repeat(500)}\n`)).toBeUndefined();
});

test.each(['', '0', '60', ' 8 ', '٦٠'])('%j years is valid', text => {
  expect(validateExperienceYears(text)).toBeUndefined();
});

test.each(['61', '-1', '2.5', '1e1', 'ten'])('%j years is refused', text => {
  expect(validateExperienceYears(text)).toBe(
    'Enter a whole number from 0 to 60.',
  );
});

test.each([
  ['', 0],
  ['08', 8],
  ['١٢', 12],
  ['１２', 12],
])('%j years is sent as %i', (experienceYears, expected) => {
  const values = {...getFormValues(buildTherapist()), experienceYears};

  expect(buildUpdateRequest(values).experienceYears).toBe(expected);
});
