import {abbreviateName, getInitials} from './names';

test.each([
  ['Maya Reyes', 'Maya R.'],
  ['Maya', 'Maya'],
  ['  ana  de la Cruz ', 'ana C.'],
  ['Aiko 𠮷田', 'Aiko 𠮷.'],
])('"%s" is abbreviated to "%s"', (name, expected) => {
  expect(abbreviateName(name)).toBe(expected);
});

test.each([
  ['Asha Nair', 'AN'],
  ['лена', 'Л'],
  ['', ''],
])('the initials of "%s" are "%s"', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});
