// Creating an Intl formatter on a phone takes far longer than using one.
const memoizeFormatter = <Options, Formatter>(
  createFormatter: (languageTag: string, options: Options) => Formatter,
): typeof createFormatter => {
  const cache = new Map<string, Formatter>();
  return (languageTag, options) => {
    const cacheKey = JSON.stringify([languageTag, options]);
    const formatter =
      cache.get(cacheKey) ?? createFormatter(languageTag, options);
    cache.set(cacheKey, formatter);
    return formatter;
  };
};

export const getDateTimeFormat = memoizeFormatter(
  (languageTag, options: Intl.DateTimeFormatOptions) =>
    new Intl.DateTimeFormat(languageTag, options),
);

export const getNumberFormat = memoizeFormatter(
  (languageTag, options: Intl.NumberFormatOptions) =>
    new Intl.NumberFormat(languageTag, options),
);
