/** Counts code points, as the server does. `String.length` would count most emoji twice. */
export const countCharacters = (text: string): number => [...text].length;

/** Joins the non-empty parts with middle dots. */
export const joinDetails = (
  ...parts: (string | false | null | undefined)[]
): string => parts.filter(Boolean).join(' · ');

/** Removes letter case, accents and surrounding whitespace, for matching. */
export const normalizeSearchText = (text: string): string =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .trim();

/** For a date that starts a heading. Intl returns Spanish weekdays and months in lower case. */
export const capitalizeFirstLetter = (text: string): string =>
  text.charAt(0).toUpperCase() + text.slice(1);
