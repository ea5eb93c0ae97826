import {applyPhoneEdit, parsePhoneInput} from './phoneInput';

const EMPTY_US_INPUT = {countryCode: 'US', text: ''};

test.each([
  '07400 123456',
  '7400-123456',
  '+44 (0)7400-123456',
  '0044 7400 123456',
  '٠٧٤٠٠١٢٣٤٥٦',
])('"%s" in the United Kingdom is +447400123456', text => {
  expect(parsePhoneInput({countryCode: 'GB', text})).toBe('+447400123456');
});

test('a number that is too short is rejected', () => {
  expect(
    parsePhoneInput({countryCode: 'US', text: '(415) 55'}),
  ).toBeUndefined();
});

test('a pasted international number with direction marks selects its country', () => {
  expect(applyPhoneEdit(EMPTY_US_INPUT, '\u202a+44 7400 123456\u202c')).toEqual(
    {countryCode: 'GB', text: '07400 123456'},
  );
});

test('typed digits are formatted', () => {
  expect(applyPhoneEdit(EMPTY_US_INPUT, '415555').text).toBe('(415) 555');
});

test('a deleted bracket stays deleted', () => {
  expect(applyPhoneEdit({countryCode: 'US', text: '(415)'}, '(415').text).toBe(
    '(415',
  );
});
