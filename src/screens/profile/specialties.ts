import {i18next} from '../../i18n';
import {countCharacters, normalizeSearchText} from '../../utils/text';

export const MAX_SPECIALTY_COUNT = 12;
const MAX_SPECIALTY_LENGTH = 40;
const MAX_SUGGESTION_COUNT = 6;

// A line break, or a comma in its ASCII, Arabic, ideographic or full-width form.
const SEPARATOR_PATTERN = /[\n,،、，]/;

const hasSpecialty = (specialties: string[], candidate: string): boolean =>
  specialties.some(
    specialty => specialty.toLowerCase() === candidate.toLowerCase(),
  );

/** Appends the comma-separated entries of `text`, except blank ones and duplicates. */
export const addSpecialties = (
  specialties: string[],
  text: string,
): string[] => {
  const result = [...specialties];
  for (const entry of text.split(SEPARATOR_PATTERN)) {
    const specialty = entry.trim().replace(/\s+/g, ' ');
    if (specialty && !hasSpecialty(result, specialty)) {
      result.push(specialty);
    }
  }
  return result;
};

export const validateSpecialties = (
  specialties: string[],
): string | undefined => {
  if (specialties.length > MAX_SPECIALTY_COUNT) {
    return i18next.t('specialties.tooMany', {
      ns: 'profile',
      maxCount: MAX_SPECIALTY_COUNT,
    });
  }
  if (specialties.some(text => countCharacters(text) > MAX_SPECIALTY_LENGTH)) {
    return i18next.t('specialties.tooLong', {
      ns: 'profile',
      maxLength: MAX_SPECIALTY_LENGTH,
    });
  }
  return undefined;
};

/** Common specialties that contain `query` and can still be added to `specialties`. */
export const getSuggestions = (
  specialties: string[],
  query: string,
): string[] => {
  if (specialties.length >= MAX_SPECIALTY_COUNT) {
    return [];
  }
  return Object.values(
    i18next.t('specialties.common', {ns: 'profile', returnObjects: true}),
  )
    .filter(
      suggestion =>
        !hasSpecialty(specialties, suggestion) &&
        normalizeSearchText(suggestion).includes(normalizeSearchText(query)),
    )
    .slice(0, MAX_SUGGESTION_COUNT);
};
