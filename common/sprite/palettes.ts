/** A selectable colour; `name` is shown to users. */
export interface PaletteColor {
  name: string;
  color: string;
}

/** Ordered from lightest to darkest. */
export const SKIN_COLORS: readonly PaletteColor[] = [
  { name: 'Porcelain', color: '#ffe3d0' },
  { name: 'Ivory', color: '#fbd2b2' },
  { name: 'Peach', color: '#f3c5a2' },
  { name: 'Sand', color: '#eebb8f' },
  { name: 'Honey', color: '#d9a273' },
  { name: 'Golden', color: '#d49a6a' },
  { name: 'Bronze', color: '#b0744c' },
  { name: 'Sienna', color: '#965f40' },
  { name: 'Umber', color: '#7c4b34' },
  { name: 'Mahogany', color: '#663f2e' },
  { name: 'Ebony', color: '#51352b' },
];

export const HAIR_COLORS: readonly PaletteColor[] = [
  { name: 'Black', color: '#221a20' },
  { name: 'Soft black', color: '#33242a' },
  { name: 'Dark brown', color: '#55332b' },
  { name: 'Chestnut', color: '#7a4430' },
  { name: 'Brown', color: '#8a5a38' },
  { name: 'Light brown', color: '#9a6238' },
  { name: 'Auburn', color: '#b8602e' },
  { name: 'Ginger', color: '#d06a38' },
  { name: 'Dark blonde', color: '#d8a45c' },
  { name: 'Blonde', color: '#ecc27c' },
  { name: 'Grey', color: '#b8b6ba' },
  { name: 'Silver', color: '#d4d2da' },
  { name: 'Lavender', color: '#c9cbe0' },
  { name: 'Pink', color: '#f5a0b8' },
  { name: 'Midnight blue', color: '#262a44' },
];

export const EYE_COLORS: readonly PaletteColor[] = [
  { name: 'Dark brown', color: '#55332b' },
  { name: 'Brown', color: '#8a5236' },
  { name: 'Amber', color: '#a86a34' },
  { name: 'Hazel', color: '#6f8f3f' },
  { name: 'Green', color: '#3f9a6e' },
  { name: 'Grey-green', color: '#5f8f7a' },
  { name: 'Blue', color: '#3f8fc4' },
  { name: 'Grey', color: '#6a5a78' },
  { name: 'Violet', color: '#9462cf' },
];

/** Colours of a headscarf, a hair tie and a glasses frame. */
export const ACCESSORY_COLORS: readonly PaletteColor[] = [
  { name: 'Black', color: '#30303c' },
  { name: 'Brown', color: '#7a4a3a' },
  { name: 'Gold', color: '#d8b060' },
  { name: 'Marigold', color: '#f0b84a' },
  { name: 'Yellow', color: '#ffcf5a' },
  { name: 'Cream', color: '#fff3dc' },
  { name: 'Rose', color: '#d9859a' },
  { name: 'Red', color: '#cf4450' },
  { name: 'Teal', color: '#5f9a94' },
  { name: 'Periwinkle', color: '#7f93d8' },
  { name: 'Navy', color: '#3f4a78' },
];
