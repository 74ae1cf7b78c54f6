/** The panel is always dark, so that it never reads as a part of the app. */
export const PANEL_COLORS = {
  background: '#181B24',
  control: '#2A3040',
  selected: '#0070EB',
  text: '#F2F4F8',
  textSecondary: '#A8B0BF',
  error: '#FF9A94',
  phoneFrame: '#05060A',
} as const;
