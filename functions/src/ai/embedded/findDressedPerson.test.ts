import { range } from 'd3-array';
import { expect, it } from 'vitest';
import { PARSER_LABELS, type ParserLabel } from '../models/modelClasses';
import { isDressedPerson } from './findDressedPerson';
import type { ParsedPerson } from './parsePerson';

/** Each part has a share of 100 pixels, and a mean probability. */
function createPerson(shares: Partial<Record<ParserLabel, [pixelCount: number, score: number]>>) {
  const mapLabels = <Value>(getValue: (label: ParserLabel) => Value) =>
    Object.fromEntries(PARSER_LABELS.map((label) => [label, getValue(label)]));
  return {
    area: 100,
    parts: mapLabels((label) => range(shares[label]?.[0] ?? 0)),
    measureScores: () => ({ parts: mapLabels((label) => shares[label]?.[1] ?? 0) }),
  } as unknown as ParsedPerson;
}

it.each([
  ['a face above clothes', createPerson({ face: [4, 0.95], outer: [96, 0.8] }), true],
  ['arms, with a phone over the face', createPerson({ skin: [9, 0.9], top: [91, 0.96] }), true],
  ['clothes on a bed', createPerson({ top: [100, 0.98] }), false],
  ['a portrait', createPerson({ face: [50, 0.97], hair: [45, 0.9], top: [5, 0.9] }), false],
  ['a dog', createPerson({ face: [5, 0.7], hair: [34, 0.75], outer: [61, 0.8] }), false],
])('judges %s', (_, person, isExpectedPerson) => {
  expect(isDressedPerson(person)).toBe(isExpectedPerson);
});
