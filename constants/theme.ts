import type { TextStyle, ViewStyle } from 'react-native';

export type ColorScheme = 'light' | 'dark';

const LIGHT_COLORS = {
  background: '#F8F9FA',
  surface: '#FFFFFF',
  surfaceMuted: '#EDEFF3',
  border: '#E0E3E8',
  /** For outlines only: its contrast is below 4.5. */
  borderStrong: '#848C99',
  text: '#22262E',
  textSecondary: '#5E6571',
  /** A fill. Blue text and icons use `primaryText`. */
  primary: '#0070EB',
  primaryText: '#005BC4',
  primaryTint: '#E3F2FD',
  /** The fill of an action that spends tokens. */
  ai: '#5560DB',
  aiText: '#4650C4',
  aiTint: '#ECEEFE',
  /** For icons only: its contrast is below 4.5. */
  like: '#F2555A',
  success: '#26732B',
  successTint: '#E6F5E8',
  warning: '#7A4E00',
  warningTint: '#FFF6DC',
  error: '#C62828',
  errorTint: '#FDECEC',
  /** The fill of a destructive button or a count badge. */
  destructive: '#C62828',
  /** Text and icons on `primary`, `ai`, `destructive` and `mediaOverlay`. */
  onFill: '#FFFFFF',
  /** Text and icons on the tile colors, which are light in both themes. */
  onTile: '#22262E',
  tileBlue: '#E6F0FB',
  tileYellow: '#FCF4DC',
  tilePink: '#FCEAEE',
  tileGreen: '#E8F4EA',
  tileLilac: '#F0EBFB',
  sketchPaper: '#F7FAFF',
  sketchGrid: '#DFE9F7',
  scrim: 'rgba(17, 20, 27, 0.45)',
  /** The fill of a control that lies over a photo or the camera preview. */
  mediaOverlay: 'rgba(17, 20, 27, 0.65)',
  /** Darkens part of a filled button. */
  fillShade: 'rgba(17, 20, 27, 0.22)',
};

export type ColorToken = keyof typeof LIGHT_COLORS;

const DARK_COLORS: Record<ColorToken, string> = {
  ...LIGHT_COLORS,
  background: '#11141B',
  surface: '#1C212B',
  surfaceMuted: '#282E3B',
  border: '#333A48',
  borderStrong: '#7C8698',
  text: '#F2F4F8',
  textSecondary: '#A8B0BF',
  primaryText: '#7DB8FF',
  primaryTint: '#16304F',
  aiText: '#B0B7FF',
  aiTint: '#272B52',
  like: '#FF6B6B',
  success: '#7ED68A',
  successTint: '#18321F',
  warning: '#FFD680',
  warningTint: '#382D12',
  error: '#FF9A94',
  errorTint: '#3F1D1F',
  tileBlue: '#B7CBE8',
  tileYellow: '#E3D7B2',
  tilePink: '#E2C0CB',
  tileGreen: '#B8D6C1',
  tileLilac: '#C9BFE8',
  sketchPaper: '#B7CBE8',
  sketchGrid: '#A9BFE0',
  scrim: 'rgba(0, 0, 0, 0.6)',
};

export const TILE_COLORS = [
  'tilePink',
  'tileGreen',
  'tileBlue',
  'tileYellow',
  'tileLilac',
] as const satisfies ColorToken[];
export type TileColor = (typeof TILE_COLORS)[number];

/** Detection boxes cycle through these colors, each of which carries `onFill` text. */
export const DETECTION_BOX_COLORS = ['#C2255C', '#0070EB', '#26732B', '#7048C8'] as const;

/** The text and background colors of badges, messages and icon circles. */
export const TONE_COLORS = {
  neutral: { foreground: 'textSecondary', background: 'surfaceMuted' },
  primary: { foreground: 'primaryText', background: 'primaryTint' },
  ai: { foreground: 'aiText', background: 'aiTint' },
  success: { foreground: 'success', background: 'successTint' },
  warning: { foreground: 'warning', background: 'warningTint' },
  error: { foreground: 'error', background: 'errorTint' },
  overlay: { foreground: 'onFill', background: 'mediaOverlay' },
} as const satisfies Record<string, { foreground: ColorToken; background: ColorToken }>;
export type Tone = keyof typeof TONE_COLORS;

const TYPOGRAPHY = {
  display: { fontSize: 30, lineHeight: 36, fontWeight: '700', letterSpacing: -0.5 },
  title: { fontSize: 24, lineHeight: 30, fontWeight: '700', letterSpacing: -0.3 },
  headline: { fontSize: 17, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 15, lineHeight: 20, fontWeight: '400' },
  label: { fontSize: 15, lineHeight: 20, fontWeight: '600' },
  footnote: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  footnoteStrong: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '500' },
  micro: { fontSize: 11, lineHeight: 14, fontWeight: '600' },
} as const satisfies Record<string, TextStyle>;
export type TextVariant = keyof typeof TYPOGRAPHY;

const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 } as const;
const RADII = { thumbnail: 8, tile: 12, card: 16, sheet: 24, pill: 999 } as const;
const SHADOW = { boxShadow: '0 2px 4px rgba(27, 39, 64, 0.08)' } as const;
const FLOATING_SHADOW = { boxShadow: '0 6px 20px rgba(17, 20, 27, 0.18)' } as const;

/** The Reanimated style of a view whose fill or outline shows a selection. */
export const SELECTION_TRANSITION = {
  transitionProperty: ['backgroundColor', 'borderColor'] satisfies (keyof ViewStyle)[],
  transitionDuration: 150,
};

export const MIN_TOUCH_TARGET = 44;

/** Limits text scaling in bars and badges, whose width cannot grow. */
export const COMPACT_FONT_SCALE_LIMIT = 1.3;

export interface Theme {
  colorScheme: ColorScheme;
  colors: Record<ColorToken, string>;
  typography: typeof TYPOGRAPHY;
  spacing: typeof SPACING;
  radii: typeof RADII;
  shadow: typeof SHADOW;
  floatingShadow: typeof FLOATING_SHADOW;
}

const SHARED_TOKENS = {
  typography: TYPOGRAPHY,
  spacing: SPACING,
  radii: RADII,
  shadow: SHADOW,
  floatingShadow: FLOATING_SHADOW,
};

export const THEMES: Record<ColorScheme, Theme> = {
  light: { colorScheme: 'light', colors: LIGHT_COLORS, ...SHARED_TOKENS },
  dark: { colorScheme: 'dark', colors: DARK_COLORS, ...SHARED_TOKENS },
};
