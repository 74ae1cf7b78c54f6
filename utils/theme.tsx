import React, { createContext, useContext } from 'react';
import { THEMES, type ColorScheme, type Theme } from '../constants/theme';

const ThemeContext = createContext<Theme>(THEMES.light);

interface ThemeProviderProps {
  colorScheme: ColorScheme;
  children: React.ReactNode;
}

/** A nested provider overrides the color scheme for its subtree. */
export const ThemeProvider: React.FC<ThemeProviderProps> = ({ colorScheme, children }) => (
  <ThemeContext value={THEMES[colorScheme]}>{children}</ThemeContext>
);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

const STYLE_CACHES: Record<ColorScheme, WeakMap<object, unknown>> = {
  light: new WeakMap(),
  dark: new WeakMap(),
};

function getCachedStyles<Styles>(createStyles: (theme: Theme) => Styles, theme: Theme): Styles {
  const styleCache = STYLE_CACHES[theme.colorScheme];
  if (!styleCache.has(createStyles)) {
    styleCache.set(createStyles, createStyles(theme));
  }
  return styleCache.get(createStyles) as Styles;
}

/** Calls `createStyles`, a module-level function, once per theme for all component instances. */
export function useThemedStyles<Styles>(createStyles: (theme: Theme) => Styles): Styles {
  return getCachedStyles(createStyles, useTheme());
}
