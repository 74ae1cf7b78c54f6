import { choosePattern, getPatternChoice, listPatternChoices } from './patternChoices';
import type { PixelLook } from './pixelLook';

const PRINTED_LOOK: PixelLook = {
  appearance: {
    silhouette: 'tee',
    baseColor: '#ffffff',
    pattern: { kind: 'print', colors: ['#cc2233'], panel: ['01', '10'] },
  },
  hiddenPattern: undefined,
};

it.each(listPatternChoices(PRINTED_LOOK))('shows %s as chosen after choosing it', (choice) => {
  expect(getPatternChoice(choosePattern(PRINTED_LOOK, choice))).toBe(choice);
});

it("restores the photo's pattern after two others", () => {
  const look = choosePattern(choosePattern(PRINTED_LOOK, 'plaid'), 'plain');

  expect(choosePattern(look, 'original')).toEqual(PRINTED_LOOK);
});

it('keeps the second colour from one pattern to the next', () => {
  const look = choosePattern(choosePattern(PRINTED_LOOK, 'gingham'), 'dots');

  expect(look.appearance.pattern?.colors).toEqual(['#cc2233']);
});

it('gives a dark plain garment a white pattern', () => {
  const appearance = { silhouette: 'tee', baseColor: '#26325c' } as const;

  const look = choosePattern({ appearance, hiddenPattern: undefined }, 'stripes');

  expect(look.appearance.pattern?.colors).toEqual(['#F7F7F5']);
});
