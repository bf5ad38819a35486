/** Returns "a, b and c". Hermes has no Intl.ListFormat. */
export function joinPhrases(phrases, separator = ', ') {
  if (phrases.length === 1) return phrases[0];
  return `${phrases.slice(0, -1).join(separator)} and ${phrases.at(-1)}`;
}
