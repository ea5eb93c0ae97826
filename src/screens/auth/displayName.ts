import {i18next} from '../../i18n';
import {countCharacters} from '../../utils/text';

const MAX_NAME_LENGTH = 80;

/** Returns the error message for a therapist's name, or undefined if the name is valid. */
export const validateDisplayName = (name: string): string | undefined => {
  const characterCount = countCharacters(name.trim());
  if (characterCount === 0) {
    return i18next.t('signUp.nameRequired', {ns: 'auth'});
  }
  if (characterCount > MAX_NAME_LENGTH) {
    return i18next.t('signUp.nameTooLong', {
      ns: 'auth',
      maxLength: MAX_NAME_LENGTH,
    });
  }
  return undefined;
};
