import React from 'react';
import { CheckIndicator } from '../../components/CheckIndicator';
import { ThemeProvider } from '../../utils/theme';

/** A `CheckIndicator` on an item's tile, which is light in both themes. */
export const TileCheckIndicator: React.FC<React.ComponentProps<typeof CheckIndicator>> = (
  indicatorProps,
) => (
  <ThemeProvider colorScheme="light">
    <CheckIndicator {...indicatorProps} />
  </ThemeProvider>
);
