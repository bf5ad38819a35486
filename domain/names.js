import { MAX_NAME_LENGTH } from '@/constants/limits';

const collator = new Intl.Collator(undefined, { numeric: true });

// Unicode decomposition leaves these letter variants unchanged.
const BASE_LETTERS = { đ: 'd', ı: 'i', ł: 'l', ø: 'o', ß: 'ss', ς: 'σ' };

/** Returns the key on which channel names are unique. SQLite's NOCASE folds ASCII only. */
export function getNameKey(name) {
  return name.trim().normalize('NFKC').toLowerCase();
}

function getSearchKey(text) {
  return getNameKey(text)
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[^ -~]/g, (character) => BASE_LETTERS[character] ?? character)
    .replace(/\s+/g, ' ');
}

/** Tests whether text contains query, ignoring case, accents and repeated spaces. */
export function matchesSearch(text, query) {
  return getSearchKey(text).includes(getSearchKey(query));
}

export function compareByName(first, second) {
  return collator.compare(first.name, second.name);
}

/** Appends suffix, shortening name so that the result is a valid name. */
export function appendNameSuffix(name, suffix) {
  return (
    [...name]
      .slice(0, MAX_NAME_LENGTH - suffix.length)
      .join('')
      .trimEnd() + suffix
  );
}
