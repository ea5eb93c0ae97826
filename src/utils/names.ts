const splitWords = (name: string): string[] =>
  name.normalize().trim().split(/\s+/);

// Spreading iterates by code point, so a letter outside the BMP stays whole.
const getInitial = (word = ''): string => [...word][0]?.toUpperCase() ?? '';

/** `Maya Reyes` becomes `Maya R.` */
export const abbreviateName = (name: string): string => {
  const [firstName = '', ...otherNames] = splitWords(name);
  return otherNames.length > 0
    ? `${firstName} ${getInitial(otherNames.at(-1))}.`
    : firstName;
};

/** `Asha Nair` becomes `AN`. */
export const getInitials = (name: string): string => {
  const [firstName, ...otherNames] = splitWords(name);
  return getInitial(firstName) + getInitial(otherNames.at(-1));
};
