/** The values of `Item.colour`, each with its swatch. */
export const ITEM_COLORS = {
  Black: '#1F1F24',
  Grey: '#8B8F98',
  White: '#F7F7F5',
  Cream: '#F1E7CF',
  Beige: '#D5BF9A',
  Tan: '#B98550',
  Brown: '#6B4430',
  Burgundy: '#6E1F31',
  Red: '#C4283C',
  Pink: '#F0A0B8',
  Orange: '#EE7F33',
  Yellow: '#F0C636',
  Olive: '#6B7038',
  Green: '#3B8A55',
  Teal: '#22909A',
  Blue: '#4A7DC4',
  Navy: '#26325C',
  Lilac: '#B9A3E0',
  Purple: '#6F4399',
} as const;

export type ItemColorName = keyof typeof ITEM_COLORS;
export const ITEM_COLOR_NAMES = Object.keys(ITEM_COLORS) as ItemColorName[];

const SWATCHES_BY_NAME = new Map<string | null, string>(Object.entries(ITEM_COLORS));

export function findSwatch(colorName: string | null): string | undefined {
  return SWATCHES_BY_NAME.get(colorName);
}
