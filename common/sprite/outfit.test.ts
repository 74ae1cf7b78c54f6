import { describe, expect, it } from 'vitest';
import { resolveOutfit } from './outfit';
import { createGarment } from './testing/spriteFixtures';

describe('resolveOutfit', () => {
  it('fills absent layers with a tee, jeans and sneakers', () => {
    expect(resolveOutfit([])).toMatchObject({
      top: { silhouette: 'tee' },
      bottom: { silhouette: 'jeans' },
      shoes: { silhouette: 'sneaker' },
    });
  });

  it('replaces top and bottom with a dress, even one listed before them', () => {
    const garments = [createGarment('dress'), createGarment('shirt'), createGarment('skirt')];
    const { top, bottom } = resolveOutfit(garments);
    expect([top.silhouette, bottom]).toEqual(['dress', undefined]);
  });

  it('keeps the last garment of a layer', () => {
    const { hat } = resolveOutfit([createGarment('cap'), createGarment('beanie')]);
    expect(hat?.silhouette).toBe('beanie');
  });

  it('combines a hat, a scarf and glasses', () => {
    const garments = [createGarment('beret'), createGarment('scarf'), createGarment('sunglasses')];
    expect(resolveOutfit(garments)).toMatchObject({
      hat: { silhouette: 'beret' },
      scarf: { silhouette: 'scarf' },
      glasses: { silhouette: 'sunglasses' },
    });
  });

  it('assigns the layer by category, not by silhouette', () => {
    const { top, outer } = resolveOutfit([{ ...createGarment('hoodie'), category: 'outer' }]);
    expect([top.silhouette, outer?.silhouette]).toEqual(['tee', 'jacket']);
  });
});
