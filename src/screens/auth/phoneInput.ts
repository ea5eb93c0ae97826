import {
  type CountryCode,
  formatIncompletePhoneNumber,
  parsePhoneNumberFromString,
} from 'libphonenumber-js';

import {extractDigits} from '../../utils/digits';

export interface PhoneInput {
  countryCode: CountryCode;
  text: string;
}

const removeFormatting = (text: string): string =>
  (/[+＋]/.test(text) ? '+' : '') + extractDigits(text);

/** Formats edited text. A complete international number also selects its country. */
export const applyPhoneEdit = (
  input: PhoneInput,
  editedText: string,
): PhoneInput => {
  const dialedText = removeFormatting(editedText);
  const internationalNumber = parsePhoneNumberFromString(dialedText);
  if (internationalNumber?.country && internationalNumber.isValid()) {
    return {
      countryCode: internationalNumber.country,
      text: internationalNumber.formatNational(),
    };
  }
  // Formatting after a deletion would restore a deleted bracket.
  const isDeletion = editedText.length < input.text.length;
  return {
    ...input,
    text: isDeletion
      ? editedText
      : formatIncompletePhoneNumber(dialedText, input.countryCode),
  };
};

/** The number in E.164, or undefined if its length is impossible. The server validates the rest. */
export const parsePhoneInput = ({
  countryCode,
  text,
}: PhoneInput): string | undefined => {
  const phoneNumber = parsePhoneNumberFromString(
    removeFormatting(text),
    countryCode,
  );
  return phoneNumber?.isPossible() ? phoneNumber.number : undefined;
};
