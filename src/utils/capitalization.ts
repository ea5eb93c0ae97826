/** For a date that starts a heading. Intl returns Spanish weekdays and months in lower case. */
export const capitalizeFirstLetter = (text: string): string =>
  text.charAt(0).toUpperCase() + text.slice(1);
