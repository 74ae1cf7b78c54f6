import { normalizeDigits } from '../normalizeDigits';
import { formatEditableAmount } from '../regionalFormats';

const MAX_PRICE = 99_999_999;

/** A currency symbol, with an optional country prefix as in "US$", or a currency abbreviation. */
const CURRENCY = String.raw`[a-z]{0,2}[$£¥₠-₿฿円元원]|usd|eur|euros?|gbp|chf|jpy|cad|aud|nzd|inr|sek|nok|dkk|pln|kr\.?|zł|kč|rs\.?`;
const CURRENCY_PATTERN = new RegExp(`^(${CURRENCY})|(${CURRENCY})$`, 'gi');
/** A whole amount may end in ",-" or ".–". */
const EMPTY_FRACTION_PATTERN = /[.,][-–]?$/;
/** Captures the integer digits with any grouping separators, then up to two decimals. */
const AMOUNT_PATTERNS = [
  /^(\d*)(?:[.,](\d{1,2}))?$/,
  /^([1-9]\d{0,2}(?:,\d{2,3})*,\d{3})(?:\.(\d{1,2}))?$/,
  /^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d{1,2}))?$/,
  /^([1-9]\d{0,2}(?:[\s'’]\d{3})+)(?:[.,](\d{1,2}))?$/,
];
/** One separator before three digits may be a decimal or a grouping separator. */
const AMBIGUOUS_AMOUNT_PATTERN = /^([1-9]\d{0,2})[.,](\d{3})$/;
/** After these symbols a comma always groups thousands. */
const GROUPING_COMMA_PATTERN = /^[$£¥₹₩]\s*\d+,/;

type PriceParseResult =
  { price: number | null; errorMessage?: undefined } | { price?: undefined; errorMessage: string };

/** Parses a typed price in either decimal convention. Empty `text` gives a null price. */
export function parsePrice(text: string): PriceParseResult {
  const input = normalizeDigits(text).trim();
  if (input === '') return { price: null };
  const amount = input.replace(CURRENCY_PATTERN, '').trim().replace(EMPTY_FRACTION_PATTERN, '');
  if (/^[-−]/.test(input) || /^[-−]/.test(amount)) {
    return { errorMessage: 'A price can’t be below zero.' };
  }

  const ambiguousMatch = AMBIGUOUS_AMOUNT_PATTERN.exec(amount);
  if (ambiguousMatch && !GROUPING_COMMA_PATTERN.test(input)) {
    const [, head, tail] = ambiguousMatch;
    const decimalAmount = formatEditableAmount(Number(`${head}.${tail.slice(0, 2)}`));
    return { errorMessage: `Is that ${head}${tail} or ${decimalAmount}? Type the one you mean.` };
  }

  const match = AMOUNT_PATTERNS.map((pattern) => pattern.exec(amount)).find(Boolean);
  if (!match || amount === '') {
    return { errorMessage: `Type a price like 58 or ${formatEditableAmount(58.5)}.` };
  }
  const [, integerPart, fractionPart = '0'] = match;
  const price = Number(`0${integerPart.replace(/\D/g, '')}.${fractionPart}`);
  return price > MAX_PRICE ? { errorMessage: 'A price can be 99,999,999 at most.' } : { price };
}
