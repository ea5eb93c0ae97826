// The digit zero in ASCII, Arabic, Persian, Devanagari, Bengali, Thai, Myanmar and full-width forms.
const ZERO_CODE_POINTS = [
  0x30, 0x660, 0x6f0, 0x966, 0x9e6, 0xe50, 0x1040, 0xff10,
];

const convertToAsciiDigit = (character: string): string => {
  const codePoint = character.charCodeAt(0);
  const zero = ZERO_CODE_POINTS.find(
    candidate => codePoint >= candidate && codePoint <= candidate + 9,
  );
  return zero === undefined ? '' : String(codePoint - zero);
};

/** Returns the digits of `text` in ASCII: `١٢٣ 456` becomes `123456`. */
export const extractDigits = (text: string): string =>
  [...text].map(convertToAsciiDigit).join('');
