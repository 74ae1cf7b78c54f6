import React from 'react';
import { TILE_COLORS, type TileColor } from '../constants/theme';
import { ImageTile, type TileProps } from './ImageTile';

/** Maps `id` to a tile color, so that a record has the same color on every screen. */
export function getTileColor(id: string): TileColor {
  const checksum = [...id].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return TILE_COLORS[checksum % TILE_COLORS.length];
}

interface OutfitTileProps extends TileProps {
  /** Usually `getTileColor(outfit.id)`. */
  tileColor?: TileColor;
}

export const OutfitTile: React.FC<OutfitTileProps> = ({ tileColor = 'tilePink', ...tileProps }) => (
  <ImageTile {...tileProps} tileColor={tileColor} fallbackIllustration="category-dress" />
);
