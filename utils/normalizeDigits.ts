const DIGIT_PATTERN = /\p{Nd}/u;
const DIGITS_PATTERN = /\p{Nd}/gu;
const ARABIC_DECIMAL_SEPARATOR = '\u066B';
/** The Arabic thousands separator, and the direction marks that right-to-left keyboards insert. */
const IGNORED_CHARACTERS_PATTERN = /[\u066C\u061C\u200E\u200F]/g;

/** Unicode encodes each script's digits as a run of ten that starts at zero. */
function getDigitValue(digit: string): number {
  const codePoint = digit.codePointAt(0) ?? 0;
  let offset = 0;
  while (DIGIT_PATTERN.test(String.fromCodePoint(codePoint - offset - 1))) offset += 1;
  return offset % 10;
}

/** Rewrites the digits and the decimal separator of any script in ASCII, and nothing else. */
export function convertToAsciiDigits(text: string): string {
  return text
    .replace(ARABIC_DECIMAL_SEPARATOR, '.')
    .replace(DIGITS_PATTERN, (digit) => String(getDigitValue(digit)));
}

/** Rewrites the digits and separators of any script in ASCII: "٥٨٫٥" becomes "58.5". */
export function normalizeDigits(text: string): string {
  return convertToAsciiDigits(text.normalize('NFKC').replace(IGNORED_CHARACTERS_PATTERN, ''));
}
