import type * as Obscenity from 'obscenity';

const ALLOWED_TERMS = ['boob tube', 'cum laude', 'pussy bow', 'pussy-bow', 'sexy'];
/** The library also lists abbreviations of two letters, such as the surname Fu. */
const MIN_MATCH_LENGTH = 3;
/** The library matches inside words, and so in names such as Fukuda, Shital and Dickson. */
const PREFIX_PATTERN = /(^|\P{L})(bull|dumb|jack|mother)?$/iu;
const SUFFIX_PATTERN = /^(e?s|ed|ers?|ing?|t?y|(face|head|hole|off|you)s?)?($|\P{L})/iu;

let matcher: Obscenity.Matcher | undefined;

function getMatcher(): Obscenity.Matcher {
  if (matcher) return matcher;
  const { englishDataset, englishRecommendedTransformers, RegExpMatcher } =
    // eslint-disable-next-line @typescript-eslint/no-require-imports -- Its ES module entry throws in Metro's web build.
    require('obscenity') as typeof Obscenity;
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
  // The library reads "!" as "i", which would hide the end of a word.
  const searchedText = text.replace(/!(?!\p{L})/gu, ' ');
  for (const { startIndex, endIndex } of getMatcher().getAllMatches(searchedText)) {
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
