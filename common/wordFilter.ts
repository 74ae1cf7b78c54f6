import { englishDataset, englishRecommendedTransformers, RegExpMatcher } from 'obscenity';

const ALLOWED_TERMS = ['boob tube', 'cum laude', 'pussy bow', 'pussy-bow', 'sexy'];
/** The library also lists abbreviations of two letters, such as the surname Fu. */
const MIN_MATCH_LENGTH = 3;
/** The library matches inside words, and so in names such as Fukuda, Shital and Dickson. */
const PREFIX_PATTERN = /(^|\P{L})(bull|dumb|jack|mother)?$/iu;
const SUFFIX_PATTERN = /^(e?s|ed|ers?|ing?|t?y|(face|head|hole|off|you)s?)?($|\P{L})/iu;

let matcher: RegExpMatcher | undefined;

function getMatcher(): RegExpMatcher {
  if (matcher) return matcher;
  const { blacklistedTerms, whitelistedTerms = [] } = englishDataset.build();
  matcher = new RegExpMatcher({
    ...englishRecommendedTransformers,
    blacklistedTerms,
    whitelistedTerms: [...whitelistedTerms, ...ALLOWED_TERMS],
  });
  return matcher;
}

/** Replaces each offensive English word in `text` by asterisks. The length stays the same. */
export function maskOffensiveWords(text: string): string {
  let maskedText = text;
  for (const { startIndex, endIndex } of getMatcher().getAllMatches(text)) {
    const [start, end] = [startIndex, endIndex + 1];
    const isWord =
      PREFIX_PATTERN.test(text.slice(0, start)) && SUFFIX_PATTERN.test(text.slice(end));
    if (!isWord || end - start < MIN_MATCH_LENGTH) continue;
    maskedText = maskedText.slice(0, start) + '*'.repeat(end - start) + maskedText.slice(end);
  }
  return maskedText;
}

export function hasOffensiveWord(text: string): boolean {
  return maskOffensiveWords(text) !== text;
}
