import { ITEM_COLOR_NAMES } from '../../common/itemColors';
import { normalizeText } from './searchText';

/** Each word of a group finds the others. Words are singular. */
const SYNONYM_GROUPS = [
  'sneaker trainer runner',
  'grey gray',
  'trouser pant slack',
  'tee tshirt',
  'sweater jumper pullover knit',
  'shirt blouse',
  'hoodie hoody sweatshirt',
  'stripe striped stripy',
  'check checked checkered plaid tartan gingham',
  'print printed patterned',
  'dot dotted spotted polka',
  'floral flower',
  'sleeveless tank camisole',
  'gilet waistcoat',
  'dungaree overall',
  'turtleneck rollneck',
  'handbag purse',
  'backpack rucksack',
  'scarf scarve',
  'sunglass shade',
  'burgundy maroon',
  'autumn fall',
  'favourite favorite',
  'outer outerwear',
].map((group) => group.split(' '));

/** A general word also finds these kinds, but not the other way round. */
const KINDS_BY_GENERAL_WORD = {
  trouser: ['jean', 'legging', 'chino', 'jogger'],
  sweater: ['turtleneck', 'cardigan'],
  jacket: ['bomber', 'blazer', 'puffer'],
  hat: ['cap', 'beret', 'beanie'],
  denim: ['jean'],
  blue: ['navy'],
  purple: ['lilac'],
};

/** "tan" is a whole word, not the start of "tank". */
const COLOR_WORDS = new Set(ITEM_COLOR_NAMES.map(normalizeText));
/** A term this long is also found inside a word, as "shirt" is in "overshirt". */
const MIN_INFIX_LENGTH = 5;
const ASCII_PATTERN = /^[a-z0-9]+$/;

function splitWords(text: string): string[] {
  return normalizeText(text)
    .replace(/\bt[\s-]shirt/g, 'tshirt')
    .split(/[\s!-/:-@[-`{-~]+/)
    .filter(Boolean);
}

function removePlural(word: string): string {
  return word.replace(/(ss|sh|ch|x)es$/, '$1').replace(/(..[^s])s$/, '$1');
}

function listSynonyms(word: string): string[] {
  return SYNONYM_GROUPS.find((group) => group.includes(word)) ?? [word];
}

/** Maps a word to the other words that should find it. */
function createRelatedWords(): Map<string, string[]> {
  const relatedWords = new Map(SYNONYM_GROUPS.flat().map((word) => [word, listSynonyms(word)]));
  for (const [generalWord, kinds] of Object.entries(KINDS_BY_GENERAL_WORD)) {
    for (const kind of kinds) {
      relatedWords.set(kind, [...(relatedWords.get(kind) ?? []), ...listSynonyms(generalWord)]);
    }
  }
  return relatedWords;
}

const RELATED_WORDS = createRelatedWords();

/** Returns the words of `text` and the words related to them, each between spaces. */
export function createSearchIndex(text: string): string {
  const words = splitWords(text);
  const relatedWords = words.flatMap((word) => RELATED_WORDS.get(removePlural(word)) ?? []);
  return ` ${[...new Set([...words, ...relatedWords])].join(' ')} `;
}

/** Returns the substrings of which a search index must contain one to match `term`. */
function listSearchSubstrings(term: string): string[] {
  if (COLOR_WORDS.has(term)) return [` ${term} `];
  // Chinese, Japanese and Thai do not separate their words.
  const isInfix = term.length >= MIN_INFIX_LENGTH || !ASCII_PATTERN.test(term);
  const singular = removePlural(term);
  return [isInfix ? term : ` ${term}`, ` ${singular} `, ` ${term.replace(/ies$/, 'y')} `];
}

/** Returns a test of whether a search index has every word of `searchText`; null if it has none. */
export function createSearchMatcher(searchText: string): ((searchIndex: string) => boolean) | null {
  const substringLists = splitWords(searchText).map(listSearchSubstrings);
  if (substringLists.length === 0) return null;
  return (searchIndex) =>
    substringLists.every((substrings) =>
      substrings.some((substring) => searchIndex.includes(substring)),
    );
}
