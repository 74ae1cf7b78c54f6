import { expect, it } from 'vitest';
import { PARSER_LABELS, type ParserLabel } from '../models/modelClasses';
import { resolveOutfit, type PartScores } from './resolveOutfit';

/** Returns the labels that remain of a column of pixels, each certain of one label. */
function resolveLabels(pixelCounts: Partial<Record<ParserLabel, number>>) {
  const column = PARSER_LABELS.flatMap((label) =>
    Array<ParserLabel>(pixelCounts[label] ?? 0).fill(label),
  );
  const scores = Object.fromEntries(
    PARSER_LABELS.map((label) => [
      label,
      Uint8Array.from(column, (other) => (other === label ? 255 : 0)),
    ]),
  ) as PartScores;
  resolveOutfit(scores);
  return PARSER_LABELS.filter((label) => scores[label].some(Boolean));
}

it('keeps pants that show below a dress', () => {
  expect(resolveLabels({ dress: 100, pants: 15 })).toEqual(['pants', 'dress']);
});

it('joins a trace of pants to a dress', () => {
  expect(resolveLabels({ dress: 100, pants: 2 })).toEqual(['dress']);
});
