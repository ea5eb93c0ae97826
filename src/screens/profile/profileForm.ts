import type {ProfileUpdateRequest, Therapist} from '../../api';
import {i18next} from '../../i18n';
import {extractDigits} from '../../utils/digits';
import {countCharacters} from '../../utils/text';
import {addSpecialties} from './specialties';

export interface ProfileFormValues {
  displayName: string;
  bio: string;
  experienceYears: string;
  specialties: string[];
  /** Text in the specialty input that has not been added to `specialties` yet. */
  specialtyDraft: string;
}

export const MAX_BIO_LENGTH = 500;
const MAX_EXPERIENCE_YEARS = 60;

/** The server removes surrounding whitespace before it counts. */
export const countBioCharacters = (bio: string): number =>
  countCharacters(bio.trim());

export const validateBio = (bio: string): string | undefined =>
  countBioCharacters(bio) > MAX_BIO_LENGTH
    ? i18next.t('form.bioTooLong', {ns: 'profile', maxLength: MAX_BIO_LENGTH})
    : undefined;

/** Reads digits of any script. Blank text is 0, and text such as `2.5` or `-1` is undefined. */
const parseWholeNumber = (text: string): number | undefined => {
  const digits = extractDigits(text);
  return digits.length === text.trim().length ? Number(digits) : undefined;
};

export const validateExperienceYears = (text: string): string | undefined => {
  const years = parseWholeNumber(text);
  return years === undefined || years > MAX_EXPERIENCE_YEARS
    ? i18next.t('form.experienceInvalid', {
        ns: 'profile',
        maxYears: MAX_EXPERIENCE_YEARS,
      })
    : undefined;
};

export const getFormValues = (profile: Therapist): ProfileFormValues => ({
  displayName: profile.displayName,
  bio: profile.bio,
  experienceYears:
    profile.experienceYears > 0 ? String(profile.experienceYears) : '',
  specialties: profile.specialties,
  specialtyDraft: '',
});

export const buildUpdateRequest = (
  values: ProfileFormValues,
): ProfileUpdateRequest => ({
  displayName: values.displayName,
  bio: values.bio.trim(),
  experienceYears: parseWholeNumber(values.experienceYears),
  specialties: addSpecialties(values.specialties, values.specialtyDraft),
});
