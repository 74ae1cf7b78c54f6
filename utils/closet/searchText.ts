const COMBINING_MARK_PATTERN = /[\u0300-\u036f]/g;
const APOSTROPHE_PATTERN = /['’‘`]/g;
/** Latin letters that Unicode does not decompose into a base letter and a mark. */
const BASE_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
};
const UNDECOMPOSED_LETTER_PATTERN = new RegExp(`[${Object.keys(BASE_LETTERS).join('')}]`, 'g');
const SORT_KEY_DIGIT_COUNT = 10;

/** Removes case, accents and apostrophes from `text`. */
export function normalizeText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(COMBINING_MARK_PATTERN, '')
    .replace(APOSTROPHE_PATTERN, '')
    .replace(UNDECOMPOSED_LETTER_PATTERN, (letter) => BASE_LETTERS[letter]);
}

/**
 * Returns a key that orders names with `<`, "Tee 2" before "Tee 10". Hermes calls into the platform
 * for every `localeCompare`, which is too slow for thousands of names on Android.
 */
export function createSortKey(name: string): string {
  return normalizeText(name).replace(/\d+/g, (digits) =>
    digits.padStart(SORT_KEY_DIGIT_COUNT, '0'),
  );
}
