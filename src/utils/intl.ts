// With the default matcher, Hermes on Android replaces a tag that has no data of its own, such as
// `en-TH`, with the device's locale. "lookup" keeps the language and drops only the region.
const BASE_OPTIONS = {localeMatcher: 'lookup'} as const;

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
    new Intl.DateTimeFormat(languageTag, {...BASE_OPTIONS, ...options}),
);

export const getNumberFormat = memoizeFormatter(
  (languageTag, options: Intl.NumberFormatOptions) =>
    new Intl.NumberFormat(languageTag, {...BASE_OPTIONS, ...options}),
);

export const createCollator = (languageTag: string): Intl.Collator =>
  new Intl.Collator(languageTag, BASE_OPTIONS);
