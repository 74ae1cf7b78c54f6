import { max, sort, sum } from 'd3-array';
import { LOOK_COUNT } from '../../../../common/aiJobs';
import {
  HAIR_STYLE_PROFILES,
  isBraided,
  UNCOVERED_HAIR_STYLES,
  type HairStyleProfile,
  type UncoveredHairStyle,
} from './hairStyleProfiles';
import type { TraitClass, TraitProbabilities } from './traitProbabilities';

/** The match of a property that a profile leaves open. */
const OPEN_MATCH = 0.8;
/** The match of a style's further lengths, relative to its own. */
const SECONDARY_LENGTH_MATCH = 0.6;
/** Factors for each earlier style with the same length or texture. They hedge a wrong reading. */
const REPEATED_LENGTH_FACTOR = 0.25;
const REPEATED_TEXTURE_FACTOR = 0.6;
/** Thin braids resemble loose hair, so the last look offers them from this probability. */
const MIN_BRAIDS_PROBABILITY = 0.08;
/** Tied hair resembles short hair from the front. From this probability, short hair comes first. */
const MIN_SHORT_PROBABILITY = 0.15;

interface Candidate {
  style: UncoveredHairStyle;
  length: TraitClass<'hairLength'>;
  score: number;
}

/** `minMatch` keeps an uncertain property from deciding alone. */
function matchClasses<Class extends string>(
  probabilities: Record<Class, number>,
  classes: NoInfer<Class> | NoInfer<Class>[] | undefined,
  minMatch: number,
): number {
  if (!classes) return OPEN_MATCH;
  const probability = sum([classes].flat() as Class[], (name) => probabilities[name]);
  return minMatch + (1 - minMatch) * probability;
}

function matchProfile(probabilities: TraitProbabilities, profile: HairStyleProfile): number {
  return (
    matchClasses(probabilities.hairTexture, profile.textures, 0) *
    matchClasses(probabilities.hairFront, profile.fronts, 0.4) *
    matchClasses(probabilities.fringe, profile.fringe, 0.05) *
    (profile.weight ?? 1)
  );
}

/** The best style of `length` scores the probability of that length. */
function listCandidates(
  probabilities: TraitProbabilities,
  length: Candidate['length'],
): Candidate[] {
  const styles = UNCOVERED_HAIR_STYLES.filter((style) =>
    HAIR_STYLE_PROFILES[style].lengths.includes(length),
  );
  const matches = styles.map((style) => {
    const profile = HAIR_STYLE_PROFILES[style];
    return (
      matchProfile(probabilities, profile) *
      (profile.lengths[0] === length ? 1 : SECONDARY_LENGTH_MATCH)
    );
  });
  const scale = probabilities.hairLength[length] / (max(matches) ?? 1);
  return styles.map((style, index) => ({ style, length, score: matches[index] * scale }));
}

function discountCandidate(candidate: Candidate, chosen: Candidate): Candidate {
  const [texture, chosenTexture] = [candidate, chosen].map(
    ({ style }) => HAIR_STYLE_PROFILES[style].textures?.[0],
  );
  const lengthFactor = candidate.length === chosen.length ? REPEATED_LENGTH_FACTOR : 1;
  const textureFactor = texture === chosenTexture ? REPEATED_TEXTURE_FACTOR : 1;
  return { ...candidate, score: candidate.score * lengthFactor * textureFactor };
}

function listMostProbableStyles(
  probabilities: TraitProbabilities,
  count: number,
): UncoveredHairStyle[] {
  const lengths = Object.keys(probabilities.hairLength) as Candidate['length'][];
  let candidates = lengths.flatMap((length) => listCandidates(probabilities, length));
  const styles: UncoveredHairStyle[] = [];
  while (styles.length < count) {
    const [chosen] = sort(candidates, ({ score }) => -score);
    styles.push(chosen.style);
    candidates = candidates
      .filter(({ style }) => style !== chosen.style)
      .map((candidate) => discountCandidate(candidate, chosen));
  }
  return styles;
}

/** Moves or inserts `style` so that its index is at most `maxIndex`. */
function promoteStyle(
  styles: UncoveredHairStyle[],
  style: UncoveredHairStyle,
  maxIndex: number,
): UncoveredHairStyle[] {
  return [...new Set([...styles.slice(0, maxIndex), style, ...styles])];
}

/** Returns at least `count` styles to offer, the likeliest first. */
export function rankHairStyles(
  probabilities: TraitProbabilities,
  count: number,
): UncoveredHairStyle[] {
  const { hairLength, hairTexture } = probabilities;
  let styles = listMostProbableStyles(probabilities, count);
  const isTied = HAIR_STYLE_PROFILES[styles[0]].lengths[0] === 'tied';
  if (isTied && hairLength.short >= MIN_SHORT_PROBABILITY) {
    const shortStyle = styles.find((style) => HAIR_STYLE_PROFILES[style].lengths[0] === 'short');
    if (shortStyle) styles = promoteStyle(styles, shortStyle, 0);
  }
  if (hairTexture.braids >= MIN_BRAIDS_PROBABILITY) {
    const onlyBraids = { straight: 0, wavy: 0, curly: 0, coily: 0, braids: 1 };
    const braidedStyle = listMostProbableStyles(
      { ...probabilities, hairTexture: onlyBraids },
      count,
    ).find(isBraided);
    if (braidedStyle && !styles.slice(0, LOOK_COUNT).some(isBraided)) {
      styles = promoteStyle(styles, braidedStyle, LOOK_COUNT - 1);
    }
  }
  return styles;
}
