import { describe, expect, it } from 'vitest';
import { createTestImage } from '../../../../tests/support/server/createTestImage';
import { refineForeground } from './refineForeground';

describe('refineForeground', () => {
  const isInSquare = (x: number, y: number) => x >= 20 && x < 180 && y >= 20 && y < 180;
  const foreground = {
    width: 200,
    height: 200,
    data: new Uint8Array(200 * 200).map((_, index) =>
      isInSquare(index % 200, Math.floor(index / 200)) ? 255 : 0,
    ),
  };

  /** Draws a navy square on white, with a white band 10 px wide from `top` to `bottom`. */
  function drawGarment(top: number, bottom: number, left = 95) {
    return createTestImage(200, 200, (x, y) => {
      const isInBand = x >= left && x < left + 10 && y >= top && y < bottom;
      return isInSquare(x, y) && !isInBand ? '#223355' : '#ffffff';
    });
  }

  it('removes the background between two legs', async () => {
    const { data } = await refineForeground(drawGarment(100, 200), foreground);

    expect([data[140 * 200 + 100], data[140 * 200 + 60]]).toEqual([0, 255]);
  });

  it('removes the enclosed background between a sleeve and the body', async () => {
    const { data } = await refineForeground(drawGarment(100, 160, 40), foreground);

    expect(data[140 * 200 + 45]).toBe(0);
  });

  it("keeps an enclosed print in the background's colour", async () => {
    const { data } = await refineForeground(drawGarment(100, 160), foreground);

    expect(data[140 * 200 + 100]).toBe(255);
  });

  it("keeps a sleeve in the background's colour", async () => {
    const image = createTestImage(200, 200, (x, y) =>
      isInSquare(x, y) && (x >= 40 || y < 60 || y >= 120) ? '#223355' : '#ffffff',
    );

    const { data } = await refineForeground(image, foreground);

    expect([data[90 * 200 + 25], data[90 * 200 + 15]]).toEqual([255, 0]);
  });

  it('removes a wide gap of floor that is brighter than the floor at the border', async () => {
    const image = createTestImage(200, 200, (x, y) => {
      if (x >= 85 && x < 115 && y >= 100) return '#c89664';
      return isInSquare(x, y) ? '#223355' : '#a07850';
    });

    const { data } = await refineForeground(image, foreground);

    expect([data[140 * 200 + 100], data[140 * 200 + 60]]).toEqual([0, 255]);
  });
});
