import React, { useId, useLayoutEffect } from 'react';
import { Keyboard } from 'react-native';
import type { SheetFrameProps } from './SheetFrame';
import { useSheetRegistry } from './SheetHost';

interface SheetProps extends SheetFrameProps {
  isVisible: boolean;
}

/**
 * A bottom sheet, rendered by the nearest `SheetHost`. Its content mounts anew on each opening and
 * has no navigation context. Close it before navigating: it stays above every screen.
 */
export const Sheet: React.FC<SheetProps> = ({ isVisible, ...frameProps }) =>
  isVisible ? <SheetPortal {...frameProps} /> : null;

const SheetPortal: React.FC<SheetFrameProps> = (frameProps) => {
  const { showSheet, hideSheet } = useSheetRegistry();
  const id = useId();

  useLayoutEffect(() => showSheet(id, frameProps), [id, frameProps, showSheet]);
  useLayoutEffect(() => {
    Keyboard.dismiss();
    return () => hideSheet(id);
  }, [id, hideSheet]);

  return null;
};
