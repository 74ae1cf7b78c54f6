import { describe, expect, it } from 'vitest';
import { arrangeLayers, getLayer } from './layers';
import type { WornGarment } from './schemas';
import {
  countColorPixels,
  createGarment,
  GARMENT_COLOR,
  renderAvatar,
} from './testing/spriteFixtures';

const NAVY = { baseColor: '#26325c' };

const countVisiblePixels = (garments: WornGarment[]): number =>
  countColorPixels(renderAvatar({ garments: arrangeLayers(garments) }), GARMENT_COLOR);

describe('arrangeLayers', () => {
  it('puts the first of two tops under the second', () => {
    const garments = arrangeLayers([createGarment('shirt'), createGarment('sweater')]);

    expect(garments.map(getLayer)).toEqual(['undershirt', 'top']);
  });

  it.each(['sweater', 'knit', 'hoodie', 'vNeckSweater'] as const)(
    'keeps a tee visible under a %s',
    (silhouette) => {
      const garments = [createGarment('tee'), createGarment(silhouette, NAVY)];

      expect(countVisiblePixels(garments)).toBeGreaterThan(8);
    },
  );

  it.each(['zipJacket', 'puffer', 'gilet', 'coat'] as const)(
    'keeps a chosen top visible under a %s',
    (silhouette) => {
      const garments = [createGarment('tee'), createGarment(silhouette, NAVY)];

      expect(countVisiblePixels(garments)).toBeGreaterThan(30);
    },
  );

  it('leaves a jacket zipped over the base tee', () => {
    expect(arrangeLayers([createGarment('puffer')])).toEqual([createGarment('puffer')]);
  });

  it('draws tights on the legs below a dress', () => {
    const tights = { ...createGarment('leggings'), isUnderlayer: true };

    expect(countVisiblePixels([createGarment('dress', NAVY), tights])).toBeGreaterThan(40);
  });
});
