import { describe, expect, it } from 'vitest';
import { convertToPixelPaths } from './pixelPaths';
import { listPixelColors, renderAvatar } from './testing/spriteFixtures';

const RED = [255, 0, 0, 255];
const BLACK = [0, 0, 0, 255];
const INVISIBLE = [9, 9, 9, 0];

describe('convertToPixelPaths', () => {
  it('merges pixels into rectangles and skips invisible ones', () => {
    const data = Uint8Array.from([RED, RED, INVISIBLE, RED, RED, BLACK].flat());
    expect(convertToPixelPaths({ width: 3, height: 2, data })).toEqual([
      { color: '#ff0000', path: 'M0 0h2v2h-2z' },
      { color: '#000000', path: 'M2 1h1v1h-1z' },
    ]);
  });

  it('keeps the alpha of a translucent pixel', () => {
    const data = Uint8Array.of(0, 0, 255, 128);
    expect(convertToPixelPaths({ width: 1, height: 1, data })[0].color).toBe('#0000ff80');
  });

  it('reproduces a sprite exactly', () => {
    const sprite = renderAvatar({ pose: 'wave' });
    const colors = new Array<string | null>(sprite.width * sprite.height).fill(null);
    for (const { color, path } of convertToPixelPaths(sprite)) {
      for (const match of path.matchAll(/M(\d+) (\d+)h(\d+)v(\d+)h-\3z/g)) {
        const [x, top, width, height] = match.slice(1).map(Number);
        for (let y = top; y < top + height; y++) {
          colors.fill(color, y * sprite.width + x, y * sprite.width + x + width);
        }
      }
    }
    expect(colors).toEqual(listPixelColors(sprite));
  });
});
