import {
  addSpecialties,
  getSuggestions,
  validateSpecialties,
} from './specialties';

const buildSpecialties = count =>
  Array.from({length: count}, (_, index) => `Specialty ${index}`);

test.each(['Thai, Shiatsu', 'Thai\nShiatsu', 'Thai،Shiatsu', 'Thai、Shiatsu'])(
  '%j adds two specialties',
  text => {
    expect(addSpecialties([], text)).toEqual(['Thai', 'Shiatsu']);
  },
);

test('blank entries are skipped', () => {
  expect(addSpecialties([], ' ,Thai,, ')).toEqual(['Thai']);
});

test('a duplicate in other letter case or spacing is skipped', () => {
  expect(addSpecialties(['Hot stone'], 'HOT   STONE')).toEqual(['Hot stone']);
});

test('12 specialties are valid', () => {
  expect(validateSpecialties(buildSpecialties(12))).toBeUndefined();
});

test('13 specialties are refused', () => {
  expect(validateSpecialties(buildSpecialties(13))).toMatch('up to 12');
});

test('a specialty of 40 emoji is valid', () => {
  expect(validateSpecialties(['🌿'.repeat(40)])).toBeUndefined();
});

test('a specialty of 41 characters is refused', () => {
  expect(validateSpecialties(['a'.repeat(41)])).toMatch('40 characters');
});

test('suggestions match the query', () => {
  expect(getSuggestions([], 'LYMPH')).toEqual(['Lymphatic drainage']);
});

test('an added specialty is not suggested', () => {
  expect(getSuggestions(['swedish'], '')).not.toContain('Swedish');
});

test('a full list has no suggestions', () => {
  expect(getSuggestions(buildSpecialties(12), '')).toEqual([]);
});
